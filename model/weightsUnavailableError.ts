/** A failed connection, a timeout or an HTTP error. Callers may fall back on this error only. */
export class WeightsUnavailableError extends Error {
  override name = 'WeightsUnavailableError';

  constructor(url: string, reason: string, options?: ErrorOptions) {
    super(
      `Cannot download the BirdNET weights from ${url} (${reason}). ` +
        'Set BIRDNET_MODEL_DIRECTORY to a directory that holds the unpacked archive.',
      options,
    );
  }
}
