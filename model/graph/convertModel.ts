import type { ModelManifest } from '../../mobile/src/analysis/modelManifest';
import { WINDOW_SEC } from '../../mobile/src/analysis/windows';
import { SAMPLE_RATE_HZ } from '../../mobile/src/constants/limits';
import { OTHER_SOUNDS } from '../../mobile/src/types/recording';
import type { Weights } from '../weights/weightFiles';
import { type AddedParameters, readAddedParameters } from './addedParameters';
import { addBackbone } from './backbone';
import { addCalibration } from './calibration';
import { addDenoiser } from './denoiser';
import { addFrontEnd, addNormalisation } from './frontEnd';
import { createGraphBuilder, type ValueName } from './graphBuilder';
import { readOutputLabels } from './outputLabels';
import { addOutputLayer } from './outputLayer';
import { addSignalLevels } from './signalLevels';
import { parseTfliteModel } from './tfliteModel';

const ATTRIBUTION = {
  license: 'CC BY-NC-SA 4.0',
  credit:
    'K. Lisa Yang Center for Conservation Bioacoustics, Cornell Lab of Ornithology, ' +
    'and Chemnitz University of Technology',
};

export type ConvertedModel = { graph: Uint8Array; manifest: ModelManifest };

function createManifest(parameters: AddedParameters, speciesIds: string[]): ModelManifest {
  const [revision] = parameters.readTensor('revision').values;
  const [likely, veryLikely] = parameters.readTensor('calibration.confidence_percents').values;
  return {
    version: `BirdNET V2.4 (Yardsong ${revision})`,
    ...ATTRIBUTION,
    confidenceThresholds: { likely: likely / 100, veryLikely: veryLikely / 100 },
    sampleRateHz: SAMPLE_RATE_HZ,
    windowSec: WINDOW_SEC,
    otherSounds: [...OTHER_SOUNDS],
    speciesIds,
  };
}

/** Combines BirdNET and the added `parameters` into an ONNX graph that analyses one window. */
export function convertModel(
  weights: Weights,
  parameters: AddedParameters = readAddedParameters(),
): ConvertedModel {
  const network = parseTfliteModel(weights.network);
  const { speciesIds, speciesGroups, findSoundGroup } = readOutputLabels(weights.labels);
  const graph = createGraphBuilder('classifier');

  const samples = graph.addInput('samples', [1, WINDOW_SEC * SAMPLE_RATE_HZ]);
  const { rmsLevel, clippedFraction, signalMask } = addSignalLevels(graph, samples);
  const signal = addNormalisation(graph, samples);
  const noisySpectrograms = addFrontEnd(graph, network, signal, SAMPLE_RATE_HZ);
  const { spectrograms, speechLogit } = addDenoiser(graph, parameters, signal, noisySpectrograms);
  const embedding = addBackbone(graph, network, spectrograms, parameters);

  const speciesLogits = addOutputLayer(graph, network, embedding, speciesGroups);
  const otherSoundLogits = OTHER_SOUNDS.map((sound) =>
    sound === 'speech'
      ? speechLogit
      : addOutputLayer(graph, network, embedding, [findSoundGroup(sound)]),
  );

  function addProbabilityOutput(name: string, logits: ValueName, length: number): void {
    const probabilities = graph.addNode('Mul', [graph.addNode('Sigmoid', [logits]), signalMask]);
    graph.addOutput(name, probabilities, [1, length]);
  }

  addProbabilityOutput(
    'species',
    addCalibration(graph, parameters, speciesLogits),
    speciesIds.length,
  );
  addProbabilityOutput(
    'otherSounds',
    graph.addNode('Concat', otherSoundLogits, { axis: 1 }),
    OTHER_SOUNDS.length,
  );
  graph.addOutput('rmsLevel', rmsLevel, [1, 1]);
  graph.addOutput('clippedFraction', clippedFraction, [1, 1]);
  return { graph: graph.serialiseGraph(), manifest: createManifest(parameters, speciesIds) };
}
