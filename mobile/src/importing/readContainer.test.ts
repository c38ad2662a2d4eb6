import { readContainer } from './readContainer';
import { buildWavBytes } from './test/pickedFiles';

const ID3_TAG = 'ID3\x04\0\0\0\0\x01\x02' + 'x'.repeat(130);

function readBytes(...parts) {
  const bytes = Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
  const reader = {
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    close: async () => {},
  };
  return readContainer(reader, bytes.length);
}

function buildWav(formatTag, bitDepth) {
  const bytes = Buffer.from(buildWavBytes(1));
  bytes.writeUInt16LE(formatTag, 20);
  bytes.writeUInt16LE(bitDepth, 34);
  return bytes;
}

describe('readContainer', () => {
  it.each([
    ['an MP3 frame', '\xff\xfb\x90', 'mp3'],
    ['an MP3 frame after a tag', `${ID3_TAG}\xff\xf3`, 'mp3'],
    ['an MP3 frame after a padded tag', `${ID3_TAG}\0\0\xff\xfb`, 'mp3'],
    ['FLAC', 'fLaC', 'flac'],
    ['FLAC after a tag', `${ID3_TAG}fLaC`, 'flac'],
    ['an MP4 file', '\0\0\0\x0cftypM4A ', 'm4a'],
    ['a float WAV file', buildWav(3, 32), 'wav'],
  ])('identifies %s', async (_, content, expectedFormat) => {
    expect((await readBytes(content)).format).toBe(expectedFormat);
  });

  it.each([
    ['Ogg', 'OggS', 'unsupportedFormat'],
    ['raw AAC', '\xff\xf1\x50', 'unsupportedFormat'],
    ['one byte', 'a', 'unsupportedFormat'],
    ['an 8-bit WAV file', buildWav(1, 8), 'unsupportedWavEncoding'],
    ['an ADPCM WAV file', buildWav(17, 4), 'unsupportedWavEncoding'],
    ['a WAV file without samples', buildWavBytes(0), 'empty'],
    ['a WAV file without a data chunk', buildWavBytes(1).subarray(0, 36), 'damaged'],
  ])('rejects %s', async (_, content, failure) => {
    await expect(readBytes(content)).rejects.toMatchObject({ failure });
  });

  it('skips a WAV metadata chunk of odd length', async () => {
    const wav = buildWavBytes(1);

    const container = await readBytes(wav.subarray(0, 12), 'bext\x03\0\0\0abc\0', wav.subarray(12));

    expect(container.format).toBe('wav');
  });

  it('reads the creation date from an MP4 header that follows the audio', async () => {
    const { createdAt } = await readBytes(
      '\0\0\0\x0cftypM4A ',
      '\0\0\0\x01mdat\0\0\0\0\0\0\0\x12ab',
      '\0\0\0\x18moov\0\0\0\x10mvhd\0\0\0\0\xe1\xb7\xb1\x00',
    );

    expect(createdAt).toEqual(new Date('2024-01-01T00:00:00Z'));
  });
});
