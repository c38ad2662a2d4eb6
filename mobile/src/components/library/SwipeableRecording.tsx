import { memo, useState, type ReactNode } from 'react';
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
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Button
          testID="library.delete"
          // Screen readers use the card's delete action.
          aria-hidden
          tabIndex={-1}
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
        // The end of a swipe, or the tap that closes the row, must not open the recording.
        {...(isSwiped && { onPress: () => {} })}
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
