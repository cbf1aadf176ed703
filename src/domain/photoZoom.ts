export const MAX_ZOOM = 4;

export interface Size {
  width: number;
  height: number;
}

/** How a photo is magnified, and how far its centre is from the viewport's, in points. */
export interface PhotoZoom {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export const INITIAL_ZOOM: PhotoZoom = { scale: 1, offsetX: 0, offsetY: 0 };

export interface ZoomChange {
  scaleFactor?: number;
  deltaX?: number;
  deltaY?: number;
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Scales about the viewport's centre, then moves, without taking an edge into the viewport. */
export function applyZoomChange(
  zoom: PhotoZoom,
  { scaleFactor = 1, deltaX = 0, deltaY = 0 }: ZoomChange,
  photo: Size,
  viewport: Size,
): PhotoZoom {
  const scale = clamp(zoom.scale * scaleFactor, 1, MAX_ZOOM);
  const pointsPerPixel =
    scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxOffsetX = Math.max(0, (photo.width * pointsPerPixel - viewport.width) / 2);
  const maxOffsetY = Math.max(0, (photo.height * pointsPerPixel - viewport.height) / 2);
  return {
    scale,
    offsetX: clamp((zoom.offsetX * scale) / zoom.scale + deltaX, -maxOffsetX, maxOffsetX),
    offsetY: clamp((zoom.offsetY * scale) / zoom.scale + deltaY, -maxOffsetY, maxOffsetY),
  };
}
