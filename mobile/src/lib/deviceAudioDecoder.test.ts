import { addFile, resetFileSystem } from '../../test/mocks/expoFileSystem';
import { MOCK_SAMPLE_RATE_HZ } from '../../test/mocks/yardsongAudio';
import { createDeviceAudioDecoder } from './deviceAudioDecoder';

jest.mock('../../modules/yardsong-audio', () => require('../../test/mocks/yardsongAudio'));

const FILE_URI = 'file:///container/documents/song.m4a';
const { decodeAudioFile, readAudioInfo } = createDeviceAudioDecoder();

beforeEach(() => {
  resetFileSystem();
  addFile(FILE_URI, [0, 1, 2, 3, 4, 5]);
});

it('decodes the whole file without a time range', async () => {
  expect(await decodeAudioFile(FILE_URI)).toEqual({
    samples: Float32Array.of(0, 1, 2, 3, 4, 5),
    sampleRateHz: MOCK_SAMPLE_RATE_HZ,
  });
});

it('decodes only the time range', async () => {
  const { samples } = await decodeAudioFile(FILE_URI, { startSec: 1, endSec: 2 });

  expect(samples).toEqual(Float32Array.of(2, 3));
});

it('returns no samples for a range after the end of the file', async () => {
  const { samples } = await decodeAudioFile(FILE_URI, { startSec: 4, endSec: 5 });

  expect(samples).toHaveLength(0);
});

it.each([
  [NaN, 1],
  [-1, 1],
  [2, 1],
])('rejects the range from %d to %d', async (startSec, endSec) => {
  await expect(decodeAudioFile(FILE_URI, { startSec, endSec })).rejects.toThrow(RangeError);
});

it.each(Object.entries({ decodeAudioFile, readAudioInfo }))(
  '%s rejects a file without samples',
  async (_name, readFile) => {
    addFile(FILE_URI, []);

    await expect(readFile(FILE_URI)).rejects.toThrow('audio samples');
  },
);
