import { applyAdapter } from './adapters';
import type { AddedParameters } from './addedParameters';
import type { Attributes, FloatTensor, GraphBuilder, ValueName } from './graphBuilder';
import { addQuantisedWeights, addRounding, type Quantisation } from './quantisation';
import type { TfliteModel, TfliteOperator } from './tfliteModel';

const FIRST_OPERATOR_INDEX = 93;
export const DENSE_OPERATOR_INDEX = 375;

// Enum values and option field indices in TensorFlow Lite's schema.fbs.
const OPERATOR_CODES = {
  add: 0,
  averagePool: 1,
  concatenation: 2,
  convolution: 3,
  depthwiseConvolution: 4,
  logistic: 14,
  maxPool: 17,
  multiply: 18,
  reshape: 22,
  pad: 34,
  mean: 40,
  stridedSlice: 45,
  shape: 77,
  pack: 83,
};
const KERNEL_FIELDS = { padding: 0, strideWidth: 1, strideHeight: 2, poolWidth: 3, poolHeight: 4 };
const ACTIVATION_FIELDS: Partial<Record<number, number>> = {
  [OPERATOR_CODES.add]: 0,
  [OPERATOR_CODES.convolution]: 3,
};
const SAME_PADDING = 0;
const RELU_ACTIVATION = 1;

/**
 * Padding becomes an attribute of the next convolution. The others only restore the axes that a
 * mean drops, and GlobalAveragePool keeps those.
 */
const SKIPPED_CODES = [
  OPERATOR_CODES.pad,
  OPERATOR_CODES.reshape,
  OPERATOR_CODES.shape,
  OPERATOR_CODES.stridedSlice,
  OPERATOR_CODES.pack,
];

type Conversion = {
  graph: GraphBuilder;
  network: TfliteModel;
  parameters?: AddedParameters;
  /** The ONNX value of each TFLite activation, by tensor index. */
  activations: Record<number, ValueName>;
};

/** Reorders [count, height, width, channels] to [count, channels, height, width]. */
function moveChannelsFirst({ shape, values }: FloatTensor): Float32Array {
  const [, height, width, channelCount] = shape;
  const area = height * width;
  return values.map((_, index) => {
    const filterStart = index - (index % (area * channelCount));
    const channel = Math.floor(index / area) % channelCount;
    return values[filterStart + (index % area) * channelCount + channel];
  });
}

function readStrideAttributes({ readEnumOption, readIntegerOption }: TfliteOperator): Attributes {
  return {
    auto_pad: readEnumOption(KERNEL_FIELDS.padding) === SAME_PADDING ? 'SAME_UPPER' : 'NOTSET',
    strides: [KERNEL_FIELDS.strideHeight, KERNEL_FIELDS.strideWidth].map(readIntegerOption),
  };
}

function readPoolAttributes(operator: TfliteOperator): Attributes {
  const sizeFields = [KERNEL_FIELDS.poolHeight, KERNEL_FIELDS.poolWidth];
  return {
    ...readStrideAttributes(operator),
    kernel_shape: sizeFields.map(operator.readIntegerOption),
  };
}

/** Returns undefined for an activation that stays FP32. */
function findQuantisation(
  { parameters }: Conversion,
  tensorIndex: number,
): Quantisation | undefined {
  const name = `quantization.${tensorIndex}`;
  if (!parameters?.hasTensor(name)) {
    return undefined;
  }
  const [scale, zeroPoint] = parameters.readTensor(name).values;
  return { scale, zeroPoint };
}

/** Returns the kernel as [filters, channels per group, height, width], with its adapter added. */
function readKernel({ network, parameters }: Conversion, operator: TfliteOperator): FloatTensor {
  const [, kernelIndex] = operator.inputIndices;
  const original = network.readFloatTensor(kernelIndex);
  const [filterCount, height, width, channelCount] = original.shape;
  const counts = isDepthwise(operator) ? [channelCount, 1] : [filterCount, channelCount];
  const kernel = { shape: [...counts, height, width], values: moveChannelsFirst(original) };
  if (!parameters?.hasTensor(`adapters.up.${kernelIndex}`)) {
    return kernel;
  }
  const up = parameters.readTensor(`adapters.up.${kernelIndex}`);
  return applyAdapter(kernel, up, parameters.readTensor(`adapters.down.${kernelIndex}`));
}

function isDepthwise({ code }: TfliteOperator): boolean {
  return code === OPERATOR_CODES.depthwiseConvolution;
}

function addConvolution(conversion: Conversion, operator: TfliteOperator): ValueName {
  const { graph, network, activations } = conversion;
  const [inputIndex, , biasIndex] = operator.inputIndices;
  const kernel = readKernel(conversion, operator);
  const bias = network.readFloatTensor(biasIndex);
  const { sourceIndex, ...padding } = resolveInput(network, inputIndex);
  const inputQuantisation = findQuantisation(conversion, sourceIndex);
  const weights =
    inputQuantisation && findQuantisation(conversion, operator.outputIndex)
      ? addQuantisedWeights(graph, kernel, bias, inputQuantisation.scale)
      : [
          graph.addHalfFloats(kernel.values, kernel.shape),
          graph.addFloats(bias.values, bias.shape),
        ];
  return graph.addNode('Conv', [activations[sourceIndex], ...weights], {
    ...readStrideAttributes(operator),
    ...padding,
    group: isDepthwise(operator) ? kernel.shape[0] : 1,
  });
}

/** Follows a convolution's input back through a skipped pad or reshape operator. */
function resolveInput(
  network: TfliteModel,
  tensorIndex: number,
): { sourceIndex: number; pads?: number[] } {
  const producer = network.operators.find(({ outputIndex }) => outputIndex === tensorIndex);
  if (producer?.code === OPERATOR_CODES.reshape) {
    return { sourceIndex: producer.inputIndices[0] };
  }
  if (producer?.code !== OPERATOR_CODES.pad) {
    return { sourceIndex: tensorIndex };
  }
  const [sourceIndex, paddingIndex] = producer.inputIndices;
  const [, , top, bottom, left, right] = network.readIntegerTensor(paddingIndex);
  return { sourceIndex, pads: [top, left, bottom, right] };
}

/** Each operand of an elementwise operator is an activation or one constant per channel. */
function addOperands(conversion: Conversion, operator: TfliteOperator): ValueName[] {
  const { graph, network, activations } = conversion;
  return operator.inputIndices.map((tensorIndex) => {
    if (tensorIndex in activations) {
      return activations[tensorIndex];
    }
    const { values } = network.readFloatTensor(tensorIndex);
    return graph.addFloats(values, [values.length, 1, 1]);
  });
}

function addOperator(conversion: Conversion, operator: TfliteOperator): ValueName {
  const { addNode } = conversion.graph;
  const input = conversion.activations[operator.inputIndices[0]];
  switch (operator.code) {
    case OPERATOR_CODES.convolution:
    case OPERATOR_CODES.depthwiseConvolution:
      return addConvolution(conversion, operator);
    case OPERATOR_CODES.add:
      return addNode('Add', addOperands(conversion, operator));
    case OPERATOR_CODES.multiply:
      return addNode('Mul', addOperands(conversion, operator));
    case OPERATOR_CODES.concatenation:
      return addNode('Concat', addOperands(conversion, operator), { axis: 1 });
    case OPERATOR_CODES.logistic:
      return addNode('Sigmoid', [input]);
    case OPERATOR_CODES.averagePool:
      return addNode('AveragePool', [input], readPoolAttributes(operator));
    case OPERATOR_CODES.maxPool:
      return addNode('MaxPool', [input], readPoolAttributes(operator));
    case OPERATOR_CODES.mean:
      return addNode('GlobalAveragePool', [input]);
    default:
      throw new Error(`Unsupported TFLite operator code ${operator.code}`);
  }
}

function hasFusedRelu({ code, readEnumOption }: TfliteOperator): boolean {
  const fieldIndex = ACTIVATION_FIELDS[code];
  return fieldIndex !== undefined && readEnumOption(fieldIndex) === RELU_ACTIVATION;
}

/** Converts BirdNET's convolutional layers from NHWC to NCHW. Returns the embedding [1, 1024]. */
export function addBackbone(
  graph: GraphBuilder,
  network: TfliteModel,
  spectrograms: ValueName,
  parameters?: AddedParameters,
): ValueName {
  const operators = network.operators
    .slice(FIRST_OPERATOR_INDEX, DENSE_OPERATOR_INDEX)
    .filter(({ code }) => !SKIPPED_CODES.includes(code));
  const activations = { [operators[0].inputIndices[0]]: spectrograms };
  const conversion = { graph, network, parameters, activations };
  for (const operator of operators) {
    const result = addOperator(conversion, operator);
    const value = hasFusedRelu(operator) ? graph.addNode('Relu', [result]) : result;
    const quantisation = findQuantisation(conversion, operator.outputIndex);
    activations[operator.outputIndex] = quantisation
      ? addRounding(graph, value, quantisation)
      : value;
  }
  return graph.addNode('Flatten', [activations[operators[operators.length - 1].outputIndex]]);
}
