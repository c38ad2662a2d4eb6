import type { RecordingSource, RecordingStatus } from '../types/recording';

export const recordingText = {
  title: 'Recording',
  sources: { phone: 'Phone', watch: 'Watch', import: 'Imported' } satisfies Record<
    RecordingSource,
    string
  >,
  /** The title of a recording that has no species. */
  statusTitles: {
    pending: 'Not analysed yet',
    analysing: 'Not analysed yet',
    analysed: 'No confident match',
    failed: "Couldn't be analysed",
  } satisfies Record<RecordingStatus, string>,
  statusBadges: { pending: 'Pending', analysing: 'Analysing', failed: 'Failed' },
  confirmedSpecies: 'Confirmed species',
  chooseSpecies: 'Choose the bird myself',
  changeSpecies: 'Change',
  clearSpecies: 'Clear',
  note: 'Note',
  notePlaceholder: 'Where was it? What was it doing?',
  share: 'Share',
  shareFailed: "We couldn't share this recording. Its sound file may be missing.",
  formatShareCaption: (date: string, speciesName?: string): string =>
    speciesName === undefined ? `Recorded ${date}` : `Recorded ${date}, possibly ${speciesName}`,
  delete: 'Delete',
  deleteQuestion: 'Delete this recording?',
  deleteMessage:
    "Its sound, matches and note are removed from this phone. If it is waiting to be sent for training, it won't be.",
  deleteConfirm: 'Delete recording',
  deleteFailed: "We couldn't delete that recording. Try again.",
  deleted: 'This recording was deleted',
  deletedMessage: 'Your other recordings are in the Library.',
};
