import { applyZoomChange, INITIAL_ZOOM, MAX_ZOOM } from '../../src/domain/photoZoom';

const PHOTO = { width: 2000, height: 1000 };
const VIEWPORT = { width: 400, height: 600 };

test('the scale stops at MAX_ZOOM', () => {
  expect(applyZoomChange(INITIAL_ZOOM, { scaleFactor: 100 }, PHOTO, VIEWPORT).scale).toBe(MAX_ZOOM);
});

test('a move stops at the edge of the photo, and does nothing along an axis that fits', () => {
  const zoom = applyZoomChange(
    INITIAL_ZOOM,
    { scaleFactor: 2, deltaX: 999, deltaY: 999 },
    PHOTO,
    VIEWPORT,
  );

  expect(zoom).toEqual({ scale: 2, offsetX: 200, offsetY: 0 });
});

test('zooming out fully centres the photo again', () => {
  const zoom = applyZoomChange(
    { scale: 2, offsetX: 200, offsetY: 0 },
    { scaleFactor: 0.5 },
    PHOTO,
    VIEWPORT,
  );

  expect(zoom).toEqual(INITIAL_ZOOM);
});
