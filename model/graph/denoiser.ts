import type { AddedParameters } from './addedParameters';
import { BAND_COUNT, FRAME_COUNT } from './frontEnd';
import type { Attributes, GraphBuilder, ValueName } from './graphBuilder';

// This file builds the function that model/training/mask_network.py and denoiser.py define.
const BIN_COUNT = 128;
const FILTER_HOP = 257;
const FILTER_OFFSET = 199;
const POWER_FLOOR = 1e-8;
const POWER_EXPONENT = 0.2;
const LEVEL_FLOOR = 0.05;
const GAIN_MASK_SLOPE = 0.2;
const LEVEL_INDICES = [0, 1, 2];

const SAME_SIZE = { pads: [1, 1, 1, 1] };
const HALF_SIZE = { ...SAME_SIZE, strides: [2, 2] };
const DILATED = { pads: [2, 2, 2, 2], dilations: [2, 2] };
const CHANNEL_AXIS = 1;
const TIME_AXIS = 3;

type Layers = GraphBuilder & {
  addParameter: (name: string) => ValueName;
  addLinearLayer: (name: string, input: ValueName, attributes?: Attributes) => ValueName;
  addReluLayer: (name: string, input: ValueName, attributes?: Attributes) => ValueName;
};

export type DenoiserOutputs = { spectrograms: ValueName; speechLogit: ValueName };

function createLayers(graph: GraphBuilder, parameters: AddedParameters): Layers {
  function addParameter(name: string): ValueName {
    const { values, shape } = parameters.readTensor(`denoiser.${name}`);
    return graph.addFloats(values, shape);
  }
  function addLinearLayer(name: string, input: ValueName, attributes?: Attributes): ValueName {
    const weights = ['weight', 'bias'].map((part) => addParameter(`network.${name}.${part}`));
    return graph.addNode('Conv', [input, ...weights], attributes);
  }
  return {
    ...graph,
    addParameter,
    addLinearLayer,
    addReluLayer: (...layer) => graph.addNode('Relu', [addLinearLayer(...layer)]),
  };
}

/** Repeats each row `rowFactor` times and each column twice. */
function addUpsampling(graph: GraphBuilder, value: ValueName, rowFactor: number): ValueName {
  return graph.addNode('Resize', [value, '', graph.addFloats([1, 1, rowFactor, 2], [4])], {
    mode: 'nearest',
    coordinate_transformation_mode: 'asymmetric',
    nearest_mode: 'floor',
  });
}

/** Returns [1, 1, BIN_COUNT, 256]. */
function addPower(layers: Layers, signal: ValueName): ValueName {
  const { addNode, addParameter, addReshape, addScalar, addSlice } = layers;
  const filters = addReshape(addParameter('analysis_filters'), [2 * BIN_COUNT, 1, -1]);
  const alignedSignal = addSlice(signal, { axis: 2, start: FILTER_OFFSET });
  const parts = addNode('Conv', [alignedSignal, filters], { strides: [FILTER_HOP] });
  const squares = addReshape(addNode('Mul', [parts, parts]), [1, 2, BIN_COUNT, -1]);
  const realAndImaginary = [0, 1].map((index) => addChannel(layers, squares, index));
  return addNode('Add', [addNode('Add', realAndImaginary), addScalar(POWER_FLOOR)]);
}

function addChannel(graph: GraphBuilder, value: ValueName, channelIndex: number): ValueName {
  return graph.addSlice(value, { axis: CHANNEL_AXIS, start: channelIndex, end: channelIndex + 1 });
}

/** Returns log(1 + power / the geometric mean of its bin) - 1. */
function addContrast(graph: GraphBuilder, power: ValueName, logPower: ValueName): ValueName {
  const { addNode, addScalar } = graph;
  const meanLogPower = addNode('ReduceMean', [logPower], { axes: [TIME_AXIS] });
  const ratio = addNode('Div', [power, addNode('Exp', [meanLogPower])]);
  return addNode('Sub', [addNode('Log', [addNode('Add', [ratio, addScalar(1)])]), addScalar(1)]);
}

function addMaskNetwork(
  layers: Layers,
  features: ValueName,
): { maskLogits: ValueName; speechLogit: ValueName } {
  const { addNode, addLinearLayer, addReluLayer } = layers;
  const skips: ValueName[] = [];
  let hidden = addNode('Relu', [
    addNode('Add', [
      addLinearLayer('stem', features, HALF_SIZE),
      layers.addParameter('network.frequency_bias'),
    ]),
  ]);
  for (const index of LEVEL_INDICES) {
    skips.unshift(hidden);
    hidden = addReluLayer(`encoders.${index}`, hidden, HALF_SIZE);
  }
  const context = addLinearLayer('context', addNode('GlobalAveragePool', [hidden]));
  hidden = addNode('Add', [hidden, context]);
  hidden = addNode('Add', [hidden, addReluLayer('bottleneck', hidden, DILATED)]);
  const speechFeatures = addNode('GlobalAveragePool', [addReluLayer('speech_hidden', hidden)]);
  for (const index of LEVEL_INDICES) {
    const decoded = addReluLayer(`decoders.${index}`, hidden, SAME_SIZE);
    hidden = addNode('Add', [addUpsampling(layers, decoded, 2), skips[index]]);
  }
  const head = addLinearLayer('head', addReluLayer('refine', hidden, SAME_SIZE));
  return {
    maskLogits: addNode('DepthToSpace', [head], { blocksize: 2, mode: 'CRD' }),
    speechLogit: addNode('Flatten', [addLinearLayer('speech_head', speechFeatures)]),
  };
}

/** Rewrites BirdNET's `spectrograms` of the normalised `signal`, [1, 1, samples] at 22.05 kHz. */
export function addDenoiser(
  graph: GraphBuilder,
  parameters: AddedParameters,
  signal: ValueName,
  spectrograms: ValueName,
): DenoiserOutputs {
  const layers = createLayers(graph, parameters);
  const { addNode, addScalar } = layers;

  function addBandParameter(name: string): ValueName {
    return graph.addReshape(layers.addParameter(name), [1, 2, BAND_COUNT, -1]);
  }
  /** Maps mask bins and frames to BirdNET's bands and frames, scaled by exp(`logScale`). */
  function addBandMapping(mask: ValueName, logScale: ValueName): ValueName {
    // With bins as channels, the runtime has much faster kernels for both operators.
    const kernel = graph.addReshape(layers.addParameter('overlap'), [-1, BIN_COUNT, 1, 1]);
    const bands = addNode('Conv', [graph.addReshape(mask, [1, BIN_COUNT, 1, -1]), kernel]);
    const repeated = graph.addReshape(addUpsampling(graph, bands, 1), [1, 2, BAND_COUNT, -1]);
    const frames = graph.addSlice(repeated, { axis: TIME_AXIS, start: 0, end: FRAME_COUNT });
    return addNode('Mul', [frames, addNode('Exp', [logScale])]);
  }

  const power = addPower(layers, signal);
  const logPower = addNode('Log', [power]);
  const logMagnitude = addNode('Mul', [logPower, addScalar(POWER_EXPONENT)]);
  const features = addNode('Concat', [addContrast(graph, power, logPower), logMagnitude], {
    axis: CHANNEL_AXIS,
  });
  const { maskLogits, speechLogit } = addMaskNetwork(layers, features);

  const gainLogits = addNode('Mul', [addChannel(graph, maskLogits, 0), addScalar(GAIN_MASK_SLOPE)]);
  const level = addNode('ReduceMean', [spectrograms], { axes: [TIME_AXIS] });
  const logLevel = addNode('Log', [addNode('Add', [level, addScalar(LEVEL_FLOOR)])]);
  const equalisation = addNode('Mul', [addBandParameter('level_exponent'), logLevel]);
  const logGain = addNode('Add', [addBandParameter('log_gain'), equalisation]);
  const gain = addBandMapping(addNode('Sigmoid', [gainLogits]), logGain);

  const detailMask = addNode('Sigmoid', [addChannel(graph, maskLogits, 1)]);
  const maskedMagnitude = addNode('Mul', [detailMask, addNode('Exp', [logMagnitude])]);
  const detail = addBandMapping(maskedMagnitude, addBandParameter('log_detail'));
  return {
    spectrograms: addNode('Add', [addNode('Mul', [spectrograms, gain]), detail]),
    speechLogit,
  };
}
