import { Command } from 'commander';

import { ensureModel } from '../model/ensureModel';
import { findViolations } from './evaluation/accuracyLimits';
import { evaluateClips } from './evaluation/evaluateClips';
import { evaluateScenarios } from './evaluation/evaluateScenarios';
import { readManifest } from './evaluation/readManifest';
import { createNodeClassifier } from './lib/nodeClassifier';
import { resolveCallerPath } from './lib/resolveCallerPath';
import { runCommand } from './lib/runCommand';

async function main(): Promise<void> {
  const command = new Command('npm run -s test:accuracy --')
    .description("Fails when the model's accuracy on the development set is outside its limits.")
    .argument('<directory>', 'the development set')
    .parse();
  const model = await ensureModel();
  const clips = readManifest(resolveCallerPath(command.args[0]), model.manifest.speciesIds);
  const classifier = createNodeClassifier(model);
  const results = {
    ...(await evaluateClips(classifier, clips, { useLocation: false })),
    ...(await evaluateScenarios(classifier, clips)),
  };
  console.log(results);
  const violations = findViolations(results);
  if (violations.length > 0) {
    throw new Error(`Accuracy regressed: ${violations.join('; ')}`);
  }
}

runCommand(main);
