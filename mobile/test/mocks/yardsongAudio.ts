import { EventEmitter } from 'node:events';

import { File } from './expoFileSystem';

/** A mock audio file holds one sample per byte. */
export const MOCK_SAMPLE_RATE_HZ = 2;

const emitter = new EventEmitter();

function createAudioHardware() {
  return { outputDevices: { devices: [], isSelectedRoute: true }, captureSessions: [] };
}

export const audioHardware = createAudioHardware();

export function resetAudioHardware() {
  emitter.removeAllListeners();
  Object.assign(audioHardware, createAudioHardware());
}

export function emitRouteChange(isBecomingNoisy = false) {
  emitter.emit('onRouteChange', { isBecomingNoisy });
}

export const YardsongAudio = {
  async readAudioInfo(fileUri: string) {
    const durationSec = (await File(fileUri).bytes()).length / MOCK_SAMPLE_RATE_HZ;
    return { durationSec, sampleRateHz: MOCK_SAMPLE_RATE_HZ, channelCount: 1 };
  },
  async decodeAudio(fileUri: string, startSec: number, endSec: number) {
    const bytes = await File(fileUri).bytes();
    const range = bytes.slice(startSec * MOCK_SAMPLE_RATE_HZ, endSec * MOCK_SAMPLE_RATE_HZ);
    return { samples: Float32Array.from(range).buffer, sampleRateHz: MOCK_SAMPLE_RATE_HZ };
  },
  getOutputDevices: () => audioHardware.outputDevices,
  getCaptureSessions: () => audioHardware.captureSessions.map((session) => ({ ...session })),
  addListener(eventName: string, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
};
