// Builds everything that needs no platform SDK, and checks what a phone build would contain.
import path from 'node:path';

import { formatBytes } from '../mobile/src/i18n/format';
import { MODEL_ASSET_DIRECTORY } from '../model/paths';
import { checkAutolinking, listLinkedModules } from './bundle/autolinking';
import { checkExport, PLATFORMS } from './bundle/checkExport';
import { MOBILE_DIRECTORY, runExpo } from './bundle/runExpo';
import { runCommand } from './lib/runCommand';

const EXPORT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

async function main(): Promise<void> {
  console.log('Exporting the iOS and Android bundles to mobile/dist');
  await runExpo('cli', [
    'export',
    `--output-dir=${EXPORT_DIRECTORY}`,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
  ]);

  console.log('Generating mobile/ios and mobile/android');
  await runExpo('cli', ['prebuild', '--no-install']);

  for (const platform of PLATFORMS) {
    const sizeBytes = checkExport(EXPORT_DIRECTORY, MODEL_ASSET_DIRECTORY, platform);
    checkAutolinking(platform, await listLinkedModules(platform));
    console.log(`${platform}: ${formatBytes(sizeBytes)} of code and assets, all checks passed`);
  }
}

runCommand(main);
