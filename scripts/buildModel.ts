import { ensureModel } from '../model/ensureModel';
import { runCommand } from './lib/runCommand';

async function main(): Promise<void> {
  const { directory, manifest } = await ensureModel();
  console.log(`${manifest.version}, ${manifest.speciesIds.length} species, is in ${directory}`);
}

runCommand(main);
