import { encode } from 'jpeg-js';

const COLOR_CHANNELS = [
  { skin: 236, wound: 204 },
  { skin: 196, wound: 108 },
  { skin: 170, wound: 104 },
];

/** Returns a real JPEG of a red patch on skin. Each `index` gives different bytes. */
export function createTestPhoto(index: number, width = 800, height = 600): Buffer {
  const data = Buffer.alloc(width * height * 4);
  const radius = Math.min(width, height) * (0.2 + (index % 5) * 0.04) + index / 5;
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex += 1) {
    const offsetX = (pixelIndex % width) - width / 2;
    const offsetY = Math.floor(pixelIndex / width) - height / 2;
    const redness = Math.exp(-(offsetX ** 2 + offsetY ** 2) / radius ** 2);
    COLOR_CHANNELS.forEach(({ skin, wound }, channel) => {
      data[pixelIndex * 4 + channel] = skin + (wound - skin) * redness;
    });
  }
  return encode({ data, width, height }, 90).data;
}
