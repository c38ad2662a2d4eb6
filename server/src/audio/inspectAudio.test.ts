import { assert, nat, property } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildWav, overwriteText, TONE_M4A } from '../../test/audioFixtures';
import { InvalidAudioError } from './binary';
import { inspectAudio } from './inspectAudio';

const FILES = [
  ['M4A', TONE_M4A],
  ['WAV', buildWav(200)],
];

describe('inspectAudio', () => {
  it('reads the duration of an M4A file', () => {
    expect(inspectAudio(TONE_M4A)).toEqual({ format: 'm4a', durationSec: expect.closeTo(3, 0) });
  });

  it('reads the duration of a WAV file', () => {
    expect(inspectAudio(buildWav(44 + 44_100))).toEqual({ format: 'wav', durationSec: 1 });
  });

  it('skips a padded chunk before the samples of a WAV file', () => {
    const wav = buildWav();
    const listChunk = Buffer.from('LIST\x03\0\0\0abc\0');

    const file = Buffer.concat([wav.subarray(0, 36), listChunk, wav.subarray(36)]);

    expect(inspectAudio(file)).toEqual(inspectAudio(wav));
  });

  it('reads an mdat box with a 64-bit size, as Android writes it', () => {
    const file = Buffer.from(TONE_M4A);
    const freeBoxOffset = file.indexOf('free') - 4;
    const mdatSize = file.readUint32BE(freeBoxOffset + 8);
    file.write('\0\0\0\x01mdat', freeBoxOffset);
    file.writeBigUint64BE(BigInt(mdatSize + 8), freeBoxOffset + 8);

    expect(inspectAudio(file)).toEqual(inspectAudio(TONE_M4A));
  });

  it.each([
    ['is empty', Buffer.alloc(0)],
    ['has another format', Buffer.from('<html>not audio</html>')],
    ['contains video', overwriteText(TONE_M4A, 'soun', 'vide')],
    ['has no audio track', overwriteText(TONE_M4A, 'soun', 'text')],
    ['has a codec other than AAC', overwriteText(TONE_M4A, 'mp4a', 'samr')],
    ['has no moov box', TONE_M4A.subarray(0, TONE_M4A.indexOf('moov') - 4)],
    ['is truncated: it has 0 of', overwriteText(TONE_M4A, 'mdat', 'free')],
    ['has no data chunk', overwriteText(buildWav(), 'data', 'JUNK')],
    ['has no samples', buildWav(44)],
  ])('refuses a file that %s', (expectedMessage, file) => {
    expect(() => inspectAudio(file)).toThrow(expectedMessage);
  });

  it.each(FILES)('refuses every truncation of the %s file', (_name, file) => {
    for (let length = 0; length < file.length; length += 1) {
      expect(() => inspectAudio(file.subarray(0, length))).toThrow(InvalidAudioError);
    }
  });

  it.each(FILES)(
    'throws only InvalidAudioError for a corrupt byte in the %s file',
    (_name, file) => {
      const corruption = property(nat(file.length - 1), nat(255), (offset, value) => {
        try {
          inspectAudio(new Uint8Array(file).with(offset, value));
        } catch (error) {
          expect(error).toBeInstanceOf(InvalidAudioError);
        }
      });

      assert(corruption, { numRuns: 5000 });
    },
  );
});
