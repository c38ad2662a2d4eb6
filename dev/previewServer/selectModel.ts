import path from 'node:path';

import { type BuiltModel, ensureResamplerModel } from '../../model/ensureModel';
import { MODEL_ASSET_DIRECTORY } from '../../model/paths';
import { WeightsUnavailableError } from '../../model/weightsUnavailableError';
import type { ModelConfig } from '../src/previewConfig';

export type PreviewModel = { config: ModelConfig; directory: string };

/** Returns the model from `buildModel`, or the stand-in when the weights cannot be downloaded. */
export async function selectModel(buildModel: () => Promise<BuiltModel>): Promise<PreviewModel> {
  try {
    const { directory, manifest } = await buildModel();
    const isTestCopy = directory !== MODEL_ASSET_DIRECTORY;
    return { config: { kind: 'birdnet', manifest, isTestCopy }, directory };
  } catch (error) {
    if (!(error instanceof WeightsUnavailableError)) {
      throw error;
    }
    const directory = path.dirname(await ensureResamplerModel());
    return { config: { kind: 'standIn', reason: error.message }, directory };
  }
}
