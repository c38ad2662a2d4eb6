import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_RECORDING_SEC } from '../../constants/limits';
import { useRuntime } from '../../context/RuntimeContext';
import { useStoreSelector } from '../../hooks/useStore';
import { formatDuration } from '../../i18n/format';
import { recordText } from '../../i18n/recordText';
import { AppText } from '../AppText';

export function ElapsedTimer(): ReactNode {
  const { captureController } = useRuntime();
  const elapsedTime = useStoreSelector(captureController.progress, ({ elapsedSec }) =>
    formatDuration(elapsedSec),
  );
  return (
    <View accessible style={styles.timer}>
      <AppText testID="record.timer" variant="timer" style={styles.digits}>
        {elapsedTime}
      </AppText>
      <AppText variant="secondary">
        {recordText.formatLimit(formatDuration(MAX_RECORDING_SEC))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'baseline' },
  digits: { fontVariant: ['tabular-nums'] },
});
