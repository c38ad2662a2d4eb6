import { screen } from '@testing-library/react-native';

import { storeRecording } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakeServices';
import { advanceTime, pressButton, pressTestId, renderApp } from '../../../test/renderApp';

const PICKED_URI = 'file:///temporary/picked.zip';

async function openSettings(recordingCount) {
  const services = createFakeServices();
  Array.from({ length: recordingCount }, () => storeRecording(services.disk));
  await renderApp(services);
  await pressTestId('tab.settings');
  return services;
}

async function restoreBytes({ disk, device }, bytes) {
  disk.files.set(PICKED_URI, bytes);
  device.pickedFile = { fileUri: PICKED_URI, name: 'picked.zip', sizeBytes: bytes.length };
  await pressTestId('settings.restore');
}

it('moves a library to a new phone', async () => {
  const oldPhone = await openSettings(2);
  await pressTestId('settings.backup');
  screen.unmount();
  const backupBytes = oldPhone.disk.files.get(oldPhone.device.sharedFiles[0].fileUri);

  await restoreBytes(await openSettings(0), backupBytes);
  expect(screen.getByText('Added 2 recordings.')).toBeOnTheScreen();
});

it('says when the picked file is not a backup', async () => {
  await restoreBytes(await openSettings(0), new Uint8Array(100));
  expect(screen.getByText(/isn't a Yardsong backup/)).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const { device, fileStorage } = await openSettings(2);
  fileStorage.getDirectorySizeBytes = () => new Promise((resolve) => setTimeout(resolve, 1000, 0));
  await pressTestId('settings.backup');
  await pressButton('Cancel');
  await advanceTime(1000);
  expect(screen.getByText(/Stopped before it finished/)).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});

it('shares the CSV file', async () => {
  const { device } = await openSettings(1);
  await pressTestId('settings.csv');
  expect(device.sharedFiles).toEqual([
    { fileUri: 'file:///temporary/Yardsong-2026-05-20-recordings.csv', mimeType: 'text/csv' },
  ]);
});
