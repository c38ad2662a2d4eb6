import { ensureModel } from '../model/ensureModel';
import { runIdentifyCommand } from './evaluation/identifyCommand';
import { runCommand } from './lib/runCommand';

runCommand(() => runIdentifyCommand(process.argv.slice(2), ensureModel));
