/** The containers in which the app stores recordings, named by file extension. */
export type AudioFormat = 'm4a' | 'wav';

export const AUDIO_MIME_TYPES: Record<AudioFormat, string> = {
  m4a: 'audio/mp4',
  wav: 'audio/wav',
};

export function getAudioFormat(filePath: string): AudioFormat {
  const extension = filePath.slice(filePath.lastIndexOf('.') + 1);
  if (extension !== 'm4a' && extension !== 'wav') {
    throw new RangeError(`filePath must end in .m4a or .wav, received ${filePath}`);
  }
  return extension;
}
