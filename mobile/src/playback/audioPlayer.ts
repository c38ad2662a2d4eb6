export type SoundEvent =
  | { type: 'progress'; positionSec: number }
  | { type: 'finished' }
  /** A pause that the app did not request: a call, a lost route or lost audio focus. */
  | { type: 'interrupted' }
  | { type: 'failed'; error: Error };

export type Sound = {
  /** Synchronous, so that nothing runs between a route check and the start. `volume` is 0 to 1. */
  play: (volume: number) => void;
  /** Silences the sound and frees its player, so that the system cannot resume it. */
  release: () => void;
};

export type AudioPlayer = {
  /**
   * Switches the audio session to playback and loads the file, silent, at `startSec`. Rejects when
   * the file cannot be played. A playing sound reports progress about every 100 ms.
   */
  loadSound: (
    fileUri: string,
    startSec: number,
    listener: (event: SoundEvent) => void,
  ) => Promise<Sound>;
};
