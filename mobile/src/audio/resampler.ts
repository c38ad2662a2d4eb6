import { copySamples, createOnnxModel, type OnnxModelOptions } from '../analysis/onnxModel';
import type { PcmAudio, Resampler } from './audioDecoder';
import { designResamplerFilter, type ResamplerFilter } from './resamplerFilter';

export const MIN_SAMPLE_RATE_HZ = 8_000;
export const MAX_SAMPLE_RATE_HZ = 96_000;

/** Output samples per run. It bounds the runtime's memory and the duration of each copy. */
const CHUNK_LENGTH = 131_072;

function checkSampleRate(sampleRateHz: number): void {
  if (!(sampleRateHz >= MIN_SAMPLE_RATE_HZ && sampleRateHz <= MAX_SAMPLE_RATE_HZ)) {
    throw new RangeError(
      `sampleRateHz must be from ${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ}, received ${sampleRateHz}`,
    );
  }
}

/** Runs the filter in resampler.onnx, because the arithmetic is too slow on Hermes. */
export function createResampler(options: OnnxModelOptions): Resampler {
  const model = createOnnxModel(options);
  const filtersByRates: Record<string, ResamplerFilter> = {};

  function getFilter(inputRateHz: number, outputRateHz: number): ResamplerFilter {
    const key = `${inputRateHz}:${outputRateHz}`;
    filtersByRates[key] ??= designResamplerFilter(inputRateHz, outputRateHz);
    return filtersByRates[key];
  }

  /** `outputIndex` is a multiple of `filter.outputFrameLength`. Returns whole frames. */
  async function resampleChunk(
    samples: Float32Array,
    filter: ResamplerFilter,
    outputIndex: number,
    outputLength: number,
  ): Promise<Float32Array> {
    const { inputFrameLength, outputFrameLength, kernelFrameCount, leadLength, weights } = filter;
    const frameCount = Math.ceil(outputLength / outputFrameLength) + kernelFrameCount - 1;
    const startIndex = (outputIndex / outputFrameLength) * inputFrameLength - leadLength;
    const frames = copySamples(samples, startIndex, frameCount * inputFrameLength);
    const outputs = await model.runModel({
      frames: { data: frames, shape: [1, frameCount, inputFrameLength] },
      weights: { data: weights, shape: [outputFrameLength, inputFrameLength, kernelFrameCount] },
    });
    return outputs.resampledFrames;
  }

  async function resampleAudio(audio: PcmAudio, sampleRateHz: number): Promise<PcmAudio> {
    if (audio.sampleRateHz === sampleRateHz) {
      return audio;
    }
    checkSampleRate(audio.sampleRateHz);
    checkSampleRate(sampleRateHz);
    const filter = getFilter(audio.sampleRateHz, sampleRateHz);
    const sampleCount = Math.round((audio.samples.length * sampleRateHz) / audio.sampleRateHz);
    const samples = new Float32Array(sampleCount);
    let outputIndex = 0;
    while (outputIndex < sampleCount) {
      const remainingLength = sampleCount - outputIndex;
      const chunkLength = Math.min(CHUNK_LENGTH, remainingLength);
      const chunk = await resampleChunk(audio.samples, filter, outputIndex, chunkLength);
      samples.set(chunk.subarray(0, remainingLength), outputIndex);
      outputIndex += chunk.length;
    }
    return { samples, sampleRateHz };
  }

  return { resampleAudio };
}
