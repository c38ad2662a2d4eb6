import type { ModelManifest } from '../../mobile/src/analysis/modelManifest';
import { OTHER_SOUNDS } from '../../mobile/src/analysis/otherSounds';
import { WINDOW_SEC } from '../../mobile/src/analysis/windows';
import { SAMPLE_RATE_HZ } from '../../mobile/src/constants/limits';
import type { Weights } from '../weights/weightFiles';
import { addBackbone } from './backbone';
import { addFrontEnd } from './frontEnd';
import { createGraphBuilder } from './graphBuilder';
import { type LabelGroups, readOutputLabels } from './outputLabels';
import { addOutputLayer } from './outputLayer';
import { addSignalLevels } from './signalLevels';
import { parseTfliteModel } from './tfliteModel';

const MODEL_DESCRIPTION = {
  version: 'BirdNET V2.4 (Yardsong 1)',
  license: 'CC BY-NC-SA 4.0',
  credit:
    'K. Lisa Yang Center for Conservation Bioacoustics, Cornell Lab of Ornithology, ' +
    'and Chemnitz University of Technology',
  // docs/classifier.md gives the precision measured at each level.
  confidenceThresholds: { likely: 0.4, veryLikely: 0.7 },
};

export type ConvertedModel = { graph: Uint8Array; manifest: ModelManifest };

/**
 * Converts BirdNET to an ONNX graph that analyses one window. With BirdNET's own `sampleRateHz` of
 * 48,000 the graph computes the same function as the original.
 */
export function convertModel(
  weights: Weights,
  sampleRateHz: number = SAMPLE_RATE_HZ,
): ConvertedModel {
  const network = parseTfliteModel(weights.network);
  const { speciesIds, speciesGroups, otherSoundGroups } = readOutputLabels(weights.labels);
  const graph = createGraphBuilder('classifier');

  const samples = graph.addInput('samples', [1, WINDOW_SEC * sampleRateHz]);
  const { rmsLevel, clippedFraction, signalMask } = addSignalLevels(graph, samples);
  const spectrograms = addFrontEnd(graph, network, samples, sampleRateHz);
  const embedding = addBackbone(graph, network, spectrograms);

  function addProbabilityOutput(name: string, groups: LabelGroups): void {
    const logits = addOutputLayer(graph, network, embedding, groups);
    const probabilities = graph.addNode('Mul', [graph.addNode('Sigmoid', [logits]), signalMask]);
    graph.addOutput(name, probabilities, [1, groups.length]);
  }

  addProbabilityOutput('species', speciesGroups);
  addProbabilityOutput('otherSounds', otherSoundGroups);
  graph.addOutput('rmsLevel', rmsLevel, [1, 1]);
  graph.addOutput('clippedFraction', clippedFraction, [1, 1]);

  return {
    graph: graph.serialiseGraph(),
    manifest: {
      ...MODEL_DESCRIPTION,
      sampleRateHz,
      windowSec: WINDOW_SEC,
      otherSounds: OTHER_SOUNDS,
      speciesIds,
    },
  };
}
