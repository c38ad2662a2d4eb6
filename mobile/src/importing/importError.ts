export type ImportFailure =
  | 'unreadable'
  | 'unsupportedFormat'
  | 'unsupportedWavEncoding'
  | 'damaged'
  | 'empty'
  | 'tooShort'
  | 'tooLong'
  | 'unsupportedSampleRate'
  | 'tooManyChannels'
  | 'diskFull'
  | 'unknown';

export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure, cause?: unknown) {
    super(`The import failed with ${failure}`, { cause });
    this.failure = failure;
  }
}

/** A rejection handler for the calls of AudioDecoder. */
export function throwDamagedError(cause: unknown): never {
  throw new ImportError('damaged', cause);
}
