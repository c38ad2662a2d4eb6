import type { PcmAudio } from '../audio/audioDecoder';
import type { TimeRange } from '../types/recording';

/**
 * The most recent samples of a stream, at the stream's own rate. Only contiguous ranges are
 * resampled later, because a filter that restarted at each buffer would click at every join.
 */
type AudioHistory = {
  /** A buffer at another sample rate discards the earlier samples. */
  appendBuffer: (buffer: PcmAudio) => void;
  /** Returns the range that is held, in seconds since the start of the stream. */
  getTimeRange: () => TimeRange;
  /** Returns a copy. `timeRange` must lie within the range that is held. */
  readAudio: (timeRange: TimeRange) => PcmAudio;
};

/** Consecutive buffers at one sample rate. Indexes count samples from `originSec`. */
type Segment = {
  originSec: number;
  sampleRateHz: number;
  buffers: Float32Array[];
  startIndex: number;
  endIndex: number;
};

function createSegment(originSec: number, sampleRateHz: number): Segment {
  return { originSec, sampleRateHz, buffers: [], startIndex: 0, endIndex: 0 };
}

/** Holds the fewest whole buffers that cover `capacitySec`. */
export function createAudioHistory(capacitySec: number): AudioHistory {
  let segment = createSegment(0, 1);

  function getTimeRange(): TimeRange {
    const { originSec, sampleRateHz, startIndex, endIndex } = segment;
    return {
      startSec: originSec + startIndex / sampleRateHz,
      endSec: originSec + endIndex / sampleRateHz,
    };
  }

  function appendBuffer({ samples, sampleRateHz }: PcmAudio): void {
    if (sampleRateHz !== segment.sampleRateHz) {
      segment = createSegment(getTimeRange().endSec, sampleRateHz);
    }
    segment.buffers.push(samples);
    segment.endIndex += samples.length;
    const firstRequiredIndex = segment.endIndex - capacitySec * sampleRateHz;
    while (segment.startIndex + segment.buffers[0].length <= firstRequiredIndex) {
      segment.startIndex += segment.buffers[0].length;
      segment.buffers.shift();
    }
  }

  function readAudio({ startSec, endSec }: TimeRange): PcmAudio {
    const { originSec, sampleRateHz, buffers, startIndex } = segment;
    const samples = new Float32Array(Math.round((endSec - startSec) * sampleRateHz));
    let offset = startIndex - Math.floor((startSec - originSec) * sampleRateHz);
    for (const buffer of buffers) {
      if (offset < samples.length) {
        const overlap = buffer.subarray(Math.max(0, -offset), samples.length - offset);
        samples.set(overlap, Math.max(0, offset));
      }
      offset += buffer.length;
    }
    return { samples, sampleRateHz };
  }

  return { appendBuffer, getTimeRange, readAudio };
}
