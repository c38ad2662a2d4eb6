import { createOnnxClassifier } from '../../../mobile/src/analysis/onnxClassifier';
import type { AudioDecoder } from '../../../mobile/src/audio/audioDecoder';
import { createResampler } from '../../../mobile/src/audio/resampler';
import { logError } from '../../../mobile/src/logging/logError';
import type { Services } from '../../../mobile/src/types/services';
import { createStandInClassifier } from '../classifier/standInClassifier';
import { preloadAsset } from '../fetchBlob';
import { PREVIEW_ROUTES } from '../previewConfig';
import type { PreviewEnvironment } from '../previewEnvironment';
import { createOnnxRuntime } from './onnxRuntime';

export function createAnalysisServices(
  { config: { model }, starterClips }: PreviewEnvironment,
  audioDecoder: AudioDecoder,
): Pick<Services, 'classifier' | 'resampler'> {
  const runtime = createOnnxRuntime();
  const resamplerUrl = preloadAsset(`${PREVIEW_ROUTES.model}/resampler.onnx`);
  const resampler = createResampler({ runtime, getModelLocation: () => resamplerUrl });
  const classifier =
    model.kind === 'standIn'
      ? createStandInClassifier({ clips: starterClips, audioDecoder, resampler })
      : createOnnxClassifier({
          runtime,
          getModelLocation: () => Promise.resolve(`${PREVIEW_ROUTES.model}/classifier.onnx`),
          manifest: model.manifest,
          audioDecoder,
          resampler,
        });
  // The phone bundles the model, so analysis must still work after the browser goes offline.
  classifier.loadModel().catch(logError);
  return { classifier, resampler };
}
