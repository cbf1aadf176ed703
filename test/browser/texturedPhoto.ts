import type { Page } from '@playwright/test';

/**
 * Returns a 2400×1800 JPEG of mottled skin that differs for each `seed`. Unlike a smooth gradient,
 * it compresses about as well as a close-up photo. The browser encodes it, for speed.
 */
export async function createTexturedPhoto(page: Page, seed: number): Promise<Buffer> {
  const dataUrl = await page.evaluate((photoSeed) => {
    const texture = new ImageData(240, 180);
    for (let offset = 0; offset < texture.data.length; offset += 4) {
      const shade = 40 * Math.abs((Math.sin(offset + photoSeed / 100) * 43_758) % 1);
      texture.data.set([236 - shade, 196 - shade, 170 - shade, 255], offset);
    }
    const tile = new OffscreenCanvas(texture.width, texture.height);
    tile.getContext('2d')?.putImageData(texture, 0, 0);
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    canvas.getContext('2d')?.drawImage(tile, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.9);
  }, seed);
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}
