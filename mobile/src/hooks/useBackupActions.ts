import { useRef, useState } from 'react';

import { BACKUP_ACTIONS, type BackupActionName } from '../backup/backupActions';
import { BackupError } from '../backup/backupTask';
import { useRuntime } from '../context/RuntimeContext';
import { backupText } from '../i18n/backupText';
import { logError } from '../logging/logError';

type Outcome = { actionName: BackupActionName; message: string; hasFailed: boolean };

type BackupActions = {
  runningActionName: BackupActionName | null;
  percentComplete: number;
  outcome: Outcome | null;
  startAction: (actionName: BackupActionName) => Promise<void>;
  cancelAction: () => void;
};

export function useBackupActions(): BackupActions {
  const runtime = useRuntime();
  const [runningActionName, setRunningActionName] = useState<BackupActionName | null>(null);
  const [percentComplete, setPercentComplete] = useState(0);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const isCancelled = useRef(false);

  function reportProgress(fraction: number): void {
    if (isCancelled.current) {
      throw new BackupError('cancelled', `Cancelled at fraction ${fraction}`);
    }
    setPercentComplete(Math.floor(fraction * 100));
  }

  async function startAction(actionName: BackupActionName): Promise<void> {
    isCancelled.current = false;
    setRunningActionName(actionName);
    setPercentComplete(0);
    try {
      const message = await BACKUP_ACTIONS[actionName](runtime, reportProgress);
      setOutcome(message === null ? null : { actionName, message, hasFailed: false });
    } catch (error) {
      logError(error);
      const message =
        error instanceof BackupError
          ? backupText.failures[error.failure]
          : backupText.unexpectedFailure;
      setOutcome({ actionName, message, hasFailed: true });
    }
    setRunningActionName(null);
  }

  function cancelAction(): void {
    isCancelled.current = true;
  }

  return { runningActionName, percentComplete, outcome, startAction, cancelAction };
}
