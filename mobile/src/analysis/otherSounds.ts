import type { OtherSound } from '../types/recording';

export const ZERO_OTHER_SOUNDS: Readonly<Record<OtherSound, number>> = {
  frog: 0,
  insect: 0,
  squirrel: 0,
  dog: 0,
  speech: 0,
  machine: 0,
};
