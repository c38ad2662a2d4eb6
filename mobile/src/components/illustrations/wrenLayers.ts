// The character as plain path data, so that the app and the app icon script draw the same bird.
// It faces right in a 200 x 200 box, with its feet at (110, 190).
import { PALETTE } from './palette';

type WrenLayer = { d: string; fill: string; stroke?: string; strokeWidth?: number };

export type WrenPose = {
  eye: 'open' | 'closed' | 'worried';
  bill: 'open' | 'closed';
  wing: 'folded' | 'raised';
};

const OUTLINE_WIDTH = 4;

function createShape(d: string, fill: string): WrenLayer {
  return { d, fill, stroke: PALETTE.outline, strokeWidth: OUTLINE_WIDTH };
}

function createLine(d: string, stroke: string, strokeWidth: number): WrenLayer {
  return { d, fill: 'none', stroke, strokeWidth };
}

function createDot(x: number, y: number, radius: number, fill: string): WrenLayer {
  const arc = `a${radius} ${radius} 0 1 0`;
  return { d: `M${x - radius} ${y} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0Z`, fill };
}

const BODY_PATH =
  'M164 60 C161 39 145 26 126 26 C104 26 90 42 87 61 C84 79 72 91 55 97 C45 101 44 113 48 124 C57 152 80 168 108 168 C146 168 171 143 171 110 C171 92 167 78 164 60Z';

const LEGS = [
  createLine('M99 165 L96 189 M86 190 H108 M121 164 L123 189 M115 190 H136', PALETTE.outline, 4.5),
];

const TAIL = [
  createShape(
    'M52 124 C33 105 18 78 12 55 C9 44 20 39 26 45 C24 33 39 29 43 39 C47 30 60 33 59 44 C58 62 64 82 78 94Z',
    PALETTE.chestnut,
  ),
  createLine('M23 61 Q36 52 51 52 M29 75 Q40 67 53 66 M36 88 Q45 81 57 80', PALETTE.bark, 3.5),
];

const BODY = [
  { d: BODY_PATH, fill: PALETTE.rust },
  {
    d: 'M165 66 C168 82 171 94 171 110 C171 143 146 168 108 168 C80 168 57 152 48 124 C76 132 104 118 110 94 C116 72 146 78 165 66Z',
    fill: PALETTE.buff,
  },
  {
    d: 'M165 66 C168 82 171 94 171 110 Q164 120 157 111 Q149 121 141 110 Q131 117 126 105 Q112 107 110 94 C113 72 146 76 165 66Z',
    fill: PALETTE.cream,
  },
  { d: 'M157 48 C146 33 114 35 98 62 C116 47 138 42 157 48Z', fill: PALETTE.cream },
  createDot(127, 76, 8.5, PALETTE.blush),
  createShape(BODY_PATH, 'none'),
];

const OPEN_EYE = [
  createDot(140, 59, 7.5, PALETTE.outline),
  createDot(142.5, 56.3, 2.6, PALETTE.white),
];

const EYES: Record<WrenPose['eye'], WrenLayer[]> = {
  open: OPEN_EYE,
  closed: [createLine('M131 62 Q139 51 148 60', PALETTE.outline, 4.2)],
  worried: [...OPEN_EYE, createLine('M128 50 Q138 49 145 42', PALETTE.outline, 3.5)],
};

const BILLS: Record<WrenPose['bill'], WrenLayer[]> = {
  closed: [createShape('M161 55 Q181 55 194 67 Q178 71 163 71 Q156 63 161 55Z', PALETTE.gold)],
  open: [
    createShape('M159 62 L189 68 Q177 76 163 73 Q158 68 159 62Z', PALETTE.gold),
    createShape('M159 51 Q174 41 192 42 Q180 57 160 64 Q155 58 159 51Z', PALETTE.gold),
  ],
};

const WINGS: Record<WrenPose['wing'], WrenLayer[]> = {
  folded: [
    createShape(
      'M119 108 C115 92 96 89 82 98 C72 105 62 113 50 117 Q53 126 63 126 Q63 136 76 135 Q80 143 94 140 C112 137 123 123 119 108Z',
      PALETTE.chestnut,
    ),
    createLine('M68 123 Q77 122 84 117 M81 132 Q89 131 95 126', PALETTE.bark, 3),
    createDot(93, 106, 2.6, PALETTE.cream),
    createDot(101, 112, 2.6, PALETTE.cream),
    createDot(107, 121, 2.6, PALETTE.cream),
  ],
  raised: [
    createShape(
      'M116 112 C112 88 92 68 66 58 Q57 67 66 78 Q53 84 64 97 Q56 107 71 115 C80 130 118 138 116 112Z',
      PALETTE.chestnut,
    ),
    createLine('M68 79 L83 90 M67 98 L80 104', PALETTE.bark, 3),
    createDot(99, 99, 2.6, PALETTE.cream),
    createDot(95, 108, 2.6, PALETTE.cream),
    createDot(91, 117, 2.6, PALETTE.cream),
  ],
};

/** Returns the paths of `pose` in painting order. Strokes expect round caps and joins. */
export function getWrenLayers({ eye, bill, wing }: WrenPose): WrenLayer[] {
  return [...LEGS, ...TAIL, ...BODY, ...WINGS[wing], ...EYES[eye], ...BILLS[bill]];
}
