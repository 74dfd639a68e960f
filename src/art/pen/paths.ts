/**
 * SVG path data on a square canvas. Only absolute M, L, C, Q and Z are used, so every two numbers
 * are a point, and shapes can be moved and joined into one node before anything is rendered.
 */
export type PathData = string;

export const CANVAS = 120;
export const GROUND = 110;

type Point = readonly [x: number, y: number];

/** Where a part goes: its origin, then its scale and its clockwise turn in degrees. */
export type Spot = readonly [x: number, y: number, scale?: number, turn?: number];

const POINT = /([A-Z]?) ?(-?[\d.]+) ?(-?[\d.]+)/g;
const ANCHOR = /(-?[\d.]+)([ -]+[\d.]+)(?=[A-Z]|$)/g;
const CIRCLE = 'M0-1C.552-1 1-.552 1 0C1 .552 .552 1 0 1C-.552 1-1 .552-1 0C-1-.552-.552-1 0-1Z';

const rounded = (value: number): number => Math.round(value * 100) / 100;

export const mapPoints = (path: PathData, move: (x: number, y: number) => Point): PathData =>
  path.replace(POINT, (_, command: string, x: string, y: string) => {
    const [movedX, movedY] = move(+x, +y);
    return `${command || ' '}${rounded(movedX)} ${rounded(movedY)}`;
  });

export function placed(path: PathData, ...spots: readonly Spot[]): PathData {
  return spots
    .map(([left, top, scale = 1, turn = 0]) => {
      const cos = scale * Math.cos((turn * Math.PI) / 180);
      const sin = scale * Math.sin((turn * Math.PI) / 180);
      return mapPoints(path, (x, y) => [left + x * cos - y * sin, top + x * sin + y * cos]);
    })
    .join('');
}

export const flipped = (path: PathData, axis = CANVAS / 2): PathData =>
  mapPoints(path, (x, y) => [2 * axis - x, y]);

/** The path and its mirror image. */
export const pair = (path: PathData, axis?: number): PathData => path + flipped(path, axis);

export const oval = (left: number, top: number, radiusX: number, radiusY = radiusX): PathData =>
  mapPoints(CIRCLE, (x, y) => [left + x * radiusX, top + y * radiusY]);

export const dots = (...all: readonly (readonly [x: number, y: number, r: number])[]): PathData =>
  all.map(([x, y, radius]) => oval(x, y, radius)).join('');

export function box(x: number, y: number, width: number, height: number, round: number): PathData {
  const [right, bottom] = [x + width, y + height];
  return (
    `M${x + round} ${y}L${right - round} ${y}Q${right} ${y} ${right} ${y + round}` +
    `L${right} ${bottom - round}Q${right} ${bottom} ${right - round} ${bottom}` +
    `L${x + round} ${bottom}Q${x} ${bottom} ${x} ${bottom - round}` +
    `L${x} ${y + round}Q${x} ${y} ${x + round} ${y}Z`
  );
}

/** Copies of a path, turned evenly around the spot. */
export const wheel = (path: PathData, count: number, [x, y, scale, turn = 0]: Spot): PathData =>
  Array.from({ length: count }, (_, index) =>
    placed(path, [x, y, scale, turn + (index * 360) / count]),
  ).join('');

/** Each shape, shrunk towards a light at its upper left. What it uncovers is the shadow. */
export const litSide = (path: PathData): PathData =>
  path.replace(/M[^M]+/g, (shape) => {
    const anchors = [...shape.matchAll(ANCHOR)];
    const across = (axis: 1 | 2, share: number): number => {
      const values = anchors.map((anchor) => Number(anchor[axis]));
      return Math.min(...values) * (1 - share) + Math.max(...values) * share;
    };
    const [lightX, lightY] = [across(1, 0.25), across(2, 0.12)];
    return mapPoints(shape, (x, y) => [lightX + (x - lightX) * 0.91, lightY + (y - lightY) * 0.88]);
  });
