import type {
  ReferenceLibrary,
  ReferenceSample,
  SampleKind,
} from '../../../mobile/src/types/species';
import { PREVIEW_ROUTES } from '../previewConfig';
import type { PreviewEnvironment } from '../previewEnvironment';
import type { StarterClip } from '../starterClips';

function createStarterSamples(clip: StarterClip): ReferenceSample[] {
  return clip.speciesIds.map((speciesId) => ({
    id: `starter-${speciesId}`,
    speciesId,
    kind: clip.kind as SampleKind,
    filePath: clip.fileUri,
    durationSec: clip.durationSec,
    recordist: clip.credit,
    license: clip.license,
    sourceUrl: clip.sourceUrl,
  }));
}

/** The reference pack, with a starter clip for each demo bird that has no sample in it. */
export function createReferenceLibrary({
  config,
  starterClips,
}: PreviewEnvironment): ReferenceLibrary {
  const packSamples = config.referenceSamples.map((sample) => ({
    ...sample,
    filePath: `${PREVIEW_ROUTES.reference}/${sample.filePath}`,
  }));
  const starterSamples = starterClips
    .flatMap(createStarterSamples)
    .filter(({ speciesId }) => !packSamples.some((sample) => sample.speciesId === speciesId));
  return {
    samples: [...packSamples, ...starterSamples],
    getSampleUri: (sample) => Promise.resolve(sample.filePath),
  };
}
