// Prints the parity inputs as JSON for model/training/write_parity_outputs.py.
import { runCommand } from '../../scripts/lib/runCommand';
import { createParityInputs } from './parityInputs';

async function main(): Promise<void> {
  const inputs = Object.entries(await createParityInputs());
  const samplesByName = inputs.map(([name, { samples }]) => [name, [...samples]]);
  console.log(JSON.stringify(Object.fromEntries(samplesByName)));
}

runCommand(main);
