import type { ImportFailure } from '../importing/importError';
import { formatDuration } from './format';

export const importText = {
  title: 'Import',
  open: 'Import a recording',
  openMessage: 'Identify the birds in a voice memo or sound file.',
  intro: 'Recorded a bird elsewhere?',
  introMessage: 'Choose a voice memo or an M4A, MP3, WAV or FLAC file of up to 10 minutes.',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  tipsTitle: "Can't find your voice memo?",
  tips: ["In your recorder app, tap Share and save it to your phone's files first."],
  opening: 'Opening your file…',
  openingMessage: 'The original stays as it is.',
  formatLength: (durationSec: number): string => `${formatDuration(durationSec)} long`,
  longFileMessage: "We'll listen to all of it and keep the best 30 seconds.",
  date: 'Date recorded',
  dateMessage: 'Your location is never added to an import.',
  identify: 'Identify',
  scanning: 'Finding the best 30 seconds…',
  importing: 'Importing…',
  formatProgress: (fraction: number): string => `${Math.round(fraction * 100)}%`,
  formatNote: (fileName: string, startSec: number): string =>
    startSec < 1 ? `From ${fileName}` : `From ${fileName}, at ${formatDuration(startSec)}`,
  failures: {
    unreadable: {
      title: "We couldn't open that file",
      message: 'If it is stored in the cloud, download it to your phone first.',
    },
    unsupportedFormat: {
      title: "We can't read that kind of file",
      message: 'Yardsong reads M4A, MP3, WAV and FLAC. Save it as one of those.',
    },
    unsupportedWavEncoding: {
      title: "We can't read that kind of WAV",
      message: 'Save it as a 16-bit, 24-bit or 32-bit float WAV.',
    },
    damaged: {
      title: 'That file is damaged',
      message: "Its sound can't be read. Try copying or exporting it again.",
    },
    empty: {
      title: 'That file is empty',
      message: 'It holds no sound. Try copying or exporting it again.',
    },
    tooShort: {
      title: 'That recording is too short',
      message: 'We need at least 3 seconds to identify a bird.',
    },
    tooLong: {
      title: 'That recording is too long',
      message: 'Yardsong imports up to 10 minutes. Shorten it in your recorder app.',
    },
    unsupportedSampleRate: {
      title: "We can't use that sample rate",
      message: 'Save the file with a sample rate from 8 to 96 kHz.',
    },
    tooManyChannels: {
      title: 'That file has too many channels',
      message: 'Save it as mono or stereo.',
    },
    diskFull: {
      title: 'Your storage is full',
      message: 'Nothing was imported. Free up some space and try again.',
    },
    unknown: {
      title: "We couldn't import that file",
      message: 'Nothing was added to your Library. Please try again.',
    },
  } satisfies Record<ImportFailure, { title: string; message: string }>,
};
