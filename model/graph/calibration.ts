import type { AddedParameters } from './addedParameters';
import type { GraphBuilder, ValueName } from './graphBuilder';

/**
 * Maps species logits [1, count] to calibrated logits, as model/training/calibration.py defines.
 * The biases include the national prior. The contrast, softplus(-logsumexp(logits)), raises a
 * window in which noise has lowered every logit. It is near zero beside a clear bird, so that bird
 * does not suppress a second one.
 */
export function addCalibration(
  graph: GraphBuilder,
  parameters: AddedParameters,
  logits: ValueName,
): ValueName {
  const { addNode } = graph;
  const [scale, contrastScale, biases] = ['scale', 'contrast_scale', 'biases'].map((name) => {
    const { values, shape } = parameters.readTensor(`calibration.${name}`);
    return graph.addFloats(values, shape);
  });
  const total = addNode('ReduceLogSumExp', [logits], { axes: [1] });
  const contrast = addNode('Softplus', [addNode('Neg', [total])]);
  const offsets = addNode('Add', [addNode('Mul', [contrast, contrastScale]), biases]);
  return addNode('Add', [addNode('Mul', [logits, scale]), offsets]);
}
