interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The content is scaled about the view's center, then translated by `x` and `y`. */
interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the content by `change`, but never so far that it stops covering the view. */
export function applyPan({ scale, x, y }: Zoom, change: Point, size: Size): Zoom {
  'worklet';
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return { scale, x: clamp(x + change.x, -maxX, maxX), y: clamp(y + change.y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` where it is. */
export function applyScale(zoom: Zoom, factor: number, focalPoint: Point, size: Size): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + size.width / 2 - focalPoint.x) * growth,
    y: (zoom.y + size.height / 2 - focalPoint.y) * growth,
  };
  return applyPan({ ...zoom, scale }, change, size);
}
