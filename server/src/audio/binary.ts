/** A structural fault in an audio file. `message` completes the sentence "The file ...". */
export class InvalidAudioError extends Error {}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the four-character code at `offset`. */
export function readFourCc(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** Returns exactly `length` bytes from `offset`, without copying. */
export function readBytes(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  if (length < 0 || offset + length > bytes.length) {
    throw new InvalidAudioError('is truncated or corrupt');
  }
  return bytes.subarray(offset, offset + length);
}
