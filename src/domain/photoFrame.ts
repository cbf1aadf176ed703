import type { Size } from './photoZoom';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 4 / 3;

/** Returns the aspect ratio of a frame in which both photos, uncropped, cover the same area. */
export function computeSharedAspectRatio(first: Size, second: Size): number {
  const geometricMean = Math.sqrt((first.width / first.height) * (second.width / second.height));
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, geometricMean));
}
