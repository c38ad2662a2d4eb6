import type { ClipStatus } from '../live/liveBirdList';
import type { StopReason } from '../live/liveSession';
import { formatCount } from './format';

export const liveText = {
  title: 'Listen live',
  openHint: 'Names birds as they sing, for as long as you like.',
  listening: 'Listening for birds…',
  listeningMessage: 'Hold still or put your phone down. Birds appear here as they sing.',
  toggle: 'Pause or resume listening',
  pause: 'Pause',
  resume: 'Resume',
  stopReasons: {
    paused: { title: 'Paused', message: 'The microphone is off. Tap Resume to keep listening.' },
    background: {
      title: 'Paused while you were away',
      message: 'Yardsong only listens while it is on screen.',
    },
    interrupted: {
      title: 'Listening was interrupted',
      message: 'A call or another app took the microphone.',
    },
    startFailed: {
      title: "We couldn't start listening",
      message: 'Another app may be using the microphone.',
    },
    analysisFailed: {
      title: "We couldn't analyse the sound",
      message: 'Close other apps, then tap Resume.',
    },
  } satisfies Record<StopReason, { title: string; message: string }>,
  formatBirdCount: (count: number): string => `${formatCount(count, 'bird')} heard`,
  singing: 'Singing now',
  clipStatuses: {
    unsaved: 'Save best moment',
    saved: 'Saved to your Library',
    saveFailed: 'Not saved. Free up space and tap again',
    writeFailed: 'No room to keep its sound',
  } satisfies Record<ClipStatus, string>,
  open: 'Open recording',
  formatOpen: (speciesName: string): string => `Open recording of ${speciesName}`,
  leaveQuestion: 'Save before you leave?',
  formatLeaveMessage: (count: number): string =>
    `You have ${formatCount(count, 'unsaved bird')}. Anything you don't save is deleted.`,
  saveAndLeave: 'Save and leave',
  leaveWithoutSaving: 'Leave without saving',
};
