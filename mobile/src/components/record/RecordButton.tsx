import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_RECORDING_SEC } from '../../constants/limits';
import { useRuntime } from '../../context/RuntimeContext';
import { useStoreSelector } from '../../hooks/useStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { recordText } from '../../i18n/recordText';
import { radii, spacing } from '../../theme';
import { CircularProgress } from '../CircularProgress';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const RING_STEP_COUNT = 120;

type RecordButtonProps = { size: number; isRecording: boolean };

export function RecordButton({ size, isRecording }: RecordButtonProps): ReactNode {
  const { captureController } = useRuntime();
  const styles = useStyles();
  const ringStep = useStoreSelector(captureController.progress, ({ elapsedSec }) =>
    Math.floor((elapsedSec / MAX_RECORDING_SEC) * RING_STEP_COUNT),
  );
  const diameter = size - spacing.xl;
  return (
    <CircularProgress size={size} fraction={ringStep / RING_STEP_COUNT}>
      <Touchable
        testID="record.button"
        // Constant, because a screen reader would speak a changed label into the recording.
        aria-label={recordText.toggle}
        accessibilityHint={recordText.toggleHint}
        style={[styles.button, { width: diameter, height: diameter }]}
        onPress={() => void captureController.toggleCapture()}
      >
        <Icon name={isRecording ? 'stop' : 'microphone'} size={size * 0.38} color="onPrimary" />
      </Touchable>
    </CircularProgress>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.emphasisBorder,
      backgroundColor: colors.primary,
    },
  }),
);
