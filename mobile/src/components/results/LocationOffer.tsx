import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useRunAction } from '../../hooks/useRunAction';
import { useStore } from '../../hooks/useStore';
import { commonText } from '../../i18n/commonText';
import { resultsText } from '../../i18n/resultsText';
import { rankWithLocation } from '../../location/rankWithLocation';
import type { Recording } from '../../types/recording';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Offers location ranking until the user has answered once. */
export function LocationOffer({ recording }: { recording: Recording }): ReactNode {
  const runtime = useRuntime();
  const { locationRanking, settingsStore } = runtime;
  const { hasOfferedLocation } = useStore(settingsStore);
  const runAction = useRunAction();

  async function acceptOffer(): Promise<void> {
    if (await locationRanking.enableLocation()) {
      await rankWithLocation(runtime, recording);
    }
  }

  if (hasOfferedLocation) {
    return null;
  }
  return (
    <Banner
      testID="results.locationOffer"
      icon="map-marker-outline"
      title={resultsText.locationOffer}
      message={resultsText.locationOfferMessage}
    >
      <Button
        variant="tonal"
        label={resultsText.useLocation}
        onPress={() => runAction(acceptOffer)}
      />
      <Button
        variant="text"
        label={commonText.notNow}
        onPress={() => runAction(() => settingsStore.updateSettings({ hasOfferedLocation: true }))}
      />
    </Banner>
  );
}
