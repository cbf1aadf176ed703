import type { Page } from '@playwright/test';

import type { PreviewApp } from './app';

/**
 * Returns a 2400×1800 JPEG of mottled skin that differs for each `seed`. Unlike a smooth gradient,
 * it compresses about as well as a close-up photo. The browser encodes it, for speed.
 */
async function createTexturedPhoto(page: Page, seed: number, grainPixels: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    ({ photoSeed, grain }) => {
      const texture = new ImageData(2400 / grain, 1800 / grain);
      for (let offset = 0; offset < texture.data.length; offset += 4) {
        const shade = 40 * Math.abs((Math.sin(offset + photoSeed / 100) * 43_758) % 1);
        texture.data.set([236 - shade, 196 - shade, 170 - shade, 255], offset);
      }
      const tile = new OffscreenCanvas(texture.width, texture.height);
      tile.getContext('2d')?.putImageData(texture, 0, 0);
      const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
      canvas.getContext('2d')?.drawImage(tile, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg', 0.9);
    },
    { photoSeed: seed, grain: grainPixels },
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

interface TexturedRecords {
  notes: string[];
  photosPerRecord: number;
  /** The side of one spot of the texture. A smaller value gives a larger file. */
  grainPixels: number;
}

/** Saves one record for each of `notes` through the form. No two photos are equal. */
export async function saveTexturedRecords(
  app: PreviewApp,
  { notes, photosPerRecord, grainPixels }: TexturedRecords,
): Promise<void> {
  for (const [recordIndex, note] of notes.entries()) {
    const photos: Buffer[] = [];
    for (let position = 0; position < photosPerRecord; position += 1) {
      const seed = recordIndex * photosPerRecord + position;
      photos.push(await createTexturedPhoto(app.page, seed, grainPixels));
    }
    await app.pressControl('新しい記録');
    // Later records start with this site selected.
    if (recordIndex === 0) await app.pressControl('左手');
    await app.pressControl('痛み3');
    await app.typeText('メモ', note);
    await app.chooseFiles('写真を選ぶ', photos);
    await app.getControl(`写真${photosPerRecord}`).waitFor({ timeout: 0 });
    await app.pressControl('保存');
  }
}
