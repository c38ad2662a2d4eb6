import type { AudioPlayer, Sound, SoundEvent } from '../../../mobile/src/playback/audioPlayer';
import type { SimulatedDevice } from '../device/simulatedDevice';
import type { BrowserFileStorage } from './fileStorage';

const PROGRESS_INTERVAL_MS = 100;

function loadAudioElement(file: File): Promise<HTMLAudioElement> {
  return new Promise((resolve, reject) => {
    const element = new Audio(URL.createObjectURL(file));
    element.oncanplay = () => resolve(element);
    element.onerror = () => {
      URL.revokeObjectURL(element.src);
      reject(new Error(`Cannot load ${file.name}: ${element.error?.message}`));
    };
  });
}

function createSound(
  device: SimulatedDevice,
  element: HTMLAudioElement,
  listener: (event: SoundEvent) => void,
): Sound {
  let progressTimer: number | undefined;
  let isReleased = false;

  function reportFailure(cause: unknown): void {
    // Releasing a sound that is about to start rejects its play() call.
    if (!isReleased) {
      listener({ type: 'failed', error: new Error('Playback failed', { cause }) });
    }
  }

  element.onended = () => listener({ type: 'finished' });
  element.onerror = () => reportFailure(element.error);
  const unsubscribe = device.interruptions.subscribe(() => listener({ type: 'interrupted' }));

  return {
    play(volume) {
      element.volume = volume;
      element.play().catch(reportFailure);
      progressTimer = window.setInterval(
        () => listener({ type: 'progress', positionSec: element.currentTime }),
        PROGRESS_INTERVAL_MS,
      );
    },
    release() {
      isReleased = true;
      unsubscribe();
      clearInterval(progressTimer);
      element.pause();
      URL.revokeObjectURL(element.src);
      // Bird-Safe mode releases a loaded sound without playing it.
      if (progressTimer === undefined && device.settings.getState().outputRoute === 'loudspeaker') {
        device.notice.setState('headphonesRequired');
      }
    },
  };
}

export function createAudioPlayer(
  device: SimulatedDevice,
  { openFile }: BrowserFileStorage,
): AudioPlayer {
  return {
    async loadSound(fileUri, startSec, listener) {
      const element = await loadAudioElement(await openFile(fileUri));
      element.currentTime = startSec;
      return createSound(device, element, listener);
    },
  };
}
