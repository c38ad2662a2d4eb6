import { fetch } from 'expo/fetch';
import { InferenceSession } from 'onnxruntime-react-native';

import { addFile } from '../../test/mocks/expoFileSystem';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId) => ({
      localUri: null,
      downloadAsync: async () => ({ localUri: `file:///Yardsong%20Beta.app/${moduleId}` }),
    }),
  },
}));
jest.mock('expo-audio', () => require('../../test/mocks/expoAudio'));
jest.mock('expo-file-system', () => require('../../test/mocks/expoFileSystem'));
jest.mock('onnxruntime-react-native', () => ({ InferenceSession: { create: jest.fn() } }));
jest.mock('react-native-share', () => ({}));
jest.mock('../../modules/yardsong-audio', () => require('../../test/mocks/yardsongAudio'));
jest.mock('./deviceWatchInbox', () => ({ createDeviceWatchInbox: jest.fn() }));

const AUDIO_URI = 'file:///container/documents/a.m4a';
const BUILT_ASSETS = {
  classifierModuleId: 1,
  resamplerModuleId: 2,
  modelManifest: {
    version: 'test',
    license: '',
    credit: '',
    sampleRateHz: 22_050,
    windowSec: 3,
    speciesIds: ['carwre'],
    otherSounds: [],
    confidenceThresholds: { likely: 0.4, veryLikely: 0.8 },
  },
  samples: [{ filePath: 'carwre-song.m4a' }],
  sampleModuleIds: { 'carwre-song.m4a': 3 },
};

it('opens the bundled model at its percent-decoded path', async () => {
  await createDeviceServices(BUILT_ASSETS).classifier.loadModel();

  expect(InferenceSession.create.mock.calls[0][0]).toBe('file:///Yardsong Beta.app/1');
});

it('resolves a reference sample to its bundled file', async () => {
  const { samples, getSampleUri } = createDeviceServices(BUILT_ASSETS).referenceLibrary;

  expect(await getSampleUri(samples[0])).toBe('file:///Yardsong%20Beta.app/3');
});

it('uploads the audio as an expo-file-system File to the configured server', async () => {
  addFile(AUDIO_URI);
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const { contributionApi } = createDeviceServices(BUILT_ASSETS, 'https://api.example');

  await contributionApi.uploadContribution({ id: 'a' }, AUDIO_URI);

  expect(fetch.mock.calls[0][0]).toBe('https://api.example/contributions');
  expect(appendPart).toHaveBeenCalledWith(
    'audio',
    expect.objectContaining({ uri: AUDIO_URI, bytes: expect.any(Function) }),
  );
});

it('keeps a contribution queued when no server is configured', async () => {
  const { contributionApi } = createDeviceServices(BUILT_ASSETS, undefined);

  expect(await contributionApi.uploadContribution({ id: 'a' }, AUDIO_URI)).toEqual({
    outcome: 'unreachable',
  });
});
