import {
  createAffineFrame,
  createPolyline,
  createRange,
  evaluateSpline,
  interpolatePoints,
  type Frame,
  type Point,
} from './geometry';
import type { WingKind } from './wings';

export type HeadKind = 'round' | 'flat' | 'slender' | 'frontal' | 'flying';

/** Joins the dorsal and ventral edges at `position`, the x axis of bodyMarks.ts. */
export type CrossSection = [
  position: number,
  dorsalX: number,
  dorsalY: number,
  ventralX: number,
  ventralY: number,
];

/** A negative `width` mirrors the wing. */
export type WingPlacement = { kind: WingKind; shoulder: Point; tip: Point; width: number };

/** A posture, facing right on a canvas of about 100 x 100 units. Angles are clockwise from +x. */
export type Body = {
  head: { kind: HeadKind; centre: Point; radius: number; degrees?: number };
  sections: CrossSection[];
  wings: WingPlacement[];
  tailDegrees: number;
  legs?: { path: string; toesPath: string; width: number };
  perchPath?: string;
  isSwimming?: boolean;
  rotationDegrees?: number;
};

export type BodyLayout = {
  outline: string;
  headFrame: Frame;
  bodyFrame: Frame;
  billBase: Point;
  tailBase: Point;
};

/** Spline nodes in head coordinates, from the throat over the crown to the nape. */
// prettier-ignore
const HEAD_PROFILES: Record<HeadKind, Point[]> = {
  round: [[8.6, 8], [9.4, 4], [9.8, -2.5], [6, -7.8], [-1, -9.7], [-7.6, -6.6], [-10.8, 0.5]],
  flat: [[8.6, 8], [9.4, 4], [10, -2.6], [6.4, -6.8], [-1, -8.5], [-7.8, -6.2], [-10.8, 0.5]],
  slender: [[3.5, 8.5], [9.6, 4.4], [10.2, -2.5], [6, -7.4], [-1, -9], [-7.6, -5.6], [-10, 3]],
  frontal: [[9.5, 5], [10.1, 0.5], [8.8, -5], [3.5, -8.4], [-3.5, -8.4], [-8.8, -5], [-10.2, 1]],
  flying: [[-4, 9.2], [4, 8], [9.6, 3.6], [9.8, -2.5], [5, -7.8], [-1, -9.3], [-6, -9.2]],
};

const BILL_BASES: Record<HeadKind, Point> = {
  round: [9, 0.6],
  flat: [9, 0.6],
  slender: [9.6, 0.8],
  frontal: [1, 0.8],
  flying: [9, 0.6],
};

const END_POSITION = 7;
const TAIL_COVERT_LENGTH = 5;
/** Bows every cross-section towards the tail, so that bands appear to wrap around the body. */
const SECTION_CURVATURE = 0.2;
const OUTLINE_SAMPLE_COUNT = 400;

/** Converts `position` to a fractional index into the ascending list `positions`. */
function getFractionalIndex(positions: number[], position: number): number {
  const clampedPosition = Math.min(Math.max(position, 0), END_POSITION);
  const index = positions.slice(1).findIndex((candidate) => candidate >= clampedPosition);
  return index + (clampedPosition - positions[index]) / (positions[index + 1] - positions[index]);
}

export function layOutBody({ head, sections, tailDegrees }: Body): BodyLayout {
  const headScale = head.radius / 10;
  const headFrame = createAffineFrame(
    head.centre,
    head.degrees ?? 0,
    [headScale, headScale],
    headScale,
  );
  const headNodes = HEAD_PROFILES[head.kind].map(headFrame.projectPoint);
  const dorsalNodes = sections.map(([, x, y]): Point => [x, y]);
  const ventralNodes = sections.map(([, , , x, y]): Point => [x, y]);
  const lastIndex = sections.length - 1;
  const tailBase = interpolatePoints(dorsalNodes[lastIndex], ventralNodes[lastIndex], 0.5);
  const covertTip = createAffineFrame(tailBase, tailDegrees, [1, 1]).projectPoint([
    TAIL_COVERT_LENGTH,
    0,
  ]);

  const nodes = [covertTip, ...ventralNodes.toReversed(), ...headNodes, ...dorsalNodes, covertTip];
  const throatIndex = sections.length + 1;
  const napeIndex = sections.length + headNodes.length;
  const positions = [0, ...sections.map(([position]) => position), END_POSITION];

  function projectPoint([x, y]: Point): Point {
    const curvature = SECTION_CURVATURE * Math.sin(Math.PI * y) * Math.min(x, 1);
    const offset = getFractionalIndex(positions, x + curvature);
    return interpolatePoints(
      evaluateSpline(nodes, napeIndex + offset),
      evaluateSpline(nodes, throatIndex - offset),
      y,
    );
  }

  const outlinePoints = createRange(0, nodes.length - 1, OUTLINE_SAMPLE_COUNT).map((position) =>
    evaluateSpline(nodes, position),
  );
  return {
    outline: `${createPolyline(outlinePoints)}Z`,
    headFrame,
    bodyFrame: { projectPoint, strokeScale: 1 },
    billBase: headFrame.projectPoint(BILL_BASES[head.kind]),
    tailBase,
  };
}
