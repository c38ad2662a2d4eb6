import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Headless mode skips the download of the debugger shell and the Bonjour announcement. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts Expo's development server and returns its URL. It and this process end together. */
export function startMetro(port: number): Promise<string> {
  const cliPath = createRequire(__filename).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [cliPath, 'start', '--localhost', '--port', `${port}`], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  metro.once('exit', (exitCode) => process.exit(exitCode ?? 1));
  return new Promise((resolve) => {
    createInterface(metro.stdout).on('line', (line) => {
      // Metro's own URL is not printed, because the page works only through the preview server.
      if (line.includes(`:${port}`)) {
        resolve(`http://127.0.0.1:${port}`);
      } else {
        console.log(line);
      }
    });
  });
}

/** Requests the page's bundle, so that the first visit does not wait. Metro prints build errors. */
export async function buildBundle(metroUrl: string): Promise<void> {
  const html = await (await fetch(metroUrl)).text();
  const bundlePath = /src="([^"]+\.bundle\?[^"]+)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new Error(`The page at ${metroUrl} has no bundle script`);
  }
  await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
}
