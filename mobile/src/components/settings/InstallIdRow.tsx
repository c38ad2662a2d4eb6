import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useStore } from '../../hooks/useStore';
import { settingsText } from '../../i18n/settingsText';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import { InfoRow } from './SettingsRows';

/** Also lists the ids of earlier phones, which restored contributions were sent with. */
export function InstallIdRow(): ReactNode {
  const { contributionRepository, settingsStore } = useRuntime();
  const { installId } = useStore(settingsStore);
  const { contributions } = useStore(contributionRepository);
  const earlierIds = new Set(contributions.map(({ details }) => details.installId));
  earlierIds.delete(installId);
  return (
    <Column gap="xs">
      <InfoRow title={settingsText.installId} detail={settingsText.installIdMessage} />
      <AppText testID="settings.installId" variant="label" selectable>
        {installId}
      </AppText>
      {[...earlierIds].map((earlierId) => (
        <AppText key={earlierId} variant="label" selectable>
          {settingsText.formatEarlierInstallId(earlierId)}
        </AppText>
      ))}
    </Column>
  );
}
