import type { ClassifierOutput } from '../../mobile/src/analysis/classifier';
import { MIN_LISTED_SCORE } from '../../mobile/src/analysis/rankMatches';
import type { PcmAudio } from '../../mobile/src/audio/audioDecoder';
import { normaliseLoudness } from '../../mobile/src/audio/audioLevels';
import { MAX_REFERENCE_SAMPLE_SEC } from '../../mobile/src/constants/limits';
import type { TimeRange } from '../../mobile/src/types/recording';

/** Removes wind and handling rumble but keeps the notes of grouse, bitterns and large owls. */
const HIGH_PASS_HZ = 80;
const FADE_SEC = 0.05;
/** Leaves headroom for the encoder's overshoot. */
const MAX_PEAK = 0.9;

/** Returns the 6 s whose windows have the highest total probability of `speciesId`. */
export function findSpeciesExcerpt(
  { speciesIds, windows }: ClassifierOutput,
  speciesId: string,
): TimeRange {
  const speciesIndex = speciesIds.indexOf(speciesId);
  if (!windows.some(({ species }) => species[speciesIndex] >= MIN_LISTED_SCORE)) {
    throw new Error(`No window has a probability of at least ${MIN_LISTED_SCORE} for ${speciesId}`);
  }
  const durationSec = windows[windows.length - 1].endSec;
  const candidates = windows.map((firstWindow) => {
    const endSec = Math.min(firstWindow.startSec + MAX_REFERENCE_SAMPLE_SEC, durationSec);
    const startSec = Math.max(0, endSec - MAX_REFERENCE_SAMPLE_SEC);
    const score = windows
      .filter((window) => window.startSec >= startSec && window.endSec <= endSec)
      .reduce((total, { species }) => total + species[speciesIndex], 0);
    return { timeRange: { startSec, endSec }, score };
  });
  return candidates.reduce((best, next) => (next.score > best.score ? next : best)).timeRange;
}

/** A second-order Butterworth filter, as a biquad in transposed direct form II. */
function applyHighPass({ samples, sampleRateHz }: PcmAudio): PcmAudio {
  const warpedCutoff = Math.tan((Math.PI * HIGH_PASS_HZ) / sampleRateHz);
  const b0 = 1 / (1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2);
  const a1 = 2 * (warpedCutoff ** 2 - 1) * b0;
  const a2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) * b0;
  let firstState = 0;
  let secondState = 0;
  const filteredSamples = samples.map((input) => {
    const output = b0 * input + firstState;
    firstState = -2 * b0 * input - a1 * output + secondState;
    secondState = b0 * input - a2 * output;
    return output;
  });
  return { samples: filteredSamples, sampleRateHz };
}

function limitPeak(audio: PcmAudio): PcmAudio {
  const peak = audio.samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const gain = Math.min(1, MAX_PEAK / peak);
  return { ...audio, samples: audio.samples.map((sample) => sample * gain) };
}

function applyFades({ samples, sampleRateHz }: PcmAudio): PcmAudio {
  const fadeLength = FADE_SEC * sampleRateHz;
  const fadedSamples = samples.map((sample, index) => {
    const edgeDistance = Math.min(index, samples.length - 1 - index);
    return sample * Math.min(1, edgeDistance / fadeLength);
  });
  return { samples: fadedSamples, sampleRateHz };
}

/** Returns `timeRange` of `audio`, high-pass filtered, at the app's playback level, and faded. */
export function extractExcerpt(audio: PcmAudio, timeRange: TimeRange): PcmAudio {
  const { samples, sampleRateHz } = applyHighPass(audio);
  const startIndex = Math.round(timeRange.startSec * sampleRateHz);
  const endIndex = Math.round(timeRange.endSec * sampleRateHz);
  const excerpt = { samples: samples.subarray(startIndex, endIndex), sampleRateHz };
  return applyFades(limitPeak(normaliseLoudness(excerpt)));
}
