import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../model/paths';

export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const MAX_OUTPUT_BYTES = 64_000_000;

type ExpoProgram = 'cli' | 'autolinking';
type RunOptions = { projectDirectory?: string; environment?: Record<string, string> };

/** Expo prints an error's message twice, then its stack. */
function removeStackTrace(stderr: string): string {
  const messageLines = stderr.split('\n').filter((line) => !/^\s+at /.test(line));
  return [...new Set(messageLines)].join('\n');
}

/** Runs a program of the expo package without network access and returns its standard output. */
export function runExpo(
  program: ExpoProgram,
  args: string[],
  { projectDirectory = MOBILE_DIRECTORY, environment }: RunOptions = {},
): Promise<string> {
  const programPath = createRequire(__filename).resolve(`expo/bin/${program}`);
  const options = {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  };
  return new Promise((resolve, reject) => {
    execFile(process.execPath, [programPath, ...args], options, (error, stdout, stderr) => {
      if (error) {
        const message = removeStackTrace(stderr) || error.message;
        reject(new Error(`expo ${args[0]} failed. ${message}`, { cause: error }));
      } else {
        resolve(stdout);
      }
    });
  });
}
