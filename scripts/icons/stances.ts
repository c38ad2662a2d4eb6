import type { Body } from './body';
import type { Point } from './geometry';

type Stance = Pick<Body, 'legs' | 'perchPath'>;

/** Two legs that slope forward from `hip` to a twig at `footY`. */
export function createPerchedStance([x, y]: Point, footY: number, width = 1.5): Stance {
  const footX = x + (footY - y) * 0.35;
  const createToes = (toeX: number): string =>
    `M${toeX - 2.4} ${footY + 2} Q${toeX} ${footY - 2} ${toeX + 3} ${footY + 2}`;
  return {
    legs: {
      path: `M${x} ${y} L${footX} ${footY} M${x + 7} ${y - 3} L${footX + 8} ${footY}`,
      toesPath: `${createToes(footX)} ${createToes(footX + 8)}`,
      width,
    },
    perchPath: `M${footX - 13} ${footY + 1.4} q18 -1.6 37 -1.4 a1.4 1.4 0 0 1 0 2.8 q-19 0.4 -37 2.4 a1.9 1.9 0 0 1 0 -3.8Z`,
  };
}

/** Two legs in mid-stride, from `hip` to level ground at `footY`. */
export function createStandingStance([x, y]: Point, footY: number, width = 1.7): Stance {
  const ankleY = y + (footY - y) * 0.45;
  const createToes = (toeX: number): string =>
    `M${toeX - 2} ${footY} h8.5 M${toeX} ${footY} l4.6 1.8`;
  return {
    legs: {
      path: `M${x} ${y} L${x - 3} ${ankleY} L${x - 2} ${footY} M${x + 7} ${y} L${x + 6.5} ${ankleY} L${x + 11} ${footY}`,
      toesPath: `${createToes(x - 2)} ${createToes(x + 11)}`,
      width,
    },
  };
}
