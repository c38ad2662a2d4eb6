import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const chosenPath = process.env.CHROMIUM_PATH;
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = chosenPath
    ? [chosenPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found ${chosenPath ? `at ${chosenPath}` : 'on PATH'}. ` +
        'Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
