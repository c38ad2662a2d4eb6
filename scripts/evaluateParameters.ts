// `npm run evaluate` for a parameter file that is not installed. model/training/promotion.py calls it.
import path from 'node:path';

import { type BuiltModel, ensureModel } from '../model/ensureModel';
import { readAddedParameters } from '../model/graph/addedParameters';
import { convertModel } from '../model/graph/convertModel';
import { CACHE_DIRECTORY } from '../model/paths';
import { loadWeights } from '../model/weights/loadWeights';
import { writeFileAtomically } from '../model/writeFileAtomically';
import { runEvaluateCommand } from './evaluation/evaluateCommand';
import { runCommand } from './lib/runCommand';

async function buildCandidateModel(parametersPath: string): Promise<BuiltModel> {
  const { graph, manifest } = convertModel(
    await loadWeights(),
    readAddedParameters(parametersPath),
  );
  const classifierPath = path.join(
    CACHE_DIRECTORY,
    `training/${path.parse(parametersPath).name}.onnx`,
  );
  await writeFileAtomically(classifierPath, graph);
  return { ...(await ensureModel()), classifierPath, manifest };
}

const [parametersPath, ...evaluateArguments] = process.argv.slice(2);
runCommand(() => runEvaluateCommand(evaluateArguments, () => buildCandidateModel(parametersPath)));
