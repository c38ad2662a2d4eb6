import { decodeWav } from '../../test/fakeAudio';
import { launchRuntime } from '../../test/launchRuntime';
import { createImportSession } from './importSession';
import { buildWavBytes, setPickedFile } from './test/pickedFiles';

let runtime;
let session;

beforeEach(async () => {
  runtime = await launchRuntime();
  session = createImportSession(runtime);
});

function chooseFile(bytes = buildWavBytes(4), name?) {
  setPickedFile(runtime, bytes, name);
  return session.chooseFile();
}

async function importChosenFile() {
  return runtime.recordingRepository.getRecording(await session.startImport());
}

function mockAudioInfo(overrides) {
  const audioInfo = { durationSec: 4, sampleRateHz: 8000, channelCount: 1, ...overrides };
  jest.spyOn(runtime.audioDecoder, 'readAudioInfo').mockResolvedValue(audioInfo);
}

function expectCleanFailure(failure) {
  expect(session.getState()).toEqual({ phase: 'failed', failure });
  expect([...runtime.disk.files.keys()]).toEqual([]);
  expect(runtime.recordingRepository.getState().recordings).toEqual([]);
}

function runAfterFirstProgress(action) {
  session.subscribe(() => session.getState().fraction > 0 && action());
}

describe('chooseFile', () => {
  it.each([
    ['empty', new Uint8Array()],
    ['unsupportedFormat', Buffer.from('OggS')],
    ['damaged', buildWavBytes(4).subarray(0, 100)],
    ['tooShort', buildWavBytes(2.9)],
    ['unsupportedSampleRate', buildWavBytes(4, 7000)],
    ['unsupportedSampleRate', buildWavBytes(0.1, 192_000)],
  ])('fails with %s for the content of a file', async (failure, bytes) => {
    await chooseFile(bytes);

    expectCleanFailure(failure);
  });

  it.each([
    ['tooLong', { durationSec: 601 }],
    ['tooManyChannels', { channelCount: 6 }],
  ])('fails with %s without decoding', async (failure, audioInfo) => {
    const decodeAudioFile = jest.spyOn(runtime.audioDecoder, 'decodeAudioFile');
    mockAudioInfo(audioInfo);

    await chooseFile();

    expectCleanFailure(failure);
    expect(decodeAudioFile).not.toHaveBeenCalled();
  });

  it('accepts ten minutes of 96 kHz stereo with encoder padding', async () => {
    mockAudioInfo({ durationSec: 600.05, sampleRateHz: 96_000, channelCount: 2 });

    await chooseFile();

    expect(session.getState().phase).toBe('ready');
  });

  it('gives the decoder the extension of the content', async () => {
    await chooseFile(buildWavBytes(4), 'Garden.mp3');

    expect(session.getState().file.fileUri).toMatch(/\.wav$/);
  });

  it.each([
    ['unreadable', 10_000_000_000],
    ['diskFull', 0],
  ])('fails with %s when the picker fails with %d free bytes', async (failure, availableBytes) => {
    runtime.disk.availableBytes = availableBytes;
    jest.spyOn(runtime.filePicker, 'pickFile').mockRejectedValue(new Error('Copy failed'));

    await session.chooseFile();

    expectCleanFailure(failure);
  });

  it('keeps the previous file when the picker is cancelled', async () => {
    await chooseFile();
    runtime.device.pickedFile = null;

    await session.chooseFile();

    expect(await importChosenFile()).toBeDefined();
  });

  it('deletes the previous file when another is chosen', async () => {
    await chooseFile();

    await chooseFile();

    expect([...runtime.disk.files.keys()]).toEqual([session.getState().file.fileUri]);
  });
});

describe('startImport', () => {
  it('adds an import with the chosen date', async () => {
    await chooseFile();
    session.setRecordedAt(new Date('2024-05-14T06:30:00Z'));

    expect(await importChosenFile()).toMatchObject({
      source: 'import',
      createdAt: '2024-05-14T06:30:00.000Z',
    });
  });

  it('names the file in the note', async () => {
    await chooseFile();

    expect((await importChosenFile()).note).toBe('From Garden.wav');
  });

  it('stores no date in the future', async () => {
    await chooseFile();
    session.setRecordedAt(new Date(Date.now() + 3_600_000));

    expect(Date.parse((await importChosenFile()).createdAt)).toBeLessThanOrEqual(Date.now());
  });

  it('leaves one file, a WAV at 22.05 kHz', async () => {
    await chooseFile();

    await session.startImport();

    const storedAudio = [...runtime.disk.files.values()].map(decodeWav);
    expect(storedAudio.map(({ samples, sampleRateHz }) => [samples.length, sampleRateHz])).toEqual([
      [4 * 22_050, 22_050],
    ]);
  });

  it('attaches no position when location is on', async () => {
    runtime.locationProvider.position = { lat: 42.4, lon: -76.5 };
    await runtime.locationRanking.enableLocation();
    await chooseFile();

    expect(await importChosenFile()).not.toHaveProperty('lat');
  });

  it('adds one recording for a double tap', async () => {
    await chooseFile();

    await Promise.all([session.startImport(), session.startImport()]);

    expect(runtime.recordingRepository.getState().recordings).toHaveLength(1);
  });

  it('reports progress for a long file', async () => {
    await chooseFile(buildWavBytes(33));
    const fractions = [];
    session.subscribe(() => fractions.push(session.getState().fraction));

    await session.startImport();

    expect(fractions).toEqual([0, 16.5 / 33, 31.5 / 33, 1]);
  });

  it('fails with damaged when decoding fails', async () => {
    await chooseFile();
    jest.spyOn(runtime.audioDecoder, 'decodeAudioFile').mockRejectedValue(new Error('Bad frame'));

    await session.startImport();

    expectCleanFailure('damaged');
  });

  it('fails with diskFull when the disk fills during the write', async () => {
    await chooseFile();
    const { openWriter } = runtime.fileStorage;
    runtime.disk.availableBytes = 0;
    jest.spyOn(runtime.fileStorage, 'openWriter').mockImplementation(async (fileUri) => ({
      ...(await openWriter(fileUri)),
      appendBytes: () => Promise.reject(new Error('Disk full')),
    }));

    await session.startImport();

    expectCleanFailure('diskFull');
  });

  it('fails with unknown when the record cannot be stored', async () => {
    await chooseFile();
    jest.spyOn(runtime.keyValueStorage, 'setItem').mockRejectedValue(new Error('Database locked'));

    await session.startImport();

    expectCleanFailure('unknown');
  });
});

describe('cancelImport', () => {
  it('stops after the current range', async () => {
    await chooseFile(buildWavBytes(70));
    const analyseAudio = jest.spyOn(runtime.classifier, 'analyseAudio');
    runAfterFirstProgress(session.cancelImport);

    await session.startImport();

    expect(analyseAudio).toHaveBeenCalledTimes(2);
  });

  it('keeps the file and the date', async () => {
    await chooseFile(buildWavBytes(70));
    const expectedState = session.getState();
    runAfterFirstProgress(session.cancelImport);

    await session.startImport();

    expect(session.getState()).toEqual(expectedState);
  });
});

describe('closeSession', () => {
  it('deletes a file that was never imported', async () => {
    await chooseFile();

    await session.closeSession();

    expect(runtime.disk.files.size).toBe(0);
  });

  it('leaves no file when an import is running', async () => {
    await chooseFile(buildWavBytes(40));

    await Promise.all([session.startImport(), session.closeSession()]);

    expect(runtime.disk.files.size).toBe(0);
  });
});
