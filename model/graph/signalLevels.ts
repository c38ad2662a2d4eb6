import type { GraphBuilder, ValueName } from './graphBuilder';

/** Below full scale, because a lossy codec scatters clipped samples around it. */
const CLIPPING_LEVEL = 0.98;

/** Each value has the shape [1, 1]. */
export type SignalLevels = {
  rmsLevel: ValueName;
  clippedFraction: ValueName;
  /** 0 for digital silence, in which all samples are equal, and otherwise 1. */
  signalMask: ValueName;
};

export function addSignalLevels(graph: GraphBuilder, samples: ValueName): SignalLevels {
  const { addNode, addCastToFloat, addScalar } = graph;
  const timeAxis = { axes: [1] };
  const meanSquare = addNode('ReduceMean', [addNode('Mul', [samples, samples])], timeAxis);
  const isClipped = addNode('Greater', [addNode('Abs', [samples]), addScalar(CLIPPING_LEVEL)]);
  const maximum = addNode('ReduceMax', [samples], timeAxis);
  const minimum = addNode('ReduceMin', [samples], timeAxis);
  return {
    rmsLevel: addNode('Sqrt', [meanSquare]),
    clippedFraction: addNode('ReduceMean', [addCastToFloat(isClipped)], timeAxis),
    signalMask: addCastToFloat(addNode('Greater', [maximum, minimum])),
  };
}
