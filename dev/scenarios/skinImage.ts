import { PHOTO_ENCODINGS } from '../../src/constants/photoVariants';
import { encodeCanvasJpeg, getCanvasContext } from '../standIns/imageProcessor';
import type { ImageKey, SharedImage } from './history';

type Context = OffscreenCanvasRenderingContext2D;

/** Smaller than a phone's photo, because every load of the scenario encodes these. */
const LONG_EDGE = 1280;
const SHORT_EDGE = 960;

/** Soft shapes are drawn small and enlarged, which is much faster. */
const SKETCH_SCALE = 0.2;
const GRAIN_TILE_EDGE = 128;
const PATCH_LOBE_COUNT = 7;

/** `color` is `red, green, blue`. */
function drawSpot(
  context: Context,
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity: number,
): void {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, `rgba(${color}, ${opacity})`);
  gradient.addColorStop(0.5, `rgba(${color}, ${opacity * 0.6})`);
  gradient.addColorStop(1, `rgba(${color}, 0)`);
  context.fillStyle = gradient;
  context.fillRect(x - radius, y - radius, radius * 2, radius * 2);
}

function drawSketch(width: number, height: number, severity: number): OffscreenCanvas {
  const sketch = new OffscreenCanvas(width * SKETCH_SCALE, height * SKETCH_SCALE);
  const context = getCanvasContext(sketch);
  context.scale(SKETCH_SCALE, SKETCH_SCALE);
  context.fillStyle = '#DFAE8F';
  context.fillRect(0, 0, width, height);
  drawSpot(context, width * 0.35, height * 0.3, LONG_EDGE * 0.85, '247, 218, 195', 0.95);

  const radius = 80 + severity * 42;
  drawSpot(context, width / 2, height / 2, radius * 1.7, '228, 146, 136', 0.5);
  for (let index = 0; index < PATCH_LOBE_COUNT; index += 1) {
    const angle = index * 2.4 + width;
    const distance = radius * (0.2 + (index % 3) * 0.17);
    const x = width / 2 + Math.cos(angle) * distance;
    const y = height / 2 + Math.sin(angle) * distance * 0.8;
    drawSpot(context, x, y, radius * 0.62, '203, 100, 100', 0.12 + severity * 0.06);
  }
  return sketch;
}

function drawGrainTile(): OffscreenCanvas {
  const tile = new OffscreenCanvas(GRAIN_TILE_EDGE, GRAIN_TILE_EDGE);
  const pixels = new ImageData(GRAIN_TILE_EDGE, GRAIN_TILE_EDGE);
  for (let offset = 0; offset < pixels.data.length; offset += 4) {
    // The fraction of a large multiple of a sine is noise that is the same on every run.
    const noise = Math.abs((Math.sin(offset) * 43_758) % 1);
    pixels.data.set([120, 70, 50, noise * 26], offset);
  }
  getCanvasContext(tile).putImageData(pixels, 0, 0);
  return tile;
}

/** Draws skin with a reddened patch that grows with `severity`. */
export async function createSkinImage({ severity, orientation }: ImageKey): Promise<SharedImage> {
  const [width, height] =
    orientation === 'landscape' ? [LONG_EDGE, SHORT_EDGE] : [SHORT_EDGE, LONG_EDGE];
  const canvas = new OffscreenCanvas(width, height);
  const context = getCanvasContext(canvas);
  context.drawImage(drawSketch(width, height, severity), 0, 0, width, height);
  context.fillStyle = context.createPattern(drawGrainTile(), 'repeat') ?? 'transparent';
  context.fillRect(0, 0, width, height);

  const [full, standard, strong] = await Promise.all([
    encodeCanvasJpeg(canvas, PHOTO_ENCODINGS.full),
    encodeCanvasJpeg(canvas, PHOTO_ENCODINGS.standard),
    encodeCanvasJpeg(canvas, PHOTO_ENCODINGS.strong),
  ]);
  return {
    width,
    height,
    variants: { full: full.bytes, standard: standard.bytes, strong: strong.bytes },
  };
}
