import { zipSync } from 'fflate';
import { once } from 'node:events';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { ensureModel } from './ensureModel';
import { createTemporaryDirectory } from './test/createTemporaryDirectory';
import { loadTestWeights } from './test/loadTestWeights';
import { getWeightsSource } from './weights/loadWeights';
import { WEIGHT_PATHS, writeWeights } from './weights/weightFiles';

let weights;
let archive;

function createArchive({ network, labels }) {
  return zipSync({ [WEIGHT_PATHS.network]: network, [WEIGHT_PATHS.labels]: labels }, { level: 0 });
}

function sendArchive(response) {
  response.end(archive);
}

function sendArchiveStart(response, onSent?) {
  response.writeHead(200, { 'Content-Length': archive.length });
  response.write(archive.subarray(0, 1000), onSent);
}

/** Serves the release from a local server, and builds into a temporary directory. */
async function createHarness(sendResponse, timeoutMs = 60_000) {
  const handleRequest = vi.fn((_request, response) => sendResponse(response));
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const directory = createTemporaryDirectory();
  const source = {
    url: `http://127.0.0.1:${server.address().port}/release.zip`,
    downloadDirectory: path.join(directory, 'download'),
    timeoutMs,
  };
  const buildModel = (overrides = {}) =>
    ensureModel({ ...source, ...overrides }, path.join(directory, 'output'));
  return { buildModel, directory, handleRequest };
}

beforeAll(async () => {
  weights = await loadTestWeights();
  archive = createArchive(weights);
});

beforeEach(() => {
  const progressLog = vi.spyOn(console, 'error').mockImplementation(() => {});
  return () => progressLog.mockRestore();
});

describe('a complete download', () => {
  it('builds a model of the 539 catalog species', async () => {
    const { buildModel } = await createHarness(sendArchive);
    expect((await buildModel()).manifest.speciesIds).toHaveLength(539);
  });

  it('is not repeated for a rebuild', async () => {
    const { buildModel, handleRequest } = await createHarness(sendArchive);
    await rm((await buildModel()).directory, { recursive: true });
    await buildModel();
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('leaves only complete files after concurrent builds', async () => {
    const { buildModel } = await createHarness(sendArchive);
    const [model] = await Promise.all([buildModel(), buildModel()]);
    expect(await readdir(model.directory)).toEqual([
      'build.sha256',
      'classifier.onnx',
      'manifest.json',
      'resampler.onnx',
    ]);
  });
});

describe.each([
  {
    failure: 'a 404',
    sendResponse: (response) => response.writeHead(404).end(),
    expectedName: 'WeightsUnavailableError',
    expectedMessage: /HTTP 404.*BIRDNET_MODEL_DIRECTORY/,
  },
  {
    failure: 'no response',
    sendResponse: () => {},
    timeoutMs: 200,
    expectedName: 'WeightsUnavailableError',
    expectedMessage: /no data for 0.2 s.*BIRDNET_MODEL_DIRECTORY/,
  },
  {
    failure: 'a stall',
    sendResponse: sendArchiveStart,
    timeoutMs: 200,
    expectedName: 'WeightsUnavailableError',
    expectedMessage: /no data for 0.2 s.*BIRDNET_MODEL_DIRECTORY/,
  },
  {
    failure: 'a cut connection',
    sendResponse: (response) => sendArchiveStart(response, () => response.destroy()),
    expectedName: 'WeightsUnavailableError',
    expectedMessage: /connection failed.*BIRDNET_MODEL_DIRECTORY/,
  },
  {
    failure: 'a wrong checksum',
    sendResponse: (response) =>
      response.end(createArchive({ ...weights, network: new Uint8Array(8) })),
    expectedName: 'Error',
    expectedMessage: /Wrong checksum for audio-model.tflite/,
  },
  {
    failure: 'a web page in place of the archive',
    sendResponse: (response) => response.end('<html>Sign in to the network</html>'),
    expectedName: 'Error',
    expectedMessage: /not a valid ZIP archive/,
  },
])('$failure', ({ sendResponse, timeoutMs, expectedName, expectedMessage }) => {
  it(`rejects with ${expectedName} and names the cause`, async () => {
    const { buildModel } = await createHarness(sendResponse, timeoutMs);
    await expect(buildModel()).rejects.toMatchObject({
      name: expectedName,
      message: expect.stringMatching(expectedMessage),
    });
  });

  it('leaves no file', async () => {
    const { buildModel, directory } = await createHarness(sendResponse, timeoutMs);
    await expect(buildModel()).rejects.toThrow();
    expect(await readdir(directory)).toEqual([]);
  });
});

describe('an existing build', () => {
  it('is not written again when it is current', async () => {
    const { buildModel } = await createHarness(sendArchive);
    const { classifierPath } = await buildModel();
    const { mtimeMs } = await stat(classifierPath);
    await buildModel();
    expect((await stat(classifierPath)).mtimeMs).toBe(mtimeMs);
  });

  it('is replaced when it was built from other inputs', async () => {
    const { buildModel } = await createHarness(sendArchive);
    const { buildHashPath, manifestPath, manifest } = await buildModel();
    await writeFile(buildHashPath, 'hash of an earlier converter');
    await writeFile(manifestPath, JSON.stringify({ ...manifest, version: 'Earlier version' }));
    expect((await buildModel()).manifest.version).toBe(manifest.version);
  });

  it('does not hide a mistyped directory', async () => {
    const { buildModel, directory } = await createHarness(sendArchive);
    await buildModel();
    await expect(buildModel({ directory: path.join(directory, 'mistyped') })).rejects.toThrow(
      /BIRDNET_MODEL_DIRECTORY must be.*mistyped/,
    );
  });
});

describe('a chosen directory', () => {
  it('replaces the download', async () => {
    const { buildModel, directory, handleRequest } = await createHarness(sendArchive);
    await writeWeights(directory, weights);
    await buildModel({ directory });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('stops the build when a checksum is wrong', async () => {
    const { buildModel, directory } = await createHarness(sendArchive);
    await writeWeights(directory, { ...weights, labels: Buffer.from('Edited') });
    await expect(buildModel({ directory })).rejects.toThrow('Wrong checksum for labels/en_us.txt');
  });
});

describe('getWeightsSource', () => {
  it('reads the directory and the URL from the environment', () => {
    const env = {
      BIRDNET_MODEL_DIRECTORY: '/weights',
      BIRDNET_MODEL_URL: 'http://127.0.0.1/a.zip',
    };
    expect(getWeightsSource(env)).toMatchObject({
      directory: '/weights',
      url: env.BIRDNET_MODEL_URL,
    });
  });

  it('has no default directory in a release build', () => {
    expect(getWeightsSource({ APP_VARIANT: 'production' }).directory).toBeUndefined();
  });

  it('rejects a malformed URL', () => {
    expect(() => getWeightsSource({ BIRDNET_MODEL_URL: 'release.zip' })).toThrow(
      'BIRDNET_MODEL_URL',
    );
  });
});
