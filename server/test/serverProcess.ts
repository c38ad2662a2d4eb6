import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export type ServerProcess = {
  url: string;
  pid: number;
  logLines: string[];
  /** Resolves to the exit code, or to null when `signal` killed the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs the production entry point in a child process, on a free loopback port. */
export async function startServerProcess(
  databaseUrl: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const settings = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' };
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../src/main.ts')],
    {
      env: { ...process.env, ...settings, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    child.on('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
  });

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  return { url, pid: child.pid!, logLines, stop: stopProcess };
}
