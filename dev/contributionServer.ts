import { type Credentials, findPasswordHash } from '../server/src/auth/accountRepository';
import { hashPassword } from '../server/src/auth/password';
import { createServer } from '../server/src/server';

const TEST_LOGIN: Credentials = { username: 'dev', password: 'yardsong-dev' };
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

type ContributionServerOptions = {
  databaseUrl: string;
  /** 0 picks a free port. */
  port: number;
};

export type RunningContributionServer = {
  url: string;
  testLogin: Credentials;
  stop: () => Promise<void>;
};

/**
 * Starts the real server on loopback for the browser preview. The test login is held in memory,
 * so neither it nor its sessions work on a production server that uses the same database.
 */
export async function startContributionServer({
  databaseUrl,
  port,
}: ContributionServerOptions): Promise<RunningContributionServer> {
  const testPasswordHash = await hashPassword(TEST_LOGIN.password);
  const server = await createServer({
    databaseUrl,
    logLevel: 'error',
    lookUpPasswordHash: async (pool, username) =>
      username === TEST_LOGIN.username ? testPasswordHash : findPasswordHash(pool, username),
  });

  // The preview has another origin. A multipart POST needs no preflight, so one header suffices.
  server.addHook('onRequest', (request, reply, done) => {
    const { origin = '' } = request.headers;
    if (request.url === '/contributions' && LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      reply.header('access-control-allow-origin', origin);
    }
    done();
  });

  const url = await server.listen({ host: '127.0.0.1', port });
  return { url, testLogin: TEST_LOGIN, stop: () => server.close() };
}
