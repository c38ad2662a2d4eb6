import { runCommand } from './lib/runCommand';
import { installReferencePack } from './samples/installReferencePack';

async function main(): Promise<void> {
  const sampleCount = await installReferencePack();
  console.log(
    sampleCount > 0
      ? `The reference pack has ${sampleCount} samples`
      : 'No reference pack is installed: run "npm run samples:build" to build one',
  );
}

runCommand(main);
