import { Command } from 'commander';

import { ensureModel } from '../model/ensureModel';
import { evaluateClips } from './evaluation/evaluateClips';
import type { Metrics } from './evaluation/metrics';
import { readManifest } from './evaluation/readManifest';
import { createNodeClassifier } from './lib/nodeClassifier';
import { resolveCallerPath } from './lib/resolveCallerPath';
import { runCommand } from './lib/runCommand';

function roundMetrics(metrics: Metrics): Record<string, number> {
  return Object.fromEntries(
    Object.entries(metrics).map(([name, value]) => [name, Number(value.toFixed(3))]),
  );
}

async function main(): Promise<void> {
  const command = new Command('npm run -s evaluate --')
    .description(
      "Measures the accuracy of the app's analysis for each condition in a set of clips.",
    )
    .argument('<directory>', 'holds manifest.csv, with the columns file, condition and species_id')
    .option('--json', 'print one JSON object', false)
    .option('--location', 'rank with the columns month, latitude and longitude', false)
    .parse();
  const { json, location } = command.opts<{ json: boolean; location: boolean }>();

  const model = await ensureModel();
  const clips = readManifest(resolveCallerPath(command.args[0]), model.manifest.speciesIds);
  const classifier = createNodeClassifier(model);
  const metrics = await evaluateClips(classifier, clips, { useLocation: location });

  if (json) {
    console.log(JSON.stringify(metrics));
  } else {
    const rows = Object.entries(metrics).map(([condition, row]) => [condition, roundMetrics(row)]);
    console.table(Object.fromEntries(rows));
  }
}

runCommand(main);
