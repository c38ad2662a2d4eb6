import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useStoreSelector } from '../../hooks/useStore';
import { commonText } from '../../i18n/commonText';
import { formatBytes } from '../../i18n/format';
import { settingsText } from '../../i18n/settingsText';
import { InfoRow } from './SettingsRows';

export function StorageRow(): ReactNode {
  const { recordingRepository } = useRuntime();
  const isFocused = useIsFocused();
  const recordingCount = useStoreSelector(recordingRepository, (state) => state.recordings.length);
  const usage = useAsyncValue(
    useCallback(async () => {
      // Measuring reads every file's size, so it waits until the row is visible.
      if (isFocused) {
        const usedBytes = await recordingRepository.getUsedBytes();
        return settingsText.formatStorage(formatBytes(usedBytes), recordingCount);
      }
    }, [isFocused, recordingCount, recordingRepository]),
  );
  const fallback = usage.status === 'failed' ? settingsText.storageUnknown : commonText.loading;
  return (
    <InfoRow
      testID="settings.storage"
      title={settingsText.storageUsed}
      detail={usage.value ?? fallback}
    />
  );
}
