import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { writeFileAtomically } from '../../model/writeFileAtomically';
import type { Classifier } from '../../mobile/src/analysis/classifier';
import type { PcmAudio } from '../../mobile/src/audio/audioDecoder';
import { SAMPLE_RATE_HZ } from '../../mobile/src/constants/limits';
import { createNodeAudioDecoder } from '../lib/nodeAudioDecoder';
import { createNodeResampler } from '../lib/nodeClassifier';
import { formatError } from '../lib/runCommand';
import type { DownloadFile } from './downloader';
import { encodeM4a } from './encodeM4a';
import { extractExcerpt, findSpeciesExcerpt } from './excerpt';
import { type ManifestRow, writePackManifest } from './packManifest';
import { getDownloadUrl, type SampleSource } from './sampleSources';

type PackBuildOptions = {
  outputDirectory: string;
  classifier: Classifier;
  downloadFile: DownloadFile;
  reportProgress: (line: string) => void;
};

const SEARCHED_RANGE = { startSec: 0, endSec: 300 };
const URL_DIGEST_LENGTH = 8;
/** Recordists withdraw a few recordings. More failures than that must not pass for a pack. */
const MIN_BUILT_FRACTION = 0.9;

const audioDecoder = createNodeAudioDecoder();
const resampler = createNodeResampler();

/** The digest makes a replaced source a new file, so that old audio never gets a new credit. */
function getFileName({ species_id, kind, source_url }: SampleSource): string {
  const digest = createHash('sha256').update(source_url).digest('hex');
  return `${species_id}-${kind}-${digest.slice(0, URL_DIGEST_LENGTH)}.m4a`;
}

async function downloadAudio(
  source: SampleSource,
  { outputDirectory, downloadFile }: PackBuildOptions,
): Promise<PcmAudio> {
  const downloadPath = path.join(outputDirectory, `${getFileName(source)}.download`);
  try {
    await writeFileAtomically(downloadPath, await downloadFile(getDownloadUrl(source.source_url)));
    const audio = await audioDecoder.decodeAudioFile(downloadPath, SEARCHED_RANGE);
    return await resampler.resampleAudio(audio, SAMPLE_RATE_HZ);
  } finally {
    await rm(downloadPath, { force: true });
  }
}

async function ensureSample(source: SampleSource, options: PackBuildOptions): Promise<ManifestRow> {
  const file = getFileName(source);
  const filePath = path.join(options.outputDirectory, file);
  if (!existsSync(filePath)) {
    const audio = await downloadAudio(source, options);
    const output = await options.classifier.analyseAudio(audio);
    const excerpt = extractExcerpt(audio, findSpeciesExcerpt(output, source.species_id));
    await writeFileAtomically(filePath, await encodeM4a(excerpt));
  }
  const { durationSec } = await audioDecoder.readAudioInfo(filePath);
  // Rounded down, because the encoder pads the audio by less than 0.1 s.
  return { file, ...source, duration_sec: Math.floor(durationSec * 10) / 10 };
}

/**
 * Builds the samples that `outputDirectory` lacks, then its manifest, and returns the sample count.
 * A failed source is reported and left out. Rejects, without a manifest, when over 10% fail.
 */
export async function buildReferencePack(
  sources: SampleSource[],
  options: PackBuildOptions,
): Promise<number> {
  const rows: ManifestRow[] = [];
  for (const [index, source] of sources.entries()) {
    const label = `[${index + 1}/${sources.length}] ${source.species_id} ${source.kind}`;
    try {
      rows.push(await ensureSample(source, options));
      options.reportProgress(label);
    } catch (error) {
      options.reportProgress(`${label} failed: ${formatError(error)}`);
    }
  }

  const requiredCount = Math.max(1, Math.floor(sources.length * MIN_BUILT_FRACTION));
  if (rows.length < requiredCount) {
    throw new Error(
      `Built ${rows.length} of ${sources.length} samples, and a pack requires ${requiredCount}: ` +
        'run "npm run samples:build" again to resume',
    );
  }
  await writePackManifest(options.outputDirectory, rows);
  return rows.length;
}
