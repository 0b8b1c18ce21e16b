export interface Point {
  x: number;
  y: number;
}

/** The content is scaled about the viewport's center, then moved by `x` and `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface Viewport {
  width: number;
  height: number;
}

const MAX_SCALE = 6;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the content by `delta`, but no further than brings its edge to the viewport's edge. */
export function panTransform(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  viewport: Viewport
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + delta.x, -maxX, maxX),
    y: clampValue(y + delta.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`. The content under `focus`, a viewport point, stays there. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  viewport: Viewport
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const offsetFactor = 1 - scale / transform.scale;
  const delta = {
    x: (focus.x - viewport.width / 2 - transform.x) * offsetFactor,
    y: (focus.y - viewport.height / 2 - transform.y) * offsetFactor,
  };
  return panTransform({ ...transform, scale }, delta, viewport);
}
