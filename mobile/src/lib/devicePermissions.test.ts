import { audioSystem, IS_IOS, resetAudioSystem } from '../../test/mocks/audioSystem';
import { locationSystem, resetLocationSystem } from '../../test/mocks/expoLocation';
import { createLocationPermission, createMicrophonePermission } from './devicePermissions';

jest.mock('expo-audio', () => require('../../test/mocks/expoAudio'));
jest.mock('expo-location', () => require('../../test/mocks/expoLocation'));

beforeEach(() => {
  resetAudioSystem();
  resetLocationSystem();
});

it('reads a status without a prompt', async () => {
  audioSystem.permissionStatus = 'undetermined';

  expect(await createMicrophonePermission().getStatus()).toBe('undetermined');
  expect(audioSystem.promptCount).toBe(0);
});

it('returns granted when the user allows the microphone', async () => {
  audioSystem.permissionStatus = 'undetermined';

  expect(await createMicrophonePermission().request()).toBe('granted');
});

it('returns denied when the user declines location', async () => {
  locationSystem.permissionStatus = 'undetermined';

  expect(await createLocationPermission().request()).toBe('denied');
});

it('stays denied after the user declines, even where the system would prompt again', async () => {
  const permission = createLocationPermission();
  await permission.request();

  expect(await permission.getStatus()).toBe('denied');
});

it('reports an earlier denial as undetermined only where the system would prompt again', async () => {
  locationSystem.permissionStatus = 'denied';

  expect(await createLocationPermission().getStatus()).toBe(IS_IOS ? 'denied' : 'undetermined');
});
