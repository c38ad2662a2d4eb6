import { existsSync } from 'node:fs';
import path from 'node:path';

import { resolveCallerPath } from '../../scripts/lib/resolveCallerPath';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { downloadArchive } from './downloadArchive';
import {
  extractWeights,
  hasWeights,
  readWeights,
  WEIGHT_PATHS,
  type Weights,
  writeWeights,
} from './weightFiles';

const RELEASE_URL = 'https://zenodo.org/records/15050749/files/BirdNET_v2.4_tflite.zip';
const DEFAULT_DIRECTORY = path.resolve(ROOT_DIRECTORY, '../shared/model');
const DOWNLOAD_TIMEOUT_MS = 20_000;

export type WeightsSource = {
  /** Holds the makers' unpacked archive. When it is set, nothing is downloaded. */
  directory?: string;
  url: string;
  downloadDirectory: string;
  timeoutMs: number;
};

function getWeightsDirectory(env: NodeJS.ProcessEnv): string | undefined {
  if (env.BIRDNET_MODEL_DIRECTORY) {
    return resolveCallerPath(env.BIRDNET_MODEL_DIRECTORY);
  }
  const isRelease = env.APP_VARIANT === 'production';
  return !isRelease && existsSync(DEFAULT_DIRECTORY) ? DEFAULT_DIRECTORY : undefined;
}

export function getWeightsSource(env: NodeJS.ProcessEnv = process.env): WeightsSource {
  const url = env.BIRDNET_MODEL_URL || RELEASE_URL;
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    throw new Error(`BIRDNET_MODEL_URL must be an HTTP or HTTPS URL, received ${url}`);
  }
  return {
    directory: getWeightsDirectory(env),
    url,
    downloadDirectory: path.join(CACHE_DIRECTORY, 'birdnet'),
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  };
}

/** Reads the makers' weights from `source.directory`, or else downloads their release once. */
export async function loadWeights(source: WeightsSource = getWeightsSource()): Promise<Weights> {
  const { directory, url, downloadDirectory, timeoutMs } = source;
  if (directory) {
    if (!hasWeights(directory)) {
      throw new Error(
        `BIRDNET_MODEL_DIRECTORY must be a directory that holds ${WEIGHT_PATHS.network} and ` +
          `${WEIGHT_PATHS.labels}, received ${directory}`,
      );
    }
    return readWeights(directory);
  }
  if (hasWeights(downloadDirectory)) {
    return readWeights(downloadDirectory);
  }
  const weights = extractWeights(await downloadArchive(url, timeoutMs), WEIGHT_PATHS, url);
  await writeWeights(downloadDirectory, weights);
  return weights;
}
