import { WINDOW_SEC } from '../../mobile/src/analysis/windows';
import type { GraphBuilder, ValueName } from './graphBuilder';
import type { TfliteModel, TfliteTensor } from './tfliteModel';

export const BIRDNET_SAMPLE_RATE_HZ = 48_000;

/** Lengths are in samples at BIRDNET_SAMPLE_RATE_HZ. */
type Spectrogram = {
  frameLength: number;
  hopLength: number;
  melTensorIndex: number;
  exponentTensorIndex: number;
};

const SPECTROGRAMS: Spectrogram[] = [
  { frameLength: 2048, hopLength: 278, melTensorIndex: 166, exponentTensorIndex: 165 },
  { frameLength: 1024, hopLength: 280, melTensorIndex: 168, exponentTensorIndex: 167 },
];
const FRAME_COUNT = 511;
const RANGE_EPSILON = 1e-6;
/** Keeps the logarithm finite. */
const MIN_POWER = 1e-30;
/**
 * The gain of DFT bins above the Nyquist frequency, which read their mirror image below it.
 * Empty bands are far from BirdNET's training data and lose many distant birds.
 */
const ALIASED_BIN_GAIN = 0.5;

/**
 * The Hann window, the real part of the DFT and the mel matrix are all linear, so their product is
 * one filter per band. Returns those filters sampled at `sampleRateHz`, highest band first.
 */
function foldFilters(mel: TfliteTensor, frameLength: number, sampleRateHz: number): TfliteTensor {
  const [bandCount, binCount] = mel.shape;
  const rateRatio = sampleRateHz / BIRDNET_SAMPLE_RATE_HZ;
  const tapCount = Math.round(frameLength * rateRatio);
  const nyquistBin = (frameLength * rateRatio) / 2;
  const filters = new Float64Array(bandCount * tapCount);
  mel.values.forEach((melWeight, melIndex) => {
    if (melWeight === 0) {
      return;
    }
    const bin = melIndex % binCount;
    const filterIndex = bandCount - 1 - Math.floor(melIndex / binCount);
    const gain = (melWeight * (bin > nyquistBin ? ALIASED_BIN_GAIN : 1)) / rateRatio;
    for (let tap = 0; tap < tapCount; tap += 1) {
      const phase = (2 * Math.PI * tap) / (frameLength * rateRatio);
      const hann = 0.5 - 0.5 * Math.cos(phase);
      filters[filterIndex * tapCount + tap] += gain * hann * Math.cos(bin * phase);
    }
  });
  return { shape: [bandCount, 1, tapCount], values: new Float32Array(filters) };
}

/** Scales the window so that its minimum is -1 and its maximum is 1. */
function addNormalisation(graph: GraphBuilder, samples: ValueName): ValueName {
  const { addNode, addScalar } = graph;
  const shifted = addNode('Sub', [samples, addNode('ReduceMin', [samples], { axes: [1] })]);
  const range = addNode('ReduceMax', [shifted], { axes: [1] });
  const scale = addNode('Div', [addScalar(2), addNode('Add', [range, addScalar(RANGE_EPSILON)])]);
  return addNode('Sub', [addNode('Mul', [shifted, scale]), addScalar(1)]);
}

/** Returns `(value²)^exponent`, through Log and Exp because the runtime vectorises them. */
function addCompression(graph: GraphBuilder, value: ValueName, exponent: number): ValueName {
  const { addNode, addScalar } = graph;
  const power = addNode('Add', [addNode('Mul', [value, value]), addScalar(MIN_POWER)]);
  return addNode('Exp', [addNode('Mul', [addNode('Log', [power]), addScalar(exponent)])]);
}

/** Replaces BirdNET's operators 0 to 92. Maps samples [1, length] to spectrograms [1, 2, 96, 511]. */
export function addFrontEnd(
  graph: GraphBuilder,
  network: TfliteModel,
  samples: ValueName,
  sampleRateHz: number,
): ValueName {
  const channelAxis = graph.addIntegers([1]);
  const signal = graph.addNode('Unsqueeze', [addNormalisation(graph, samples), channelAxis]);
  const channels = SPECTROGRAMS.map((spectrogram) => {
    const mel = network.readFloatTensor(spectrogram.melTensorIndex);
    const [exponent] = network.readFloatTensor(spectrogram.exponentTensorIndex).values;
    const { values, shape } = foldFilters(mel, spectrogram.frameLength, sampleRateHz);
    const stride = Math.round((spectrogram.hopLength * sampleRateHz) / BIRDNET_SAMPLE_RATE_HZ);
    // A stride that was rounded up puts the end of the last frame past the end of the window.
    const paddingLength = (FRAME_COUNT - 1) * stride + shape[2] - WINDOW_SEC * sampleRateHz;
    const bands = graph.addNode('Conv', [signal, graph.addFloats(values, shape)], {
      strides: [stride],
      pads: [0, Math.max(0, paddingLength)],
    });
    return graph.addNode('Unsqueeze', [addCompression(graph, bands, exponent), channelAxis]);
  });
  return graph.addNode('Concat', channels, { axis: 1 });
}
