import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { describe, expect, it } from 'vitest';

import { encodeWav } from '../../mobile/src/audio/wav';
import { createTemporaryDirectory } from '../../model/test/createTemporaryDirectory';
import { renderAudio } from '../../model/test/signals';
import { createNodeAudioDecoder } from './nodeAudioDecoder';

const { decodeAudioFile, readAudioInfo } = createNodeAudioDecoder();
const RAMP_WAV = encodeWav(renderAudio(1, [(timeSec) => timeSec], 8000));

function writeAudioFile(bytes) {
  const filePath = path.join(createTemporaryDirectory(), 'dawn chorus.wav');
  writeFileSync(filePath, bytes);
  return filePath;
}

function encodeStereoWav(interleavedSamples) {
  const bytes = Buffer.from(
    encodeWav({ samples: Float32Array.from(interleavedSamples), sampleRateHz: 8000 }),
  );
  bytes.writeUInt16LE(2, 22); // Channel count.
  bytes.writeUInt16LE(4, 32); // Bytes per frame.
  return bytes;
}

describe('createNodeAudioDecoder', () => {
  it('reads the format of a file URI', async () => {
    const info = await readAudioInfo(pathToFileURL(writeAudioFile(RAMP_WAV)).href);
    expect(info).toEqual({ durationSec: 1, sampleRateHz: 8000, channelCount: 1 });
  });

  it('decodes only the requested time range', async () => {
    const timeRange = { startSec: 0.25, endSec: 0.5 };
    const { samples } = await decodeAudioFile(writeAudioFile(RAMP_WAV), timeRange);
    expect([samples[0], samples.at(-1)]).toEqual([expect.closeTo(0.25), expect.closeTo(0.5)]);
  });

  it('averages the channels', async () => {
    const { samples } = await decodeAudioFile(writeAudioFile(encodeStereoWav([0.8, 0.2, 0, -0.4])));
    expect([...samples]).toEqual([expect.closeTo(0.5), expect.closeTo(-0.2)]);
  });

  it.each([
    ['an empty file', ''],
    ['a text file', 'This is not audio'],
    ['a header without samples', encodeWav(renderAudio(0, []))],
  ])('rejects %s and names it', async (_name, bytes) => {
    await expect(decodeAudioFile(writeAudioFile(bytes))).rejects.toThrow(
      /Cannot decode .*dawn chorus.wav/,
    );
  });

  it('rejects a file over 500 MB', async () => {
    const filePath = writeAudioFile(RAMP_WAV);
    truncateSync(filePath, 500_000_001);
    await expect(decodeAudioFile(filePath)).rejects.toThrow('the limit is 500000000');
  });
});
