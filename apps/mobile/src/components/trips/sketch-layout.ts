import { RADIANS_PER_DEGREE, type LatLng } from '@rural-cargo/shared/geo';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

/** Room round the drawing, so that a label fits beside a mark at its edge. */
const MARGIN = { x: 36, y: 40 };
/** About 1 km: a single spot is not blown up to fill the frame. */
const SMALLEST_SPAN_DEGREES = 0.01;
const LINE_STEP = 5;
const LABEL_DISTANCES = [3, 14, 28];
const SIDES = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** Maps the ground into the frame: north up, centred, with one scale for both directions. */
export function fitToFrame(points: readonly LatLng[], frame: Size): (point: LatLng) => Point {
  const lat = extent(points.map((point) => point.lat));
  const lng = extent(points.map((point) => point.lng));
  const narrowing = Math.cos(lat.middle * RADIANS_PER_DEGREE);
  const scale = Math.min(
    (frame.width - 2 * MARGIN.x) / (lng.span * narrowing),
    (frame.height - 2 * MARGIN.y) / lat.span,
  );
  return (point) => ({
    x: frame.width / 2 + (point.lng - lng.middle) * narrowing * scale,
    y: frame.height / 2 - (point.lat - lat.middle) * scale,
  });
}

function extent(values: number[]): { middle: number; span: number } {
  const least = Math.min(...values);
  const most = Math.max(...values);
  return { middle: (least + most) / 2, span: Math.max(most - least, SMALLEST_SPAN_DEGREES) };
}

interface Mark {
  at: Point;
  radius: number;
  /** Left out for a mark with no name, and until the name is measured. */
  label?: Size;
  /** Better unnamed than named over the line or beside another mark. */
  minor?: boolean;
}

/**
 * A box for each mark's label, inside the frame and clear of marks and other labels, and off the
 * line where it can be. Earlier marks choose first; a label with no room gets null.
 */
export function placeLabels(
  marks: readonly Mark[],
  line: readonly Point[],
  frame: Size,
): (Box | null)[] {
  const taken = marks.map(({ at, radius }) => boxAround(at, radius));
  const road = pointsAlong(line).map((point) => boxAround(point, 2));
  return marks.map((mark) => {
    const free = placesBeside(mark, frame).filter((box) => !touchesAny(box, taken));
    const clear = free.filter((box) => !touchesAny(box, road));
    const plain = clear.find((box) => marks.every(({ at }) => gap(box, at) >= gap(box, mark.at)));
    const chosen = mark.minor ? plain : (plain ?? clear[0] ?? free[0]);
    if (chosen) taken.push(chosen);
    return chosen ?? null;
  });
}

/** Nearest first. */
function placesBeside({ at, radius, label }: Mark, frame: Size): Box[] {
  if (!label || label.width > frame.width || label.height > frame.height) return [];
  return LABEL_DISTANCES.flatMap((distance) =>
    SIDES.map(([right, down]) => {
      const reach = (radius + distance) / Math.hypot(right, down);
      const x = at.x + right * reach + ((right - 1) * label.width) / 2;
      const y = at.y + down * reach + ((down - 1) * label.height) / 2;
      return {
        ...label,
        x: Math.min(Math.max(x, 0), frame.width - label.width),
        y: Math.min(Math.max(y, 0), frame.height - label.height),
      };
    }),
  );
}

function pointsAlong(line: readonly Point[]): Point[] {
  return line.flatMap((to, index) => {
    const from = line[index - 1] ?? to;
    const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / LINE_STEP);
    return Array.from({ length: steps }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    }));
  });
}

function boxAround({ x, y }: Point, radius: number): Box {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

function gap(box: Box, { x, y }: Point): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

function touchesAny(box: Box, others: readonly Box[]): boolean {
  return others.some(
    (other) =>
      box.x < other.x + other.width &&
      other.x < box.x + box.width &&
      box.y < other.y + other.height &&
      other.y < box.y + box.height,
  );
}
