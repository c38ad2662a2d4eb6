import { Command } from 'commander';

import type { BuiltModel } from '../../model/ensureModel';
import { evaluateClips } from './evaluateClips';
import type { Metrics } from './metrics';
import { readManifest } from './readManifest';
import { createNodeClassifier } from '../lib/nodeClassifier';
import { resolveCallerPath } from '../lib/resolveCallerPath';

function roundMetrics(metrics: Metrics): Record<string, number> {
  return Object.fromEntries(
    Object.entries(metrics).map(([name, value]) => [name, Number(value.toFixed(3))]),
  );
}

export async function runEvaluateCommand(
  args: string[],
  getModel: () => Promise<BuiltModel>,
): Promise<void> {
  const command = new Command('npm run -s evaluate --')
    .description(
      "Measures the accuracy of the app's analysis for each condition in a set of clips.",
    )
    .argument('<directory>', 'holds manifest.csv, with the columns file, condition and species_id')
    .option('--json', 'print one JSON object', false)
    .option('--location', 'rank with the columns month, latitude and longitude', false)
    .parse(args, { from: 'user' });
  const { json, location } = command.opts<{ json: boolean; location: boolean }>();

  const model = await getModel();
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
