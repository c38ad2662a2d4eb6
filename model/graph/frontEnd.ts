import { WINDOW_SEC } from '../../mobile/src/analysis/windows';
import type { FloatTensor, GraphBuilder, ValueName } from './graphBuilder';
import type { TfliteModel } from './tfliteModel';

export const BIRDNET_SAMPLE_RATE_HZ = 48_000;

/** Lengths are in samples at BIRDNET_SAMPLE_RATE_HZ. */
type Spectrogram = {
  frameLength: number;
  hopLength: number;
  melTensorIndex: number;
  exponentTensorIndex: number;
  /** True when the bands end at 3 kHz, so that a decimated signal gives the same values. */
  isLowBand: boolean;
};

const SPECTROGRAMS: Spectrogram[] = [
  {
    frameLength: 2048,
    hopLength: 278,
    melTensorIndex: 166,
    exponentTensorIndex: 165,
    isLowBand: true,
  },
  {
    frameLength: 1024,
    hopLength: 280,
    melTensorIndex: 168,
    exponentTensorIndex: 167,
    isLowBand: false,
  },
];
export const BAND_COUNT = 96;
export const FRAME_COUNT = 511;
/** 48 samples per hop are about 8.3 kHz, which leaves the 0-3 kHz bands a wide transition band. */
const DECIMATED_HOP_LENGTH = 48;
/** Half the length of the decimation filter, in decimated samples. */
const DECIMATION_RADIUS = 11;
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
function foldFilters(mel: FloatTensor, frameLength: number, sampleRateHz: number): FloatTensor {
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

/** Scales the window so that its minimum is -1 and its maximum is 1. Returns [1, 1, samples]. */
export function addNormalisation(graph: GraphBuilder, samples: ValueName): ValueName {
  const { addNode, addScalar } = graph;
  const shifted = addNode('Sub', [samples, addNode('ReduceMin', [samples], { axes: [1] })]);
  const range = addNode('ReduceMax', [shifted], { axes: [1] });
  const scale = addNode('Div', [addScalar(2), addNode('Add', [range, addScalar(RANGE_EPSILON)])]);
  const normalised = addNode('Sub', [addNode('Mul', [shifted, scale]), addScalar(1)]);
  return graph.addReshape(normalised, [1, 1, -1]);
}

/** Returns `(value²)^exponent`, through Log and Exp because the runtime vectorises them. */
function addCompression(graph: GraphBuilder, value: ValueName, exponent: number): ValueName {
  const { addNode, addScalar } = graph;
  const power = addNode('Add', [addNode('Mul', [value, value]), addScalar(MIN_POWER)]);
  return addNode('Exp', [addNode('Mul', [addNode('Log', [power]), addScalar(exponent)])]);
}

/** Returns one Blackman-windowed sinc for each decimated sample of a hop of `stride` samples. */
function createDecimationFilters(stride: number, margin: number): FloatTensor {
  const step = stride / DECIMATED_HOP_LENGTH;
  const tapCount = stride + 2 * margin;
  const values = new Float32Array(DECIMATED_HOP_LENGTH * tapCount).map((_, index) => {
    const distance = ((index % tapCount) - margin) / step - Math.floor(index / tapCount);
    const angle = Math.PI * Math.min(1, Math.abs(distance) / DECIMATION_RADIUS);
    const blackman = 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle);
    const sinc = distance === 0 ? 1 : Math.sin(Math.PI * distance) / (Math.PI * distance);
    return (blackman * sinc) / step;
  });
  return { shape: [DECIMATED_HOP_LENGTH, 1, tapCount], values };
}

type Filterbank = { mel: FloatTensor; frameLength: number; stride: number; sampleRateHz: number };

function addFilterbank(graph: GraphBuilder, signal: ValueName, filterbank: Filterbank): ValueName {
  const { mel, frameLength, stride, sampleRateHz } = filterbank;
  const { values, shape } = foldFilters(mel, frameLength, sampleRateHz);
  // A stride that was rounded up puts the end of the last frame past the end of the window.
  const paddingLength = (FRAME_COUNT - 1) * stride + shape[2] - WINDOW_SEC * sampleRateHz;
  return graph.addNode('Conv', [signal, graph.addFloats(values, shape)], {
    strides: [stride],
    pads: [0, Math.max(0, paddingLength)],
  });
}

/** Equals `addFilterbank` at half the cost: the samples of each decimated hop become channels. */
function addDecimatedFilterbank(
  graph: GraphBuilder,
  signal: ValueName,
  filterbank: Filterbank,
): ValueName {
  const { mel, frameLength, stride, sampleRateHz } = filterbank;
  const filters = foldFilters(mel, frameLength, (sampleRateHz * DECIMATED_HOP_LENGTH) / stride);
  const hopsPerFrame = Math.ceil(filters.shape[2] / DECIMATED_HOP_LENGTH);
  const paddedFilters = graph.addNode('Pad', [
    graph.addFloats(filters.values, filters.shape),
    graph.addIntegers([0, 0, 0, 0, 0, hopsPerFrame * DECIMATED_HOP_LENGTH - filters.shape[2]]),
  ]);
  const filtersByHop = graph.addReshape(paddedFilters, [BAND_COUNT, 1, hopsPerFrame, -1]);
  const kernel = graph.addNode('Transpose', [filtersByHop], { perm: [0, 3, 1, 2] });

  const margin = Math.ceil((DECIMATION_RADIUS * stride) / DECIMATED_HOP_LENGTH);
  const { values, shape } = createDecimationFilters(stride, margin);
  const paddingLength = (FRAME_COUNT - 1 + hopsPerFrame) * stride - WINDOW_SEC * sampleRateHz;
  const hops = graph.addNode('Conv', [signal, graph.addFloats(values, shape)], {
    strides: [stride],
    pads: [margin, margin + paddingLength],
  });
  return graph.addNode('Conv', [graph.addReshape(hops, [1, DECIMATED_HOP_LENGTH, 1, -1]), kernel]);
}

/** Returns BirdNET's spectrograms of the normalised `signal`, [1, 2, BAND_COUNT, FRAME_COUNT]. */
export function addFrontEnd(
  graph: GraphBuilder,
  network: TfliteModel,
  signal: ValueName,
  sampleRateHz: number,
): ValueName {
  const channels = SPECTROGRAMS.map((spectrogram) => {
    const { frameLength, hopLength, isLowBand } = spectrogram;
    const mel = network.readFloatTensor(spectrogram.melTensorIndex);
    const [exponent] = network.readFloatTensor(spectrogram.exponentTensorIndex).values;
    const stride = Math.round((hopLength * sampleRateHz) / BIRDNET_SAMPLE_RATE_HZ);
    const addBands = isLowBand ? addDecimatedFilterbank : addFilterbank;
    const bands = addBands(graph, signal, { mel, frameLength, stride, sampleRateHz });
    return graph.addReshape(addCompression(graph, bands, exponent), [
      1,
      1,
      BAND_COUNT,
      FRAME_COUNT,
    ]);
  });
  return graph.addNode('Concat', channels, { axis: 1 });
}
