import type { Unsubscribe } from '../state/store';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permission = {
  /** Never shows a prompt. */
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  request: () => Promise<PermissionStatus>;
};

export type AppVisibility = 'foreground' | 'background';

/** The iOS `inactive` state (a system prompt, the control centre) counts as foreground. */
export type AppLifecycle = {
  getVisibility: () => AppVisibility;
  subscribe: (listener: (visibility: AppVisibility) => void) => Unsubscribe;
};

export type ConnectivityMonitor = {
  isOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type HapticEvent = 'captureStart' | 'captureStop' | 'success';

export type Haptics = {
  playFeedback: (event: HapticEvent) => Promise<void>;
};

/** Keeps the screen on between `acquire` and `release`. */
export type WakeLock = {
  acquire: () => Promise<void>;
  release: () => Promise<void>;
};

export type SharedFile = {
  /** A file in the temporary directory, with the name that the recipient sees. */
  fileUri: string;
  mimeType: string;
  caption?: string;
};

export type ShareSheet = {
  /** Resolves when the sheet closes, also when the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
};

export type PickedFile = {
  /** A temporary copy that the caller deletes. */
  fileUri: string;
  name: string;
  sizeBytes: number;
};

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickFile: (kind: 'audio' | 'backup') => Promise<PickedFile | null>;
};

export type DateFieldProps = {
  label: string;
  value: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
};
