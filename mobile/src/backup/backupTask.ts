export type BackupFailure =
  | 'cancelled'
  | 'notBackup'
  | 'damaged'
  | 'unsafePath'
  | 'newerVersion'
  | 'tooLarge'
  | 'insufficientSpace';

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** Receives a fraction from 0 to 1. It cancels the task by throwing. */
export type ReportProgress = (fraction: number) => void;

export function checkAvailableSpace(availableBytes: number | null, requiredBytes: number): void {
  if (availableBytes !== null && availableBytes < requiredBytes) {
    throw new BackupError(
      'insufficientSpace',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
}
