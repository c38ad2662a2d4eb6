// Tail coordinates: x runs from 0 (base) to 10 (tip), y from -5 (dorsal) to 5 (ventral).
import { createEllipse, createRectangle } from './geometry';
import {
  createAppendage,
  createBars,
  createLine,
  createPatch,
  createSpots,
  type Mark,
} from './marks';

export const TAILS = {
  square: 'M-1 -3.2 L9.4 -5 Q10.6 0 9.4 5 L-1 3.2Z',
  notched: 'M-1 -3.2 L9.6 -5 Q10.6 -3 8.8 0 Q10.6 3 9.6 5 L-1 3.2Z',
  rounded: 'M-1 -3 L8 -5 C10.7 -5 10.7 5 8 5 L-1 3Z',
  pointed: 'M-1 -4 Q4 -6 10 -0.6 L10 0.6 Q4 6 -1 4Z',
  forked: 'M-1 -2.4 L10 -5 Q5 -2 3.8 0 Q5 2 10 5 L-1 2.4Z',
  wedge: 'M-1 -2.2 L7.6 -4.6 Q9.6 -3 10 0.6 Q9.4 4 7.6 5 L-1 2.2Z',
  pin: 'M-1 -5 Q3 -1.6 10 -2 Q4 1 -1 5Z',
  fan: 'M-2 0 L-0.6 -4.8 C13.4 -6.4 13.4 6.4 -0.6 4.8Z',
};

export type TailKind = keyof typeof TAILS;

export const TAIL_FEATHER_LINES = 'M0 -0.8 L10 -1.9 M0 0.8 L10 1.9';

export const TAIL_MARKS: Record<string, Mark> = {
  tailTip: createPatch(createRectangle(8.2, 11, -6, 6)),
  tailBand: createPatch(createRectangle(6.6, 8.6, -6, 6)),
  tailBase: createPatch(createRectangle(-1, 5.6, -6, 6)),
  tailBands: createBars([3.6, 8.2, -6, 6], 3, 2.4),
  tailBars: createBars([2.4, 8.8, -6, 6], 6, 1),
  tailEdge: createPatch('M-1 2 L10.5 3 L10.5 7 L-1 7Z'),
  tailCorner: createPatch(createEllipse(9, 4, 3, 3.4)),
  tailSpots: createSpots([3.4, 9, 1.6, 1.6], 3, 1, 5.4),
  tailCurl: createAppendage('M-4 -4 C3 -6 2 -13 -3 -11 C0 -10 -1 -7 -6 -6Z'),
  fanBand: createLine('M-0.6 -4.1 C11.4 -5.4 11.4 5.4 -0.6 4.1', 4),
  fanRim: createLine('M-0.6 -4.8 C13.4 -6.4 13.4 6.4 -0.6 4.8', 5),
};
