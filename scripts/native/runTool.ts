import { spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from '../../model/paths';

/** Runs `command` in the repository root with its output on the terminal. Throws when it fails. */
export function runTool(command: string, args: string[]): void {
  const { error, status } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) {
    throw new Error(`Cannot run ${command}: install it and add it to PATH (${error.message}).`);
  }
  if (status !== 0) {
    throw new Error(`${command} failed with exit status ${status}.`);
  }
}
