import decodeAudio, { type AudioData } from 'audio-decode';
import { readFile, stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { AudioDecoder } from '../../mobile/src/audio/audioDecoder';
import { formatError } from './runCommand';

/** A file is decoded whole, in memory. Ten minutes of 96 kHz stereo FP32 take 461 MB. */
const MAX_FILE_BYTES = 500_000_000;

async function readChannels(fileUri: string): Promise<AudioData> {
  const filePath = fileUri.startsWith('file:') ? fileURLToPath(fileUri) : fileUri;
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) {
      throw new Error(`The file has ${size} bytes, and the limit is ${MAX_FILE_BYTES}`);
    }
    const audio = await decodeAudio(await readFile(filePath));
    if (audio.channelData.length === 0) {
      throw new Error('The file contains no audio samples');
    }
    return audio;
  } catch (error) {
    throw new Error(`Cannot decode ${filePath}: ${formatError(error)}`, { cause: error });
  }
}

function averageChannels(channels: Float32Array[]): Float32Array {
  const samples = new Float32Array(channels[0].length);
  for (const channel of channels) {
    for (let index = 0; index < samples.length; index += 1) {
      samples[index] += channel[index] / channels.length;
    }
  }
  return samples;
}

/** Accepts a file path as well as a `file:` URI. */
export function createNodeAudioDecoder(): AudioDecoder {
  return {
    readAudioInfo: async (fileUri) => {
      const { channelData, sampleRate } = await readChannels(fileUri);
      return {
        durationSec: channelData[0].length / sampleRate,
        sampleRateHz: sampleRate,
        channelCount: channelData.length,
      };
    },
    decodeAudioFile: async (fileUri, timeRange = { startSec: 0, endSec: Infinity }) => {
      const { channelData, sampleRate } = await readChannels(fileUri);
      const startIndex = Math.round(timeRange.startSec * sampleRate);
      const endIndex = Math.round(timeRange.endSec * sampleRate);
      const channels = channelData.map((channel) => channel.subarray(startIndex, endIndex));
      return { samples: averageChannels(channels), sampleRateHz: sampleRate };
    },
  };
}
