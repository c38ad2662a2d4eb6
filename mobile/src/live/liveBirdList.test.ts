import { decodeWav } from '../../test/fakeAudio';
import { flushPromises } from '../../test/flushPromises';
import { launchRuntime } from '../../test/launchRuntime';
import { createLiveSession } from './liveSession';
import { streamAudio } from './test/streamAudio';

const MIAMI = { lat: 25.8, lon: -80.2 };

let runtime;
let session;
let birdList;

beforeEach(async () => {
  runtime = await launchRuntime();
  runtime.locationProvider.position = MIAMI;
  session = createLiveSession(runtime);
  birdList = session.birdList;
  await session.startListening();
});

async function restartWithLocation() {
  await session.pauseListening();
  await runtime.locationRanking.enableLocation();
  await session.startListening();
}

async function saveCardinal() {
  await birdList.saveClip('norcar');
  await flushPromises();
  return runtime.recordingRepository.getState().recordings[0];
}

function failNextCall(functionName) {
  jest.spyOn(runtime.fileStorage, functionName).mockRejectedValueOnce(new Error('Disk full'));
}

describe('the list', () => {
  it('highlights only the species of the newest window, without reordering', async () => {
    await streamAudio(runtime, 3, { norcar: 0.9 });
    await streamAudio(runtime, 12, { amerob: 0.9 });
    await streamAudio(runtime, 1.5, { norcar: 0.3 });

    expect(birdList.getState()).toMatchObject([
      { speciesId: 'amerob', isSinging: false },
      { speciesId: 'norcar', isSinging: true },
    ]);
  });

  it('stays empty after 30 minutes of weak evidence', async () => {
    await streamAudio(runtime, 1800, { norcar: 0.19 });

    expect(birdList.getState()).toEqual([]);
  });

  it('applies the season rule when location is on', async () => {
    await restartWithLocation();

    await streamAudio(runtime, 6, { snobun: 0.9 });

    expect(birdList.getState()).toMatchObject([{ isUnusual: true, confidence: 'possible' }]);
  });
});

describe('the best clip', () => {
  it('is one file for each species', async () => {
    await streamAudio(runtime, 9, { norcar: 0.5, amerob: 0.9 });
    await streamAudio(runtime, 9, { norcar: 0.9 });

    expect(runtime.disk.files.size).toBe(2);
  });

  it('is replaced by a stronger one', async () => {
    await streamAudio(runtime, 9, { norcar: 0.5 });
    const [firstUri] = runtime.disk.files.keys();

    await streamAudio(runtime, 9, { norcar: 0.9 });

    expect(runtime.disk.files.has(firstUri)).toBe(false);
    expect(birdList.getState()[0].confidence).toBe('veryLikely');
  });

  it('is not replaced by a weaker one', async () => {
    await streamAudio(runtime, 9, { norcar: 0.9 });
    const expectedUris = [...runtime.disk.files.keys()];

    await streamAudio(runtime, 30, { norcar: 0.5 });

    expect([...runtime.disk.files.keys()]).toEqual(expectedUris);
  });

  it('is reported when it cannot be written', async () => {
    failNextCall('openWriter');

    await streamAudio(runtime, 3, { norcar: 0.9 });

    expect(birdList.getState()[0].clipStatus).toBe('writeFailed');
  });

  it('is written with the next window after a failed write', async () => {
    failNextCall('openWriter');

    await streamAudio(runtime, 4.5, { norcar: 0.9 });

    expect(birdList.getState()[0].clipStatus).toBe('unsaved');
  });

  it('survives a failed write of its replacement', async () => {
    await streamAudio(runtime, 3, { norcar: 0.9 });
    failNextCall('openWriter');

    await streamAudio(runtime, 1.5, { norcar: 0.9 });

    expect((await saveCardinal()).durationSec).toBe(3);
  });

  it('is deleted when the session closes, unless it was saved', async () => {
    await streamAudio(runtime, 3, { norcar: 0.9, amerob: 0.9 });
    const expectedUri = runtime.recordingRepository.getAudioUri(await saveCardinal());

    await session.closeSession();

    expect([...runtime.disk.files.keys()]).toEqual([expectedUri]);
  });
});

describe('saveClip', () => {
  it('adds an analysed phone recording', async () => {
    await streamAudio(runtime, 20);
    await streamAudio(runtime, 3, { norcar: 0.9 });

    expect(await saveCardinal()).toMatchObject({
      source: 'phone',
      status: 'analysed',
      durationSec: 9,
    });
  });

  it('stores a WAV file at 22.05 kHz', async () => {
    await streamAudio(runtime, 3, { norcar: 0.9 });

    const fileUri = runtime.recordingRepository.getAudioUri(await saveCardinal());

    const { samples, sampleRateHz } = decodeWav(runtime.disk.files.get(fileUri));
    expect([samples.length, sampleRateHz]).toEqual([3 * 22_050, 22_050]);
  });

  it('stores the position when location is on', async () => {
    await restartWithLocation();
    await streamAudio(runtime, 3, { norcar: 0.9 });

    expect(await saveCardinal()).toMatchObject(MIAMI);
  });

  it('stores no position when location is off', async () => {
    await streamAudio(runtime, 3, { norcar: 0.9 });

    expect(await saveCardinal()).not.toHaveProperty('lat');
  });

  it('adds one recording for a double tap', async () => {
    await streamAudio(runtime, 3, { norcar: 0.9 });

    await Promise.all([saveCardinal(), saveCardinal()]);

    expect(runtime.recordingRepository.getState().recordings).toHaveLength(1);
  });

  it('keeps no further clip of a saved species', async () => {
    await streamAudio(runtime, 3, { norcar: 0.9 });
    await saveCardinal();

    await streamAudio(runtime, 9, { norcar: 0.99 });

    expect(runtime.disk.files.size).toBe(1);
  });

  it('succeeds on a retry after a failure', async () => {
    await streamAudio(runtime, 3, { norcar: 0.9 });
    failNextCall('moveFile');

    const results = [await birdList.saveClip('norcar'), await birdList.saveClip('norcar')];

    expect(results).toEqual([false, true]);
  });
});
