import { createOnnxClassifier } from './onnxClassifier';

const SAMPLE_RATE_HZ = 10;
const MANIFEST = {
  version: 'Test model',
  sampleRateHz: SAMPLE_RATE_HZ,
  windowSec: 3,
  speciesIds: ['amerob'],
  otherSounds: ['dog', 'frog'],
  confidenceThresholds: { likely: 0.4, veryLikely: 0.7 },
};
/** Each sample holds its own index. */
const RAMP = {
  samples: Float32Array.from({ length: 60 }, (_, index) => index),
  sampleRateHz: SAMPLE_RATE_HZ,
};

/** Ignores `byteOffset`, as onnxruntime-react-native does. */
function Tensor(_type, data) {
  this.data = new Float32Array(data.buffer, 0, data.length);
}

/** The session reports a window's first sample as its species probability and its level. */
function createHarness() {
  const runCounts = { active: 0, maximum: 0 };
  async function runSession({ samples }) {
    runCounts.active += 1;
    runCounts.maximum = Math.max(runCounts.maximum, runCounts.active);
    await new Promise((resolve) => setTimeout(resolve));
    runCounts.active -= 1;
    const firstSample = { data: samples.data.slice(0, 1) };
    return {
      species: firstSample,
      rmsLevel: firstSample,
      otherSounds: { data: [0.75, 0.25] },
      clippedFraction: { data: [0] },
    };
  }
  const createSession = jest.fn(async () => ({ run: runSession }));
  const decodeAudioFile = jest.fn(async () => RAMP);
  const classifier = createOnnxClassifier({
    runtime: { InferenceSession: { create: createSession }, Tensor },
    getModelLocation: async () => '/classifier.onnx',
    manifest: MANIFEST,
    audioDecoder: { decodeAudioFile },
    resampler: { resampleAudio: async (audio) => audio },
  });
  return { classifier, createSession, decodeAudioFile, runCounts };
}

describe('createOnnxClassifier', () => {
  it('gives each window its own samples on a runtime that ignores byteOffset', async () => {
    const { windows } = await createHarness().classifier.analyse('file:///a.m4a');
    expect(windows.map(({ species }) => species[0])).toEqual([0, 15, 30]);
  });

  it('names the other sounds in the order of the manifest', async () => {
    const { windows } = await createHarness().classifier.analyseAudio(RAMP);
    expect(windows[0].otherSounds).toMatchObject({ dog: 0.75, frog: 0.25, speech: 0 });
  });

  it('loads the model once for concurrent calls', async () => {
    const { classifier, createSession } = createHarness();
    await Promise.all([classifier.loadModel(), classifier.analyseAudio(RAMP)]);
    expect(createSession).toHaveBeenCalledTimes(1);
  });

  it('never overlaps the runs of concurrent calls', async () => {
    const { classifier, runCounts } = createHarness();
    await Promise.all([classifier.analyseAudio(RAMP), classifier.analyseAudio(RAMP)]);
    expect(runCounts.maximum).toBe(1);
  });

  it('loads the model again after a failed load', async () => {
    const { classifier, createSession } = createHarness();
    createSession.mockRejectedValueOnce(new Error('Out of memory'));
    await expect(classifier.loadModel()).rejects.toThrow('Out of memory');
    await expect(classifier.loadModel()).resolves.toBeUndefined();
  });

  it('rejects when the file is corrupt', async () => {
    const { classifier, decodeAudioFile } = createHarness();
    decodeAudioFile.mockRejectedValueOnce(new Error('Unknown audio format'));
    await expect(classifier.analyse('file:///a.m4a')).rejects.toThrow('Unknown audio format');
  });
});
