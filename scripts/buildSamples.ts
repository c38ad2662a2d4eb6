import { parseArgs } from 'node:util';

import { ensureModel } from '../model/ensureModel';
import { createNodeClassifier } from './lib/nodeClassifier';
import { resolveCallerPath } from './lib/resolveCallerPath';
import { runCommand } from './lib/runCommand';
import { buildReferencePack } from './samples/buildReferencePack';
import { createDownloader } from './samples/downloader';
import { installReferencePack, PACK_DIRECTORIES } from './samples/installReferencePack';
import { readSampleSources, SOURCE_LIST_PATH } from './samples/sampleSources';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { sources: { type: 'string', default: SOURCE_LIST_PATH }, output: { type: 'string' } },
  });
  const sources = readSampleSources(resolveCallerPath(values.sources));
  const outputDirectory = resolveCallerPath(values.output ?? PACK_DIRECTORIES.builtDirectory);

  const sampleCount = await buildReferencePack(sources, {
    outputDirectory,
    classifier: createNodeClassifier(await ensureModel()),
    downloadFile: createDownloader(),
    reportProgress: console.log,
  });
  console.log(`Built ${sampleCount} of ${sources.length} samples in ${outputDirectory}`);
  if (sampleCount < sources.length) {
    console.log('Run the command again to retry the failed sources');
  }
  if (!values.output) {
    await installReferencePack();
  }
}

runCommand(main);
