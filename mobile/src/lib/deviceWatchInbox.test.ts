import { setImmediate } from 'node:timers/promises';

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createEmitter } from '../state/store';

const mockWearEvents = createEmitter();

jest.mock('expo-file-system', () => require('../../test/mocks/expoFileSystem'));
jest.mock('../../modules/yardsong-wear', () => ({
  requireYardsongWear: () => ({
    addListener: (_eventName, listener) => ({ remove: mockWearEvents.subscribe(listener) }),
  }),
}));

// Only the native half of react-native-watch-connectivity is replaced. Android does not link it.
if (Platform.OS === 'ios') {
  NativeModules.WatchConnectivity = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getQueuedFiles: async () => ({}),
    dequeueFile: jest.fn(),
    transferUserInfo: jest.fn(),
  };
}
const inbox = require('./deviceWatchInbox').createDeviceWatchInbox();

const onFileArrived = jest.fn();
let unsubscribe;

beforeEach(async () => {
  onFileArrived.mockClear();
  unsubscribe = inbox.subscribe(onFileArrived);
  await setImmediate();
});

afterEach(() => unsubscribe());

function emitFileReceived() {
  if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit('WatchFileReceived', { id: '1', timestamp: 1, url: 'file:///a.m4a' });
  } else {
    mockWearEvents.emit();
  }
}

it('is the FilesReceived directory of the documents directory', () => {
  expect(inbox.directoryUri).toMatch(/^file:.*\/documents\/FilesReceived$/);
});

it('reports a received file', () => {
  emitFileReceived();
  expect(onFileArrived).toHaveBeenCalledTimes(1);
});

it('reports nothing after unsubscribing', () => {
  unsubscribe();
  emitFileReceived();
  expect(onFileArrived).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('reports a failed copy, which can leave a partial file', () => {
    DeviceEventEmitter.emit('WatchFileError', { error: null });
    expect(onFileArrived).toHaveBeenCalledTimes(1);
  });

  it('acknowledges a file with the key that PhoneConnection.swift reads', () => {
    inbox.acknowledgeFile('a.m4a');
    expect(NativeModules.WatchConnectivity.transferUserInfo).toHaveBeenCalledWith({
      acknowledgedFileName: 'a.m4a',
    });
  });
}
