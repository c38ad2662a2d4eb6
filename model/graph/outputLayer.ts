import { DENSE_OPERATOR_INDEX } from './backbone';
import type { GraphBuilder, ValueName } from './graphBuilder';
import type { LabelGroups } from './outputLabels';
import type { TfliteModel } from './tfliteModel';

/** Adds the rows of BirdNET's dense layer that `groups` name. Returns each group's highest logit. */
export function addOutputLayer(
  graph: GraphBuilder,
  network: TfliteModel,
  embedding: ValueName,
  groups: LabelGroups,
): ValueName {
  const [, weightIndex, biasIndex] = network.operators[DENSE_OPERATOR_INDEX].inputIndices;
  const allWeights = network.readFloatTensor(weightIndex);
  const allBiases = network.readFloatTensor(biasIndex);
  const rowLength = allWeights.shape[1];
  const labelIndices = groups.flat();
  const weights = labelIndices.flatMap((index) => [
    ...allWeights.values.subarray(index * rowLength, (index + 1) * rowLength),
  ]);
  const biases = labelIndices.map((index) => allBiases.values[index]);
  const parameters = [
    graph.addHalfFloats(weights, [labelIndices.length, rowLength]),
    graph.addFloats(biases, [labelIndices.length]),
  ];
  const logits = graph.addNode('Gemm', [embedding, ...parameters], { transB: 1 });

  // Gather needs a rectangle, so smaller groups repeat their labels, which keeps their maximum.
  const columnCount = Math.max(...groups.map((group) => group.length));
  const rowIndices = groups.flatMap((group) =>
    Array.from({ length: columnCount }, (_, column) =>
      labelIndices.indexOf(group[column % group.length]),
    ),
  );
  const indices = graph.addIntegers(rowIndices, [groups.length, columnCount]);
  const groupedLogits = graph.addNode('Gather', [logits, indices], { axis: 1 });
  return graph.addNode('ReduceMax', [groupedLogits], { axes: [2], keepdims: 0 });
}
