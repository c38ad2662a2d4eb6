import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useRunAction } from '../../hooks/useRunAction';
import { commonText } from '../../i18n/commonText';
import { recordingText } from '../../i18n/recordingText';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';

type DeleteSheetProps = { recordingId: string; onClose: () => void; onDeleted?: () => void };

export function DeleteSheet({ recordingId, onClose, onDeleted }: DeleteSheetProps): ReactNode {
  const { playbackController, recordingRepository } = useRuntime();
  const runAction = useRunAction();

  async function deleteRecording(): Promise<void> {
    onClose();
    playbackController.stopPlayback();
    await recordingRepository.deleteRecording(recordingId);
    onDeleted?.();
  }

  return (
    <BottomSheet testID="delete.sheet" title={recordingText.deleteQuestion} onClose={onClose}>
      <AppText>{recordingText.deleteMessage}</AppText>
      <Button
        testID="delete.confirm"
        variant="destructive"
        icon="trash-can-outline"
        label={recordingText.deleteConfirm}
        onPress={() => runAction(deleteRecording, recordingText.deleteFailed)}
      />
      <Button variant="tonal" label={commonText.cancel} onPress={onClose} />
    </BottomSheet>
  );
}
