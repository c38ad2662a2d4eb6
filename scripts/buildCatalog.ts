import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { CATALOG_PATH, compileCatalog } from './catalog/compileCatalog';
import { resolveCallerPath } from './lib/resolveCallerPath';
import { runCommand } from './lib/runCommand';

function main(): void {
  const { values } = parseArgs({ options: { 'range-model': { type: 'string' } } });
  if (values['range-model']) {
    execFileSync(
      'python3',
      ['model/training/build_presence_grid.py', resolveCallerPath(values['range-model'])],
      { stdio: 'inherit' },
    );
  }

  const { version, species } = compileCatalog();
  // One species a line keeps the diffs of the generated file readable.
  const speciesLines = species.map((entry) => JSON.stringify(entry)).join(',\n');
  writeFileSync(CATALOG_PATH, `{"version":"${version}","species":[\n${speciesLines}\n]}\n`);
  console.log(`Wrote ${species.length} species to ${CATALOG_PATH}`);
}

runCommand(main);
