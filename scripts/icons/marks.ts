import { createPolyline, createRange, createSampledLine, type Point } from './geometry';

/** A plumage region or pattern, in the local coordinates of one body part. */
export type Mark =
  | { style: 'patch' | 'wash' | 'appendage'; path: string }
  | { style: 'line'; path: string; width: number };

type Area = [x0: number, x1: number, y0: number, y1: number];

export function createPatch(path: string): Mark {
  return { style: 'patch', path };
}

/** A patch with a blurred edge. */
export function createWash(path: string): Mark {
  return { style: 'wash', path };
}

/** A patch that extends the silhouette, such as a crest. Other marks are clipped to it. */
export function createAppendage(path: string): Mark {
  return { style: 'appendage', path };
}

export function createLine(path: string, width: number): Mark {
  return { style: 'line', path, width };
}

/** Offsets alternate columns by half a row, like overlapping feathers. */
function createStaggeredGrid(
  [x0, x1, y0, y1]: Area,
  columnCount: number,
  rowCount: number,
): Point[] {
  const rowOffset = (y1 - y0) / Math.max(rowCount - 1, 1) / 2;
  return createRange(x0, x1, columnCount).flatMap((x, columnIndex) =>
    createRange(y0, y1, rowCount).map((y): Point => [x, y + (columnIndex % 2) * rowOffset]),
  );
}

/** Repeats `motif`, a polyline of offsets, over `area`. */
export function createPattern(
  motif: Point[],
  area: Area,
  columnCount: number,
  rowCount: number,
  width: number,
): Mark {
  const paths = createStaggeredGrid(area, columnCount, rowCount).map(([x, y]) =>
    createPolyline(motif.map(([offsetX, offsetY]) => [x + offsetX, y + offsetY])),
  );
  return createLine(paths.join(' '), width);
}

export function createSpots(
  area: Area,
  columnCount: number,
  rowCount: number,
  diameter: number,
): Mark {
  // A near-zero-length line with round caps stays circular in any frame.
  return createPattern(
    [
      [0, 0],
      [0.01, 0],
    ],
    area,
    columnCount,
    rowCount,
    diameter,
  );
}

export function createBars([x0, x1, y0, y1]: Area, barCount: number, width: number): Mark {
  const paths = createRange(x0, x1, barCount).map((x) => createSampledLine([x, y0], [x, y1]));
  return createLine(paths.join(' '), width);
}
