export type FileInfo = {
  sizeBytes: number;
  modifiedAtMs: number;
};

export type FileReader = {
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
};

export type FileWriter = {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
};

/** Files addressed by URI. A function that writes creates the parent directory and overwrites. */
export type FileStorage = {
  getDocumentUri: (relativePath: string) => string;
  getTemporaryUri: (fileName: string) => string;
  /** Returns no names when the directory does not exist. */
  listFileNames: (directoryUri: string) => Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  getFileInfo: (fileUri: string) => Promise<FileInfo | null>;
  readFile: (fileUri: string) => Promise<Uint8Array>;
  writeFile: (fileUri: string, bytes: Uint8Array) => Promise<void>;
  openReader: (fileUri: string) => Promise<FileReader>;
  openWriter: (fileUri: string) => Promise<FileWriter>;
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** A rename: the file is whole at exactly one of the two URIs at every moment. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (fileUri: string) => Promise<void>;
  /** Also removes the files that the recorder and the file picker left behind. */
  deleteTemporaryFiles: () => Promise<void>;
  getDirectorySizeBytes: (directoryUri: string) => Promise<number>;
  /** Resolves to null when the system does not report free space. */
  getAvailableBytes: () => Promise<number | null>;
};
