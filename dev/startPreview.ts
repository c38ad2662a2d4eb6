import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ReferenceSample } from '../mobile/src/types/species';
import { ensureModel, ensureTestModel } from '../model/ensureModel';
import { formatError } from '../scripts/lib/runCommand';
import { installReferencePack, PACK_DIRECTORIES } from '../scripts/samples/installReferencePack';
import { startContributionServer } from './contributionServer';
import { buildBundle, startMetro } from './previewServer/metro';
import { startPreviewServer } from './previewServer/previewServer';
import { probePort } from './previewServer/probePort';
import { selectModel } from './previewServer/selectModel';
import { describeModel, type PreviewConfig } from './src/previewConfig';

const OPTIONS = {
  port: { type: 'string', default: '8081' },
  'test-model': { type: 'boolean', default: false },
} as const;

async function prepareReferenceSamples(): Promise<ReferenceSample[]> {
  const sampleCount = await installReferencePack();
  console.log(
    sampleCount > 0
      ? `References: ${sampleCount} samples from the reference pack.`
      : 'References: the demo birds only. To build the reference pack: npm run samples:build',
  );
  const samplesPath = path.join(PACK_DIRECTORIES.assetDirectory, 'samples.json');
  return JSON.parse(await readFile(samplesPath, 'utf8')) as ReferenceSample[];
}

async function prepareContributionServer(): Promise<PreviewConfig['contributionServer']> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    console.log('Contributions: the fake server is in use. Set DATABASE_URL for the real one.');
    return null;
  }
  try {
    const { url, testLogin } = await startContributionServer({ databaseUrl, port: 0 });
    console.log(
      `Contributions: the real server is in use. Review console: ${url} ` +
        `(test login ${testLogin.username}, password ${testLogin.password})`,
    );
    return { url, testLogin };
  } catch (cause) {
    throw new Error(`Cannot start the server on DATABASE_URL: ${formatError(cause)}`, { cause });
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  const port = await probePort(Number(values.port));
  const model = await selectModel(values['test-model'] ? ensureTestModel : ensureModel);
  console.log(`Classifier: ${describeModel(model.config)}`);
  const referenceSamples = await prepareReferenceSamples();
  const contributionServer = await prepareContributionServer();

  console.log('Bundling the app. The first start can take a minute.');
  const metroUrl = await startMetro(await probePort(0));
  await buildBundle(metroUrl);
  const options = { port, metroUrl, model, referenceSamples, contributionServer };
  const { url } = await startPreviewServer(options);
  console.log(`\nThe Yardsong preview is ready: ${url}\n`);
}

// The default action of a signal skips the 'exit' event, on which Metro is stopped.
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit());
}

main().catch((error: unknown) => {
  console.error(formatError(error));
  // A server that has already started would keep the process alive.
  process.exit(1);
});
