import type { Attributes, GraphBuilder, ValueName } from './graphBuilder';
import type { TfliteModel, TfliteOperator, TfliteTensor } from './tfliteModel';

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

/** They only restore the axes that a mean drops, and GlobalAveragePool keeps those. */
const SKIPPED_CODES = [OPERATOR_CODES.shape, OPERATOR_CODES.stridedSlice, OPERATOR_CODES.pack];

type Conversion = {
  graph: GraphBuilder;
  network: TfliteModel;
  /** The ONNX value of each TFLite activation, by tensor index. */
  activations: Record<number, ValueName>;
};

/** Reorders [count, height, width, channels] to [count, channels, height, width]. */
function moveChannelsFirst({ shape, values }: TfliteTensor): Float32Array {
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

function addConvolution(conversion: Conversion, operator: TfliteOperator): ValueName {
  const { graph, network, activations } = conversion;
  const [inputIndex, kernelIndex, biasIndex] = operator.inputIndices;
  const kernel = network.readFloatTensor(kernelIndex);
  const bias = network.readFloatTensor(biasIndex);
  const [, height, width, channelCount] = kernel.shape;
  const group = operator.code === OPERATOR_CODES.depthwiseConvolution ? channelCount : 1;
  const kernelShape = [bias.values.length, channelCount / group, height, width];
  const inputs = [
    activations[inputIndex],
    graph.addHalfFloats(moveChannelsFirst(kernel), kernelShape),
    graph.addFloats(bias.values, bias.shape),
  ];
  return graph.addNode('Conv', inputs, { ...readStrideAttributes(operator), group });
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

function addPadding(conversion: Conversion, operator: TfliteOperator): ValueName {
  const { graph, network, activations } = conversion;
  const [inputIndex, paddingIndex] = operator.inputIndices;
  const [, , top, bottom, left, right] = network.readIntegerTensor(paddingIndex);
  const pads = graph.addIntegers([0, 0, top, left, 0, 0, bottom, right]);
  return graph.addNode('Pad', [activations[inputIndex], pads]);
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
    case OPERATOR_CODES.pad:
      return addPadding(conversion, operator);
    case OPERATOR_CODES.reshape:
      return input;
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
): ValueName {
  const operators = network.operators
    .slice(FIRST_OPERATOR_INDEX, DENSE_OPERATOR_INDEX)
    .filter(({ code }) => !SKIPPED_CODES.includes(code));
  const activations = { [operators[0].inputIndices[0]]: spectrograms };
  for (const operator of operators) {
    const value = addOperator({ graph, network, activations }, operator);
    activations[operator.outputIndex] = hasFusedRelu(operator)
      ? graph.addNode('Relu', [value])
      : value;
  }
  return graph.addNode('Flatten', [activations[operators[operators.length - 1].outputIndex]]);
}
