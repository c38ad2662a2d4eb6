import { ensureModel } from '../model/ensureModel';
import { runEvaluateCommand } from './evaluation/evaluateCommand';
import { runCommand } from './lib/runCommand';

runCommand(() => runEvaluateCommand(process.argv.slice(2), ensureModel));
