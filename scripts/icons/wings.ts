// Wing coordinates: x runs from 0 (shoulder) to 100 (tip), y from -22 (dorsal) to 22 (ventral).
import { createEllipse, createRange, createRectangle, type Point } from './geometry';
import { createLine, createPatch, createPattern, createSpots, type Mark } from './marks';

export type WingKind = 'folded' | 'spread';

export const WING_SIZE: Point = [100, 44];

export const WINGS: Record<WingKind, { outline: string; featherLines: string }> = {
  folded: {
    outline: 'M0 0 C0 -14 14 -21 32 -20 C55 -19 80 -10 100 0 C82 10 55 23 30 23 C12 23 0 13 0 0Z',
    featherLines:
      'M40 -19 Q48 -14 42 -9 Q50 -3 42 2 Q48 8 39 12 Q43 18 34 22 M45 -9 Q60 -8 73 -11 M45 2 Q68 1 86 -5 M42 12 Q70 9 97 0',
  },
  spread: {
    outline: 'M-4 -18 C25 -48 70 -32 100 0 C68 2 42 10 14 24 Q-2 10 -4 -18Z',
    featherLines: 'M36 -20 Q62 -20 88 -4 M34 -9 Q52 -8 68 1 M28 0 Q40 2 48 8',
  },
};

const STREAK: Point[] = [
  [-5, 0],
  [5, 0],
];
const SCALLOP: Point[] = [
  [-4, -4],
  [1, -3],
  [3, 0],
  [1, 3],
  [-4, 4],
];

function createCurvedBars(positions: number[], width: number): Mark {
  return createLine(positions.map((x) => `M${x} -20 Q${x + 9} 0 ${x - 5} 23`).join(' '), width);
}

export const WING_MARKS: Record<string, Mark> = {
  wingbar: createCurvedBars([40], 2.2),
  wingbars: createCurvedBars([23, 40], 2),
  upperBar: createCurvedBars([22], 3.8),
  primaryBar: createCurvedBars([68], 3.4),
  wingBarring: createCurvedBars(createRange(10, 80, 8), 1.3),
  flightBars: createCurvedBars(createRange(48, 84, 5), 1),
  shoulder: createPatch(createEllipse(8, 2, 23, 26)),
  coverts: createPatch(createEllipse(12, 2, 28, 32)),
  shoulderEdge: createPatch(createEllipse(8, 14, 18, 11)),
  scapulars: createPatch(createEllipse(28, -14, 32, 13)),
  tertials: createPatch(createEllipse(52, -15, 26, 13)),
  tertialTips: createLine('M58 -13 L67 -12 M58 -4 L68 -4 M56 5 L66 4', 1.7),
  secondaries: createPatch(createEllipse(56, 0, 16, 24)),
  primaries: createPatch('M78 -14 Q72 6 46 24 L104 24 L104 -14Z'),
  primarySpots: createLine('M79 2 L79 3 M87 0.6 L87 1.4 M94 0 L94 0.4', 1.7),
  wingTip: createPatch(createRectangle(82, 102, -22, 22)),
  wingBlock: createPatch('M46 -22 Q52 0 44 14 L78 4 L80 -22Z'),
  wingPatch: createPatch('M44 6 Q54 4 62 8 L56 20 L38 23Z'),
  covertPatch: createPatch('M20 -9 Q36 -14 46 -6 Q52 6 40 17 Q26 23 15 15 Q24 4 20 -9Z'),
  wingPanel: createPatch(createEllipse(34, 14, 28, 9)),
  wingStripe: createPatch(createEllipse(36, -3, 36, 6.5)),
  wingLining: createPatch('M-6 -20 C15 -42 40 -36 58 -25 Q30 -12 4 16Z'),
  wingRim: createLine('M8 16 Q22 24 44 20 Q60 17 74 10', 3.6),
  speculum: createPatch('M48 4 L70 0 L72 16 L48 24Z'),
  wingEdges: createLine(
    'M48 -13 L66 -12 M49 -4 Q64 -4 79 -7 M48 7 Q68 5 88 -1 M45 16 Q60 13 74 8',
    0.9,
  ),
  wingStreaks: createPattern(STREAK, [14, 70, -15, 14], 5, 4, 1.2),
  wingScales: createPattern(SCALLOP, [12, 72, -16, 16], 6, 4, 0.8),
  wingSpots: createSpots([20, 80, -14, 16], 6, 4, 2),
  flightSpots: createSpots([46, 82, -14, 16], 4, 4, 1.8),
  covertSpots: createLine(
    'M24 -9 L25 -9 M36 -13 L37 -13 M37 -2 L38 -2 M49 -8 L50 -8 M52 3 L53 3 M62 -6 L63 -6',
    2.4,
  ),
};
