/** Writes an error that has no caller to receive it to the device log. Nothing leaves the device. */
export function logError(error: unknown): void {
  console.warn(error);
}
