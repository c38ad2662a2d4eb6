import { normaliseLoudness } from '../audio/audioLevels';
import { encodeWav } from '../audio/wav';
import { MAX_REFERENCE_SAMPLE_SEC } from '../constants/limits';
import { joinLabels } from '../i18n/format';
import { playbackText } from '../i18n/playbackText';
import type { RecordingRepository } from '../recordings/recordingRepository';
import type { Recording } from '../types/recording';
import type { Services } from '../types/services';
import type { ReferenceLibrary, ReferenceSample, SampleKind } from '../types/species';
import type { Clip } from './playbackController';

const KIND_ORDER: SampleKind[] = ['song', 'call', 'unknown'];

/** A recording or a reference sample, as a play control sees it. */
export type Track = {
  id: string;
  title: string;
  caption?: string;
  durationSec: number;
  getFileUri: () => Promise<string>;
};

export function createRecordingTrack(repository: RecordingRepository, recording: Recording): Track {
  return {
    id: recording.id,
    title: playbackText.yourRecording,
    durationSec: recording.durationSec,
    getFileUri: () => Promise.resolve(repository.getAudioUri(recording)),
  };
}

/** Returns the samples of a species: songs, then calls, then those of unknown kind. */
export function listSamples(library: ReferenceLibrary, speciesId: string): ReferenceSample[] {
  const samples = library.samples.filter((sample) => sample.speciesId === speciesId);
  return KIND_ORDER.flatMap((kind) => samples.filter((sample) => sample.kind === kind));
}

export function createSampleTrack(library: ReferenceLibrary, sample: ReferenceSample): Track {
  const source = sample.sourceUrl.replace('https://', '');
  return {
    id: sample.id,
    title: playbackText.formatSampleTitle(playbackText.sampleKinds[sample.kind]),
    caption: joinLabels(sample.recordist, sample.license, source),
    durationSec: sample.durationSec,
    getFileUri: () => library.getSampleUri(sample),
  };
}

export function createClip(track: Track, startSec: number): Clip {
  return { trackId: track.id, getFileUri: track.getFileUri, startSec, offsetSec: 0 };
}

/**
 * Returns a short excerpt at a standard loudness. It is a temporary file because player gain can
 * only attenuate, and a distant bird has to be amplified to match a reference.
 */
export function createNormalisedClip(
  { audioDecoder, fileStorage }: Pick<Services, 'audioDecoder' | 'fileStorage'>,
  track: Track,
  startSec: number,
): Clip {
  async function writeExcerpt(): Promise<string> {
    const timeRange = {
      startSec,
      endSec: Math.min(startSec + MAX_REFERENCE_SAMPLE_SEC, track.durationSec),
    };
    const audio = await audioDecoder.decodeAudioFile(await track.getFileUri(), timeRange);
    const excerptUri = fileStorage.getTemporaryUri(`excerpt-${track.id}.wav`);
    await fileStorage.writeFile(excerptUri, encodeWav(normaliseLoudness(audio)));
    return excerptUri;
  }
  return { trackId: track.id, getFileUri: writeExcerpt, startSec: 0, offsetSec: startSec };
}
