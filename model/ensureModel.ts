import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { type ModelManifest, parseModelManifest } from '../mobile/src/analysis/modelManifest';
import { convertModel } from './graph/convertModel';
import { buildResamplerGraph } from './graph/resamplerGraph';
import {
  CACHE_DIRECTORY,
  MODEL_ASSET_DIRECTORY,
  NON_BIRD_LABELS_PATH,
  ROOT_DIRECTORY,
  SPECIES_LIST_PATH,
} from './paths';
import { loadTestCopy } from './weights/loadTestCopy';
import { getWeightsSource, loadWeights, type WeightsSource } from './weights/loadWeights';
import type { Weights } from './weights/weightFiles';
import { WeightsUnavailableError } from './weightsUnavailableError';
import { writeFileAtomically } from './writeFileAtomically';

type ModelPaths = {
  directory: string;
  classifierPath: string;
  resamplerPath: string;
  manifestPath: string;
  /** Holds the hash of the inputs from which the other files were built. */
  buildHashPath: string;
};

export type BuiltModel = ModelPaths & { manifest: ModelManifest };

const TEST_MODEL_DIRECTORY = path.join(CACHE_DIRECTORY, 'test-model');
const CONVERTER_DIRECTORY = path.join(__dirname, 'graph');

/** Inputs of the build outside CONVERTER_DIRECTORY. weightFiles.ts pins the weights' checksums. */
const INPUT_PATHS = [
  SPECIES_LIST_PATH,
  NON_BIRD_LABELS_PATH,
  path.join(__dirname, 'weights/weightFiles.ts'),
  path.join(ROOT_DIRECTORY, 'mobile/src/analysis/windows.ts'),
  path.join(ROOT_DIRECTORY, 'mobile/src/constants/limits.ts'),
  path.join(ROOT_DIRECTORY, 'mobile/src/types/recording.ts'),
];

function getModelPaths(directory: string): ModelPaths {
  return {
    directory,
    classifierPath: path.join(directory, 'classifier.onnx'),
    resamplerPath: path.join(directory, 'resampler.onnx'),
    manifestPath: path.join(directory, 'manifest.json'),
    buildHashPath: path.join(directory, 'build.sha256'),
  };
}

async function hashBuildInputs(): Promise<string> {
  const entries = await readdir(CONVERTER_DIRECTORY, { recursive: true, withFileTypes: true });
  const converterPaths = entries
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.test.ts'))
    .map((entry) => path.join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const filePath of [...INPUT_PATHS, ...converterPaths.sort()]) {
    hash.update(await readFile(filePath));
  }
  return hash.digest('hex');
}

async function isBuildCurrent(paths: ModelPaths, buildHash: string): Promise<boolean> {
  const isComplete = Object.values(paths).every((filePath) => existsSync(filePath));
  return isComplete && (await readFile(paths.buildHashPath, 'utf8')) === buildHash;
}

async function ensureBuild(
  directory: string,
  getWeights: () => Promise<Weights> | Weights,
): Promise<BuiltModel> {
  const paths = getModelPaths(directory);
  const buildHash = await hashBuildInputs();
  if (!(await isBuildCurrent(paths, buildHash))) {
    const { graph, manifest } = convertModel(await getWeights());
    await writeFileAtomically(paths.classifierPath, graph);
    await writeFileAtomically(paths.resamplerPath, buildResamplerGraph());
    await writeFileAtomically(paths.manifestPath, JSON.stringify(manifest, null, 2));
    // Last, so that an interrupted build does not count as current.
    await writeFileAtomically(paths.buildHashPath, buildHash);
  }
  const manifest = parseModelManifest(JSON.parse(await readFile(paths.manifestPath, 'utf8')));
  return { ...paths, manifest };
}

/**
 * Builds the app's model from the makers' weights, unless the output is current.
 * Rejects with WeightsUnavailableError when they must be downloaded and cannot be.
 */
export async function ensureModel(
  source: WeightsSource = getWeightsSource(),
  outputDirectory: string = MODEL_ASSET_DIRECTORY,
): Promise<BuiltModel> {
  // A chosen directory is verified even when the output is current, so that a mistake is reported.
  const chosenWeights = source.directory ? await loadWeights(source) : undefined;
  return ensureBuild(outputDirectory, () => chosenWeights ?? loadWeights(source));
}

/** Returns the app's model or, without the makers' weights, one built from the test copy. */
export async function ensureTestModel(): Promise<BuiltModel> {
  try {
    return await ensureModel();
  } catch (error) {
    if (error instanceof WeightsUnavailableError) {
      return ensureBuild(TEST_MODEL_DIRECTORY, loadTestCopy);
    }
    throw error;
  }
}

/** Returns the path of a resampler.onnx, for callers that have no BirdNET weights. */
export async function ensureResamplerModel(): Promise<string> {
  const { resamplerPath } = getModelPaths(path.join(CACHE_DIRECTORY, 'resampler'));
  await writeFileAtomically(resamplerPath, buildResamplerGraph());
  return resamplerPath;
}
