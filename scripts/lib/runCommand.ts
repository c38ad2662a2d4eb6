/** Returns the message of `error` on one line. */
export function formatError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.trim().replaceAll(/\s*\n\s*/g, ' ');
}

/** Runs a command's `main`. A failure prints one line to stderr and sets the exit code to 1. */
export function runCommand(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(formatError(error));
      process.exitCode = 1;
    });
}
