import { parse as parseCsv } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import type { OtherSound } from '../../mobile/src/types/recording';
import { NON_BIRD_LABELS_PATH, SPECIES_LIST_PATH } from '../paths';

/** For each element of an output, the indices of the BirdNET labels whose maximum it takes. */
export type LabelGroups = number[][];

/** The denoiser detects speech. */
type BirdnetSound = Exclude<OtherSound, 'speech'>;

export type OutputLabels = {
  speciesIds: string[];
  speciesGroups: LabelGroups;
  findSoundGroup: (sound: BirdnetSound) => number[];
};

/** Applied to the non-bird labels, which have the form `Scientific name_Common name`. */
const OTHER_SOUND_PATTERNS: Record<BirdnetSound, RegExp> = {
  frog: /(Frog|Treefrog|Toad|Spadefoot|Peeper)$/,
  insect: /(Cricket|Katydid|Trig|Conehead|Shieldback|Angle-wing|Bee)$|^(Gryllus|Miogryllus) /,
  squirrel: /(Squirrel|Chipmunk)$/,
  dog: /^Dog_/,
  machine: /^(Engine|Power tools|Siren)_/,
};

function splitLines(text: string): string[] {
  return text.trim().split(/\r?\n/);
}

/** Maps the catalog and the non-bird sounds to the lines of BirdNET's label file. */
export function readOutputLabels(labelFile: Uint8Array): OutputLabels {
  const birdnetLabels = splitLines(new TextDecoder().decode(labelFile));
  const nonBirdLabels = splitLines(readFileSync(NON_BIRD_LABELS_PATH, 'utf8'));
  const speciesRows = parseCsv<{ species_id: string; birdnet_labels: string }>(
    readFileSync(SPECIES_LIST_PATH),
    { columns: true, bom: true },
  );

  function findLabelIndex(label: string): number {
    const labelIndex = birdnetLabels.indexOf(label);
    if (labelIndex < 0) {
      throw new Error(`data/ names the label "${label}", which BirdNET does not have`);
    }
    return labelIndex;
  }

  return {
    speciesIds: speciesRows.map((row) => row.species_id),
    speciesGroups: speciesRows.map((row) => row.birdnet_labels.split(';').map(findLabelIndex)),
    findSoundGroup: (sound) =>
      nonBirdLabels.filter((label) => OTHER_SOUND_PATTERNS[sound].test(label)).map(findLabelIndex),
  };
}
