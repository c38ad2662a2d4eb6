import { decodeWav } from '../../test/fakeAudio';
import { createFakeServices } from '../../test/fakeServices';
import { writeWavFile } from './writeWavFile';

describe('writeWavFile', () => {
  it.each([
    ['keeps an ordinary level', [0.25, -0.5], [0.25, -0.5]],
    ['attenuates audio above full scale instead of clipping it', [2, -4], [0.5, -1]],
    ['amplifies audio that 16 bits would lose', [0.00001, -0.00002], [0.005, -0.01]],
    ['keeps silence', [0, 0], [0, 0]],
  ])('%s', async (_, samples, expectedSamples) => {
    const services = createFakeServices();
    const audio = { samples: Float32Array.from(samples), sampleRateHz: 22_050 };

    const fileUri = await writeWavFile(services, audio);

    expect([...decodeWav(services.disk.files.get(fileUri)).samples]).toEqual(
      expectedSamples.map((sample) => expect.closeTo(sample, 4)),
    );
  });
});
