import { unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { writeFileAtomically } from '../writeFileAtomically';

const WEIGHT_FILES = ['network', 'labels'] as const;

type WeightFile = (typeof WEIGHT_FILES)[number];

/** The content of BirdNET's files, with verified checksums. */
export type Weights = Record<WeightFile, Uint8Array>;

/** Relative to the root of the makers' archive. */
export const WEIGHT_PATHS: Record<WeightFile, string> = {
  network: 'audio-model.tflite',
  labels: 'labels/en_us.txt',
};

const EXPECTED_CHECKSUMS: Record<WeightFile, string> = {
  network: '55f3e4055b1a13bfa9a2452731d0d34f6a02d6b775a334362665892794165e4c',
  labels: 'b50b77b7c3dfe40cd637e8cccdca0173a0a4ddee8867b830ff3c1a566f477f16',
};

function verifyChecksums(weights: Weights, origin: string): Weights {
  for (const file of WEIGHT_FILES) {
    const checksum = createHash('sha256').update(weights[file]).digest('hex');
    if (checksum !== EXPECTED_CHECKSUMS[file]) {
      throw new Error(
        `Wrong checksum for ${WEIGHT_PATHS[file]} from ${origin}: ` +
          `expected SHA-256 ${EXPECTED_CHECKSUMS[file]}, received ${checksum}`,
      );
    }
  }
  return weights;
}

export function hasWeights(directory: string): boolean {
  return WEIGHT_FILES.every((file) => existsSync(path.join(directory, WEIGHT_PATHS[file])));
}

export async function readWeights(directory: string): Promise<Weights> {
  const network = await readFile(path.join(directory, WEIGHT_PATHS.network));
  const labels = await readFile(path.join(directory, WEIGHT_PATHS.labels));
  return verifyChecksums({ network, labels }, directory);
}

export async function writeWeights(directory: string, weights: Weights): Promise<void> {
  for (const file of WEIGHT_FILES) {
    await writeFileAtomically(path.join(directory, WEIGHT_PATHS[file]), weights[file]);
  }
}

function extractMember(archive: Uint8Array, memberPath: string, origin: string): Uint8Array {
  let members: Record<string, Uint8Array>;
  try {
    members = unzipSync(archive, { filter: ({ name }) => name === memberPath });
  } catch (error) {
    throw new Error(
      `The file from ${origin} is not a valid ZIP archive. Sign in to the network, or set BIRDNET_MODEL_DIRECTORY`,
      { cause: error },
    );
  }
  if (!members[memberPath]) {
    throw new Error(`The archive from ${origin} does not contain ${memberPath}`);
  }
  return members[memberPath];
}

/** `origin` names the source of the ZIP `archive` in error messages. */
export function extractWeights(
  archive: Uint8Array,
  memberPaths: Record<WeightFile, string>,
  origin: string,
): Weights {
  const network = extractMember(archive, memberPaths.network, origin);
  const labels = extractMember(archive, memberPaths.labels, origin);
  return verifyChecksums({ network, labels }, origin);
}
