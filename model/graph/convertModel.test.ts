import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { createNodeClassifier } from '../../scripts/lib/nodeClassifier';
import { createTemporaryDirectory } from '../test/createTemporaryDirectory';
import { loadTestWeights } from '../test/loadTestWeights';
import { createParityInputs } from '../test/parityInputs';
import expectedOutputs from '../test/parityOutputs.json';
import { convertModel } from './convertModel';
import { BIRDNET_SAMPLE_RATE_HZ } from './frontEnd';

let weights;

beforeAll(async () => {
  weights = await loadTestWeights();
});

describe('convertModel', () => {
  it('reproduces every probability of the TFLite original within 0.005 at 48 kHz', async () => {
    const { graph, manifest } = convertModel(weights, BIRDNET_SAMPLE_RATE_HZ);
    const classifierPath = path.join(createTemporaryDirectory(), 'classifier.onnx');
    await writeFile(classifierPath, graph);
    const classifier = createNodeClassifier({ classifierPath, manifest });

    for (const [name, audio] of Object.entries(await createParityInputs())) {
      const { speciesIds, windows } = await classifier.analyseAudio(audio);
      const errors = speciesIds.map((speciesId, index) =>
        Math.abs(windows[0].species[index] - (expectedOutputs[name][speciesId] ?? 0)),
      );
      expect.soft(Math.max(...errors), name).toBeLessThan(0.005);
    }
  });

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
