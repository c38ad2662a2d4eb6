export type Point = [x: number, y: number];

/** Maps the local coordinates of one body part to the canvas. */
export type Frame = { projectPoint: (point: Point) => Point; strokeScale: number };

const SAMPLES_PER_EDGE = 48;

export function interpolatePoints([x0, y0]: Point, [x1, y1]: Point, fraction: number): Point {
  return [x0 + (x1 - x0) * fraction, y0 + (y1 - y0) * fraction];
}

export function getDistance([x0, y0]: Point, [x1, y1]: Point): number {
  return Math.hypot(x1 - x0, y1 - y0);
}

/** Returns `count` evenly spaced values from `start` to `end` inclusive. */
export function createRange(start: number, end: number, count: number): number[] {
  const step = (end - start) / Math.max(count - 1, 1);
  return Array.from({ length: count }, (_, index) => start + step * index);
}

/** Scales, then rotates clockwise by `degrees`, then translates to `origin`. */
export function createAffineFrame(
  origin: Point,
  degrees: number,
  scale: Point,
  strokeScale = 1,
): Frame {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return {
    strokeScale,
    projectPoint: ([x, y]) => [
      origin[0] + x * scale[0] * cosine - y * scale[1] * sine,
      origin[1] + x * scale[0] * sine + y * scale[1] * cosine,
    ],
  };
}

function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return [(to[0] - from[0]) / distance, (to[1] - from[1]) / distance];
}

/** The tangent bisects the adjacent segments, so uneven node spacing causes no overshoot. */
function getControlPoint(nodes: Point[], index: number, offset: number): Point {
  const node = nodes[index];
  const incoming = getDirection(nodes[index - 1] ?? node, node);
  const outgoing = getDirection(node, nodes[index + 1] ?? node);
  const tangent = getDirection([0, 0], interpolatePoints(incoming, outgoing, 0.5));
  return [node[0] + tangent[0] * offset, node[1] + tangent[1] * offset];
}

function evaluateBezier(points: Point[], fraction: number): Point {
  if (points.length === 1) {
    return points[0];
  }
  const reducedPoints = points
    .slice(1)
    .map((point, index) => interpolatePoints(points[index], point, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** Evaluates a smooth curve through `nodes`; `position` is a fractional node index. */
export function evaluateSpline(nodes: Point[], position: number): Point {
  const index = Math.min(Math.floor(position), nodes.length - 2);
  const offset = getDistance(nodes[index], nodes[index + 1]) * 0.35;
  return evaluateBezier(
    [
      nodes[index],
      getControlPoint(nodes, index, offset),
      getControlPoint(nodes, index + 1, -offset),
      nodes[index + 1],
    ],
    position - index,
  );
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}

export function createPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

/** Subdivides each edge, so that the line bends with a non-linear frame. */
export function createSampledLine(...corners: Point[]): string {
  const fractions = createRange(0, 1, SAMPLES_PER_EDGE);
  return createPolyline(
    corners
      .slice(1)
      .flatMap((corner, index) =>
        fractions.map((fraction) => interpolatePoints(corners[index], corner, fraction)),
      ),
  );
}

export function createRectangle(x0: number, x1: number, y0: number, y1: number): string {
  return `${createSampledLine([x0, y0], [x1, y0], [x1, y1], [x0, y1], [x0, y0])}Z`;
}

export function createEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const angles = createRange(0, 2 * Math.PI, 2 * SAMPLES_PER_EDGE);
  return `${createPolyline(angles.map((angle) => [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]))}Z`;
}

/** `path` may use only the absolute commands M, L, Q, C and Z, with "x y" pairs. */
export function projectPath(path: string, frame: Frame): string {
  return path.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, x: string, y: string) =>
    formatPoint(frame.projectPoint([Number(x), Number(y)])),
  );
}
