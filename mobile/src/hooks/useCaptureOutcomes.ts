import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { recordText } from '../i18n/recordText';

/** Opens Results after a save, unless the user has left Record. Other outcomes get a toast. */
export function useCaptureOutcomes(): void {
  const { captureController } = useRuntime();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(
    () =>
      captureController.subscribeToOutcomes((outcome) => {
        if (outcome.type === 'saved' && navigation.isFocused()) {
          navigation.navigate('Results', { recordingId: outcome.recordingId });
        } else {
          showToast({ message: recordText.outcomes[outcome.type] });
        }
      }),
    [captureController, navigation, showToast],
  );
}
