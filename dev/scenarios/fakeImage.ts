import { encodeFakeImage } from '../../test/fakes/image';
import type { ImageKey, SharedImage } from './history';

/** The `ImageFactory` for Node, which has no canvas. Its sizes are those of a phone's photo. */
export function createFakeImage({ severity, orientation }: ImageKey): Promise<SharedImage> {
  const [width, height] = orientation === 'landscape' ? [2048, 1536] : [1536, 2048];
  const image = { width, height, seed: severity };
  return Promise.resolve({
    width,
    height,
    variants: {
      full: encodeFakeImage(image, 600_000),
      standard: encodeFakeImage(image, 70_000),
      strong: encodeFakeImage(image, 20_000),
    },
  });
}
