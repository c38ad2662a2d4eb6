import { useState, type ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useIsLocationRevoked } from '../../hooks/useIsLocationRevoked';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useRunAction } from '../../hooks/useRunAction';
import { useStore } from '../../hooks/useStore';
import { commonText } from '../../i18n/commonText';
import { settingsText } from '../../i18n/settingsText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SettingsGroup } from './SettingsGroup';
import { InfoRow, SwitchRow } from './SettingsRows';

export function ListeningSettings(): ReactNode {
  const { locationRanking, settingsStore } = useRuntime();
  const settings = useStore(settingsStore);
  const openSystemSettings = useOpenSystemSettings();
  const runAction = useRunAction();
  const isLocationRevoked = useIsLocationRevoked();
  const [isLocationDenied, setIsLocationDenied] = useState(false);

  async function setUseLocation(useLocation: boolean): Promise<void> {
    if (useLocation) {
      setIsLocationDenied(!(await locationRanking.enableLocation()));
    } else {
      await settingsStore.updateSettings({ useLocation });
    }
  }

  function forgetHeadset(deviceId: string): Promise<void> {
    const confirmedHeadsets = settings.confirmedHeadsets.filter(({ id }) => id !== deviceId);
    return settingsStore.updateSettings({ confirmedHeadsets });
  }

  return (
    <SettingsGroup title={settingsText.listening}>
      <SwitchRow
        testID="settings.birdSafe"
        title={settingsText.birdSafe}
        detail={settingsText.birdSafeMessage}
        isOn={settings.birdSafe}
        onChange={(birdSafe) => runAction(() => settingsStore.updateSettings({ birdSafe }))}
      />
      {settings.confirmedHeadsets.map(({ id, name }) => (
        <InfoRow key={id} title={name} detail={settingsText.headset}>
          <Button
            variant="text"
            label={settingsText.forgetHeadset}
            aria-label={settingsText.formatForgetHeadset(name)}
            onPress={() => runAction(() => forgetHeadset(id))}
          />
        </InfoRow>
      ))}
      <SwitchRow
        testID="settings.useLocation"
        title={settingsText.useLocation}
        detail={settingsText.useLocationMessage}
        isOn={settings.useLocation}
        onChange={(useLocation) => runAction(() => setUseLocation(useLocation))}
      />
      {(isLocationDenied || isLocationRevoked) && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          title={settingsText.locationDenied}
          message={settingsText.locationDeniedMessage}
        >
          <Button variant="tonal" label={commonText.openSettings} onPress={openSystemSettings} />
        </Banner>
      )}
    </SettingsGroup>
  );
}
