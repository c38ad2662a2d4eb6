import { findChromium } from '../e2e/test/findChromium';
import { ensureTestModel } from '../model/ensureModel';
import { createTemporaryDatabase } from '../server/test/temporaryDatabase';
import { formatError, runCommand } from './lib/runCommand';

async function checkDatabase(): Promise<void> {
  try {
    const database = await createTemporaryDatabase();
    await database.drop();
  } catch (cause) {
    throw new Error(
      `The tests need PostgreSQL and a role with CREATEDB, locally or at DATABASE_URL. ${formatError(cause)}`,
      { cause },
    );
  }
}

async function main(): Promise<void> {
  findChromium();
  await checkDatabase();
  // Reports a missing pip when the test copy is needed, and builds the model once for all tests.
  await ensureTestModel();
}

runCommand(main);
