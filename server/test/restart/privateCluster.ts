import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** PostgreSQL refuses to run as root, so root runs its programs as the postgres user. */
async function runProgram(...command) {
  const prefix = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const [program, ...programArguments] = [...prefix, ...command];
  const { stdout } = await promisify(execFile)(program, programArguments, { cwd: tmpdir() });
  return stdout.trim();
}

/** Starts a throwaway PostgreSQL cluster that listens only on a socket in its own directory. */
export async function startPrivateCluster() {
  const pgCtl = path.join(await runProgram('pg_config', '--bindir'), 'pg_ctl');
  const directory = await runProgram('mktemp', '-d');

  function runPgCtl(...programArguments) {
    const logPath = path.join(directory, 'server.log');
    return runProgram(pgCtl, '--pgdata', directory, '--log', logPath, ...programArguments);
  }

  function startCluster() {
    return runPgCtl('start', '-o', `-c listen_addresses='' -k ${directory}`);
  }

  async function restartCluster(shutdownMode) {
    await runPgCtl('stop', '--mode', shutdownMode);
    await startCluster();
  }

  async function removeCluster() {
    await runPgCtl('stop', '--mode', 'immediate');
    await rm(directory, { recursive: true });
  }

  await runPgCtl('initdb', '-o', '--username=postgres --auth=trust --no-sync');
  await startCluster();
  const url = `postgresql://postgres@localhost/postgres?host=${directory}`;
  return { url, restartCluster, removeCluster };
}
