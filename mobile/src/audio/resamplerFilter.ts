/**
 * A polyphase low-pass filter arranged as a convolution over frames: each frame of
 * `inputFrameLength` samples yields one frame of `outputFrameLength` samples.
 */
export type ResamplerFilter = {
  inputFrameLength: number;
  outputFrameLength: number;
  /** Number of consecutive input frames that one output frame reads. */
  kernelFrameCount: number;
  /** Number of input samples that the filter reads before the time of its first output. */
  leadLength: number;
  /** Shape [outputFrameLength, inputFrameLength, kernelFrameCount]. */
  weights: Float32Array;
};

/** Shorter frames make the matrix products inefficient. */
const MIN_OUTPUT_FRAME_LENGTH = 64;
/** Exact for the standard rates. For any other rate, speed and pitch are within 0.1%. */
const MAX_OUTPUT_FRAME_LENGTH = 640;
/** Half the filter's length, in samples at the lower of the two rates. */
const HALF_LENGTH = 32;
/** As a fraction of the lower Nyquist frequency, so that the stop band starts there. */
const CUTOFF_FRACTION = 0.94;

/** Returns the shortest frame length for which a whole input frame best matches the ratio. */
function findOutputFrameLength(inputRateHz: number, outputRateHz: number): number {
  let bestLength = MIN_OUTPUT_FRAME_LENGTH;
  let bestError = Infinity;
  for (let length = MIN_OUTPUT_FRAME_LENGTH; length <= MAX_OUTPUT_FRAME_LENGTH; length += 1) {
    const inputLength = (length * inputRateHz) / outputRateHz;
    const error = Math.abs(Math.round(inputLength) / length - inputRateHz / outputRateHz);
    if (error < bestError) {
      bestLength = length;
      bestError = error;
    }
  }
  return bestLength;
}

/** Designs a Blackman-windowed sinc filter. */
export function designResamplerFilter(inputRateHz: number, outputRateHz: number): ResamplerFilter {
  const outputFrameLength = findOutputFrameLength(inputRateHz, outputRateHz);
  const inputFrameLength = Math.round((outputFrameLength * inputRateHz) / outputRateHz);
  const bandFraction = Math.min(1, outputRateHz / inputRateHz);
  const cutoff = CUTOFF_FRACTION * bandFraction;
  const leadLength = Math.ceil(HALF_LENGTH / bandFraction);
  const kernelFrameCount = 1 + Math.ceil((2 * leadLength) / inputFrameLength);
  const weights = new Float32Array(outputFrameLength * inputFrameLength * kernelFrameCount);
  const { PI, cos, floor, sin } = Math;

  for (let phase = 0; phase < outputFrameLength; phase += 1) {
    const centre = leadLength + (phase * inputFrameLength) / outputFrameLength;
    for (let index = Math.ceil(centre - leadLength); index < centre + leadLength; index += 1) {
      const angle = PI * (index - centre);
      const sinc = angle === 0 ? cutoff : sin(cutoff * angle) / angle;
      const taper = 0.42 + 0.5 * cos(angle / leadLength) + 0.08 * cos((2 * angle) / leadLength);
      const rowIndex = phase * inputFrameLength + (index % inputFrameLength);
      weights[rowIndex * kernelFrameCount + floor(index / inputFrameLength)] = sinc * taper;
    }
  }
  return { inputFrameLength, outputFrameLength, kernelFrameCount, leadLength, weights };
}
