import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { createDeviceShareSheet } from './deviceShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// The user closes the sheet without choosing a target.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
}));

const { shareFile } = createDeviceShareSheet();
const recording = { fileUri: 'file:///cache/wren.m4a', mimeType: 'audio/mp4', caption: 'A wren' };

it('shares one file with its type and caption', async () => {
  await shareFile(recording);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: recording.fileUri, type: 'audio/mp4', message: 'A wren' }),
  );
});

it('resolves when the user cancels', async () => {
  await expect(shareFile(recording)).resolves.toBeUndefined();
});

it('shares a file without a caption through expo-sharing', async () => {
  await shareFile({ fileUri: 'file:///cache/backup.zip', mimeType: 'application/zip' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.zip', {
    mimeType: 'application/zip',
  });
});
