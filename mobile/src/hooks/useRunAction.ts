import { useCallback } from 'react';

import { useToast } from '../context/ToastContext';
import { commonText } from '../i18n/commonText';
import { logError } from '../logging/logError';

type RunAction = (action: () => Promise<unknown>, failureMessage?: string) => void;

/** Returns a function that runs a user's action and shows a toast if it fails. */
export function useRunAction(): RunAction {
  const showToast = useToast();
  return useCallback<RunAction>(
    (action, failureMessage = commonText.saveFailed) => {
      action().catch((error: unknown) => {
        logError(error);
        showToast({ message: failureMessage });
      });
    },
    [showToast],
  );
}
