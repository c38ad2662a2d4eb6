import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '../../hooks/useTheme';
import { recordingText } from '../../i18n/recordingText';
import { radii, spacing } from '../../theme';
import type { Recording } from '../../types/recording';
import { Button } from '../Button';
import { RecordingCard } from '../recording/RecordingCard';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: recordingText.delete }];

type SwipeableRecordingProps = { recording: Recording; onDelete: (id: string) => void };

export const SwipeableRecording = memo(function SwipeableRecording({
  recording,
  onDelete,
}: SwipeableRecordingProps): ReactNode {
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Button
          testID="library.delete"
          // Screen readers use the card's delete action.
          aria-hidden
          variant="destructive"
          icon="trash-can-outline"
          label={recordingText.delete}
          style={styles.deleteButton}
          onPress={() => {
            swipeable.close();
            onDelete(recording.id);
          }}
        />
      )}
    >
      <RecordingCard
        recording={recording}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(recording.id)}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    deleteButton: {
      marginLeft: spacing.sm,
      borderRadius: radii.row,
      backgroundColor: colors.errorSurface,
    },
  }),
);
