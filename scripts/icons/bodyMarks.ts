// Body coordinates: x runs from 0 (head) through 2 (base of the neck), 3 (lower breast) and 5 (vent)
// to 7 (tip of the tail coverts); y runs from 0 (dorsal edge) to 1 (ventral edge).
import { createEllipse, createRectangle, createSampledLine, type Point } from './geometry';
import {
  createBars,
  createLine,
  createPatch,
  createPattern,
  createSpots,
  createWash,
  type Mark,
} from './marks';

const STREAK: Point[] = [
  [-0.13, 0],
  [0, 0],
  [0.13, 0],
];
const SCALLOP: Point[] = [
  [-0.06, -0.04],
  [0.04, -0.02],
  [0.04, 0.02],
  [-0.06, 0.04],
];

/** The regions that the breast, belly and back columns colour. */
export const BODY_REGIONS = {
  breast: createPatch(createRectangle(1.9, 7, 0, 1)),
  belly: createWash(createRectangle(3.35, 7, 0, 1.2)),
  // The blurred belly is translucent where the body narrows.
  vent: createPatch(createRectangle(4.5, 7, 0, 1)),
  back: createPatch(createRectangle(1.9, 7, 0, 0.42)),
};

export const BODY_MARKS: Record<string, Mark> = {
  // These two join the head marks of the same names to the breast.
  throat: createPatch(createSampledLine([0.6, 1], [0.6, 0.62], [2, 0.42], [2, 1], [0.6, 1])),
  bib: createPatch(createEllipse(1.3, 1, 1, 0.38)),

  neck: createPatch(createRectangle(0.6, 2, 0, 1)),
  lowerNeck: createPatch(createRectangle(1, 2.05, 0, 1)),
  foreneck: createPatch(createRectangle(0.2, 2.05, 0.35, 1)),
  hindneck: createPatch(createRectangle(0, 2.05, 0, 0.3)),
  collar: createBars([1.8, 1.8, 0, 1], 1, 2.6),
  halfCollar: createBars([0.9, 0.9, 0, 0.45], 1, 2.2),
  neckSide: createPatch(createEllipse(1.3, 0.42, 1.2, 0.15)),
  neckSheen: createWash(createEllipse(1.3, 0.42, 0.75, 0.4)),
  neckStripe: createPatch(createEllipse(2, 0.6, 1.7, 0.45)),
  neckLine: createPatch(createRectangle(0, 2.6, 0.76, 1)),
  neckStreaks: createPattern(STREAK, [0.4, 1.8, 0.2, 0.8], 4, 4, 0.8),
  neckSpots: createSpots([0.4, 1.7, 0.06, 0.22], 4, 2, 1.2),
  throatPatch: createPatch(createEllipse(1.1, 1, 0.9, 0.5)),
  necklaceStripes: createPattern(STREAK, [1.1, 1.1, 0.1, 0.75], 1, 5, 1.2),
  necklace: createPattern(STREAK, [2.35, 2.35, 0.54, 0.95], 1, 6, 1.5),

  chest: createPatch(createRectangle(1.9, 3.08, 0, 1)),
  breastWash: createWash(createRectangle(1.9, 2.7, 0.5, 1.1)),
  breastBand: createPatch(createRectangle(1.95, 2.5, 0.2, 1)),
  lowerBand: createBars([2.55, 2.55, 0.4, 1], 1, 3),
  breastCrescent: createPatch(createEllipse(2.1, 1, 0.5, 0.36)),
  breastPatch: createPatch(
    createSampledLine([1.9, 1], [1.9, 0.56], [2.6, 0.72], [3.4, 1], [1.9, 1]),
  ),
  breastChevron: createLine(createSampledLine([1.55, 0.56], [2.15, 0.72], [2.45, 1]), 4.6),
  breastSpot: createSpots([2.7, 2.7, 0.88, 0.88], 1, 1, 5),
  frontStripe: createWash(createRectangle(0.5, 4.2, 0.85, 1.1)),
  shoulderSpot: createBars([1.95, 1.95, 0.35, 0.7], 1, 2.6),
  breastStreaks: createPattern(STREAK, [2.2, 3.05, 0.5, 0.92], 3, 5, 1.2),
  breastSpots: createSpots([2.2, 3, 0.5, 0.9], 4, 4, 2),
  breastBars: createBars([2.15, 3.1, 0.42, 1], 5, 1.1),
  breastScales: createPattern(SCALLOP, [2.15, 3.05, 0.46, 0.9], 4, 5, 0.7),

  sharpBelly: createPatch(createRectangle(3, 7, 0.3, 1)),
  bellyWash: createWash(createRectangle(3.6, 4.8, 0.84, 1.1)),
  bellyPatch: createPatch(createEllipse(3.9, 1, 0.65, 0.32)),
  bellyBand: createPattern(STREAK, [3.25, 3.6, 0.6, 0.93], 2, 5, 1.6),
  bellyStreaks: createPattern(STREAK, [3.4, 4.9, 0.52, 0.9], 5, 4, 1.2),
  bellySpots: createSpots([3.3, 5, 0.5, 0.9], 7, 4, 1.9),
  bellyBars: createBars([3.35, 5.2, 0.42, 1], 9, 1.1),
  bellyScales: createPattern(SCALLOP, [3.35, 5, 0.46, 0.9], 7, 5, 0.7),

  flank: createWash(createRectangle(2.9, 5.2, 0.45, 0.83)),
  vest: createWash(createRectangle(2, 4.8, 0.42, 0.87)),
  sidePatch: createPatch(createEllipse(3.9, 0.62, 1.35, 0.24)),
  breastSide: createPatch(createEllipse(2.75, 0.7, 0.45, 0.16)),
  sideBar: createBars([3.05, 3.05, 0.2, 0.9], 1, 2.4),
  flankStreaks: createPattern(STREAK, [3.1, 4.8, 0.62, 0.82], 5, 3, 1.3),
  flankBars: createBars([3.2, 4.9, 0.45, 0.85], 7, 1.4),
  hipPatch: createPatch(createEllipse(4.9, 0.7, 0.3, 0.36)),
  undertail: createPatch(createRectangle(4.95, 7, 0.45, 1)),
  stern: createPatch(createRectangle(5.1, 7, 0, 1)),

  rump: createPatch(createRectangle(4.6, 6.3, 0, 0.45)),
  backStripe: createPatch(createEllipse(3.3, 0.13, 1.1, 0.09)),
  backStreaks: createPattern(STREAK, [2.3, 4.2, 0.06, 0.3], 6, 3, 1.2),
  backSpots: createSpots([2.2, 4.6, 0.07, 0.3], 6, 3, 1.4),
  backBars: createBars([2.2, 5, 0, 0.4], 10, 1.3),
};
