import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { formatBytes } from '../../mobile/src/i18n/format';

export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_EXPORT_BYTES = 60_000_000;

const MODEL_FILE_NAMES = ['classifier.onnx', 'resampler.onnx'];
/** Source map paths start at the repository root. */
const ENTRY_SOURCE = '/mobile/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|mobile\/test)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.string(),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export type Platform = (typeof PLATFORMS)[number];

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkSources(platform: Platform, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const forbiddenSource = sources.find((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSource !== undefined) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSource}, which must not ship.`);
  }
}

function checkModel(platform: Platform, assetPaths: string[], modelDirectory: string): void {
  for (const fileName of MODEL_FILE_NAMES) {
    const expectedBytes = readFileSync(path.join(modelDirectory, fileName));
    if (!assetPaths.some((assetPath) => readFileSync(assetPath).equals(expectedBytes))) {
      throw new Error(`The ${platform} bundle does not contain ${fileName}.`);
    }
  }
}

/** Checks the output of `expo export --source-maps`. Returns the size of the bundle and its assets. */
export function checkExport(
  exportDirectory: string,
  modelDirectory: string,
  platform: Platform,
): number {
  const metadata = metadataSchema.parse(readJson(path.join(exportDirectory, 'metadata.json')));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(exportDirectory, bundle);
  const assetPaths = assets.map((asset) => path.join(exportDirectory, asset.path));
  checkSources(platform, bundlePath);
  checkModel(platform, assetPaths, modelDirectory);

  const sizeBytes = [bundlePath, ...assetPaths].reduce(
    (sum, filePath) => sum + statSync(filePath).size,
    0,
  );
  if (sizeBytes >= MAX_EXPORT_BYTES) {
    throw new Error(
      `The ${platform} bundle and its assets take ${formatBytes(sizeBytes)}; the limit is ${formatBytes(MAX_EXPORT_BYTES)}.`,
    );
  }
  return sizeBytes;
}
