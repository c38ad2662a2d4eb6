import type { Unsubscribe } from '../state/store';

/** The directory into which native code puts files from the watch, also while the app is closed. */
export type WatchInbox = {
  /** A URI that FileStorage accepts, without a trailing slash. */
  directoryUri: string;
  subscribe: (onFileArrived: () => void) => Unsubscribe;
  /** Tells the watch to delete its copy. The message can be lost; the watch then sends again. */
  acknowledgeFile: (fileName: string) => void;
};
