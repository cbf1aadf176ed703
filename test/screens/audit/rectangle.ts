export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Absorbs subpixel layout and the side bearings of glyphs. */
const TOLERANCE = 1.5;

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.left >= outer.left - TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE
  );
}

export function intersectsRectangle(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
  );
}
