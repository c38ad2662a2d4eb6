import { z } from 'zod';

import { OTHER_SOUNDS } from '../types/recording';

const modelManifestSchema = z.object({
  version: z.string(),
  license: z.string(),
  credit: z.string(),
  sampleRateHz: z.int().positive(),
  windowSec: z.number().positive(),
  /** The meaning of each element of the graph's `species` output. */
  speciesIds: z.array(z.string()),
  /** The meaning of each element of the graph's `otherSounds` output. */
  otherSounds: z.array(z.enum(OTHER_SOUNDS)),
  confidenceThresholds: z.object({ likely: z.number(), veryLikely: z.number() }),
});

/** Everything that the app knows about a built model. */
export type ModelManifest = z.infer<typeof modelManifestSchema>;

/** Validates the content of manifest.json. */
export function parseModelManifest(json: unknown): ModelManifest {
  return modelManifestSchema.parse(json);
}
