import type { PhotoVariant } from '../types/photo';

export const PHOTO_VARIANTS: readonly PhotoVariant[] = ['full', 'standard', 'strong'];

export const PHOTO_ENCODINGS: Record<PhotoVariant, { maxLongEdge: number; quality: number }> = {
  full: { maxLongEdge: 2048, quality: 0.85 },
  standard: { maxLongEdge: 1024, quality: 0.6 },
  strong: { maxLongEdge: 640, quality: 0.4 },
};
