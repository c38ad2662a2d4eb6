import { Command } from 'commander';

import { isConfident } from '../../mobile/src/analysis/rankMatches';
import {
  type AnalysisSummary,
  summariseAnalysis,
} from '../../mobile/src/analysis/summariseAnalysis';
import { getSpecies } from '../../mobile/src/species/catalog';
import type { RankedMatch } from '../../mobile/src/types/recording';
import type { BuiltModel } from '../../model/ensureModel';
import { createAbsencePredicate, parseRecordingContext } from './recordingContext';
import { createNodeClassifier } from '../lib/nodeClassifier';
import { resolveCallerPath } from '../lib/resolveCallerPath';
import { formatError } from '../lib/runCommand';

type Options = { json: boolean; lat?: string; lon?: string; month?: string };

function formatMatch({ rank, speciesId, score, isUnusual, timeRanges }: RankedMatch): string {
  const { commonName, scientificName } = getSpecies(speciesId);
  const times = timeRanges
    .map(({ startSec, endSec }) => `${startSec.toFixed(1)}-${endSec.toFixed(1)} s`)
    .join(', ');
  const note = isUnusual ? ', unusual for the place or month' : '';
  return `  ${rank}. ${score.toFixed(2)}  ${commonName} (${scientificName})  ${times}${note}`;
}

function formatText(file: string, { matches, noMatchReason }: AnalysisSummary): string {
  const reason = noMatchReason ? ` (${noMatchReason})` : '';
  const heading = isConfident(matches) ? file : `${file}: No confident match${reason}`;
  return [heading, ...matches.map(formatMatch)].join('\n');
}

function formatJson(file: string, summary: AnalysisSummary): string {
  const matches = summary.matches.map(({ speciesId, score, rank }) => ({ speciesId, score, rank }));
  return JSON.stringify({ file, matches });
}

/** Prints a result for every file, then rejects if any of them could not be analysed. */
export async function runIdentifyCommand(
  args: string[],
  getModel: () => Promise<BuiltModel>,
): Promise<void> {
  const command = new Command('npm run -s identify --')
    .description("Identifies the birds in audio files with the app's analysis.")
    .argument('<file...>', 'M4A, MP3, WAV or FLAC')
    .option('--json', 'print one JSON object per file', false)
    .option('--lat <degrees>', 'latitude of the recordings')
    .option('--lon <degrees>', 'longitude of the recordings')
    .option('--month <1-12>', 'month of the recordings; alone, it selects national seasons')
    .parse(args, { from: 'user' });
  const { json, lat, lon, month } = command.opts<Options>();
  const context = parseRecordingContext({ month, latitude: lat, longitude: lon });
  if (lat !== undefined && !context) {
    throw new RangeError('--lat and --lon require --month');
  }

  const classifier = createNodeClassifier(await getModel());
  let failureCount = 0;
  for (const file of command.args) {
    try {
      const output = await classifier.analyse(resolveCallerPath(file));
      const summary = summariseAnalysis(output, createAbsencePredicate(context));
      console.log(json ? formatJson(file, summary) : formatText(file, summary));
    } catch (error) {
      failureCount += 1;
      if (json) {
        console.log(JSON.stringify({ file, error: formatError(error) }));
      } else {
        console.error(`${file}: ${formatError(error)}`);
      }
    }
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${command.args.length} files could not be analysed`);
  }
}
