import { InferenceSession, Tensor } from 'onnxruntime-node';
import { beforeAll, describe, expect, it } from 'vitest';

import { loadTestWeights } from '../test/loadTestWeights';
import { createParityInputs } from '../test/parityInputs';
import expectedOutputs from '../test/parityOutputs.json';
import { addBackbone } from './backbone';
import { convertModel } from './convertModel';
import { addFrontEnd, addNormalisation, BIRDNET_SAMPLE_RATE_HZ } from './frontEnd';
import { createGraphBuilder } from './graphBuilder';
import { readOutputLabels } from './outputLabels';
import { addOutputLayer } from './outputLayer';
import { parseTfliteModel } from './tfliteModel';

let weights;

beforeAll(async () => {
  weights = await loadTestWeights();
});

function buildOriginalGraph(speciesGroups) {
  const network = parseTfliteModel(weights.network);
  const graph = createGraphBuilder('original');
  const signal = addNormalisation(
    graph,
    graph.addInput('samples', [1, 3 * BIRDNET_SAMPLE_RATE_HZ]),
  );
  const spectrograms = addFrontEnd(graph, network, signal, BIRDNET_SAMPLE_RATE_HZ);
  const logits = addOutputLayer(
    graph,
    network,
    addBackbone(graph, network, spectrograms),
    speciesGroups,
  );
  graph.addOutput('species', graph.addNode('Sigmoid', [logits]), [1, speciesGroups.length]);
  return graph.serialiseGraph();
}

describe('the graph without added parameters', () => {
  it('reproduces every probability of the TFLite original within 0.005 at 48 kHz', async () => {
    const { speciesIds, speciesGroups } = readOutputLabels(weights.labels);
    const session = await InferenceSession.create(buildOriginalGraph(speciesGroups));

    for (const [name, { samples }] of Object.entries(await createParityInputs())) {
      const { species } = await session.run({ samples: new Tensor(samples, [1, samples.length]) });
      const errors = speciesIds.map((speciesId, index) =>
        Math.abs(species.data[index] - (expectedOutputs[name][speciesId] ?? 0)),
      );
      expect.soft(Math.max(...errors), name).toBeLessThan(0.005);
    }
  });
});

describe('convertModel', () => {
  it('fits the graph in 16 MB', () => {
    expect(convertModel(weights).graph.length).toBeLessThanOrEqual(16_000_000);
  });

  it('names a catalog label that BirdNET lacks', () => {
    const labels = Buffer.from(weights.labels).toString().replace('American Robin', 'Renamed');
    expect(() => convertModel({ ...weights, labels: Buffer.from(labels) })).toThrow(
      'Turdus migratorius_American Robin',
    );
  });
});
