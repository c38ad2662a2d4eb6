import { createFakeServices } from '../../test/fakeServices';
import { loadSettingsStore } from './settingsStore';

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function readSettings() {
  return (await loadSettingsStore(services)).getState();
}

it('defaults to Bird-Safe on and location off', async () => {
  expect(await readSettings()).toMatchObject({ birdSafe: true, useLocation: false });
});

it('keeps installId across launches', async () => {
  const { installId } = await readSettings();
  expect((await readSettings()).installId).toBe(installId);
});

it('persists an update', async () => {
  await (await loadSettingsStore(services)).updateSettings({ birdSafe: false });
  expect((await readSettings()).birdSafe).toBe(false);
});

it('resets only the damaged field', async () => {
  services.disk.values.set('settings', '{"birdSafe":"no","useLocation":true}');
  expect(await readSettings()).toMatchObject({ birdSafe: true, useLocation: true });
});

it('rejects when the read fails, instead of replacing the settings', async () => {
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await expect(readSettings()).rejects.toThrow('I/O error');
});
