import closeWithGrace from 'close-with-grace';

import { runCommand } from '../../scripts/lib/runCommand';
import { parseConfig } from './config';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createServer({
    databaseUrl: config.DATABASE_URL,
    logLevel: config.LOG_LEVEL,
    trustedProxies: config.TRUSTED_PROXIES,
    uploadLimitPerHour: config.UPLOAD_LIMIT_PER_HOUR,
  });
  await server.listen({ host: config.HOST, port: config.PORT });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
    server.log[err ? 'error' : 'info']({ signal, err }, 'Shutting down');
    await server.close();
  });
}

runCommand(main);
