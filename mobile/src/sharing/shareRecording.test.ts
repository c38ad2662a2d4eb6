import { buildMatch, storeRecording } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { launchRuntime } from '../../test/launchRuntime';
import { shareRecording } from './shareRecording';

async function shareStoredRecording(overrides) {
  const services = createFakeServices();
  const recording = storeRecording(services.disk, overrides);
  await shareRecording(await launchRuntime(services), recording);
  return services.device.sharedFiles[0];
}

it('names the confirmed species in the caption', async () => {
  const { caption } = await shareStoredRecording({ confirmedSpeciesId: 'blujay' });
  expect(caption).toBe('Recorded May 14, 2026, possibly Blue Jay');
});

it('omits a weak guess from the caption', async () => {
  const { caption } = await shareStoredRecording({ matches: [buildMatch({ score: 0.19 })] });
  expect(caption).toBe('Recorded May 14, 2026');
});

it('gives an M4A file the extension and type of M4A', async () => {
  expect(await shareStoredRecording({})).toMatchObject({
    fileUri: expect.stringMatching(/\.m4a$/),
    mimeType: 'audio/mp4',
  });
});

it('gives a WAV file the extension and type of WAV', async () => {
  expect(
    await shareStoredRecording({ source: 'import', confirmedSpeciesId: 'coohaw' }),
  ).toMatchObject({
    fileUri: 'file:///temporary/Yardsong-Coopers-Hawk-May-14-2026.wav',
    mimeType: 'audio/wav',
  });
});

it('shares no coordinates', async () => {
  const sharedFile = await shareStoredRecording({ lat: 42.44, lon: -76.55 });
  expect(JSON.stringify(sharedFile)).not.toMatch(/42|76/);
});
