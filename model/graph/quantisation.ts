import type { FloatTensor, GraphBuilder, ValueName } from './graphBuilder';

/** Seven bits, because with eight the runtime's AVX2 kernel overflows its 16-bit partial sums. */
const MAX_WEIGHT_LEVEL = 63;

/** An 8-bit level `q` stands for `(q - zeroPoint) * scale`. */
export type Quantisation = { scale: number; zeroPoint: number };

export type QuantisedKernel = { levels: Int8Array; scales: Float32Array };

/** Quantises symmetrically, with one scale per filter. */
export function quantiseKernel({ shape, values }: FloatTensor): QuantisedKernel {
  const tapCount = values.length / shape[0];
  const levels = new Int8Array(values.length);
  const scales = new Float32Array(shape[0]).map((_, filterIndex) => {
    const filter = values.subarray(filterIndex * tapCount, (filterIndex + 1) * tapCount);
    const peak = filter.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0);
    return peak / MAX_WEIGHT_LEVEL;
  });
  for (let index = 0; index < values.length; index += 1) {
    levels[index] = Math.round(values[index] / scales[Math.floor(index / tapCount)]);
  }
  return { levels, scales };
}

/** The runtime fuses an operator between two such roundings into one integer operator. */
export function addRounding(
  graph: GraphBuilder,
  value: ValueName,
  { scale, zeroPoint }: Quantisation,
): ValueName {
  const constants = [graph.addScalar(scale), graph.addLevels(Uint8Array.of(zeroPoint), [])];
  const levels = graph.addNode('QuantizeLinear', [value, ...constants]);
  return graph.addNode('DequantizeLinear', [levels, ...constants]);
}

/** Returns the kernel and bias inputs of a convolution whose input has the scale `inputScale`. */
export function addQuantisedWeights(
  graph: GraphBuilder,
  kernel: FloatTensor,
  bias: FloatTensor,
  inputScale: number,
): ValueName[] {
  const { levels, scales } = quantiseKernel(kernel);
  const biasScales = scales.map((scale) => scale * inputScale);
  const biasLevels = Int32Array.from(bias.values, (value, index) =>
    Math.round(value / biasScales[index]),
  );
  const zeroPoints = graph.addLevels(new Int8Array(scales.length), bias.shape);
  return [
    [graph.addLevels(levels, kernel.shape), graph.addFloats(scales, bias.shape), zeroPoints],
    [graph.addLevels(biasLevels, bias.shape), graph.addFloats(biasScales, bias.shape)],
  ].map((inputs) => graph.addNode('DequantizeLinear', inputs, { axis: 0 }));
}
