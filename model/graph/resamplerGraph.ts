import { createGraphBuilder } from './graphBuilder';

/** Builds a polyphase filter. Its coefficients are an input, so one graph serves every rate. */
export function buildResamplerGraph(): Uint8Array {
  const graph = createGraphBuilder('resampler');
  const frames = graph.addInput('frames', [1, 'inputFrameCount', 'inputFrameLength']);
  const weights = graph.addInput('weights', [
    'outputFrameLength',
    'inputFrameLength',
    'kernelFrameCount',
  ]);
  const inputPhases = graph.addNode('Transpose', [frames], { perm: [0, 2, 1] });
  const outputPhases = graph.addNode('Conv', [inputPhases, weights]);
  const outputFrames = graph.addNode('Transpose', [outputPhases], { perm: [0, 2, 1] });
  graph.addOutput('resampledFrames', outputFrames, [1, 'outputFrameCount', 'outputFrameLength']);
  return graph.serialiseGraph();
}
