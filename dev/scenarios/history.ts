import type { BodySite } from '../../src/types/bodySite';
import type { DressingTypeInput } from '../../src/types/dressing';
import type { PhotoVariant } from '../../src/types/photo';
import type { RecordInput, SymptomLevel } from '../../src/types/record';

export const DRESSING_TYPES = {
  foam: {
    name: 'フォーム材',
    size: '10×10cm',
    unit: 'sheet',
    stock: 6,
    lowStockAt: 10,
    unitsPerBox: 10,
  },
  gauze: {
    name: 'ガーゼ',
    size: '7.5×10cm',
    unit: 'sheet',
    stock: 48,
    lowStockAt: 10,
    unitsPerBox: 30,
  },
  bandage: { name: '包帯', size: '5cm', unit: 'roll', stock: 22, lowStockAt: 5, unitsPerBox: 10 },
  ointment: {
    name: 'ワセリン',
    size: '100g',
    unit: 'tube',
    stock: 3,
    lowStockAt: 1,
    unitsPerBox: 2,
  },
} satisfies Record<string, DressingTypeInput>;

export type DressingKey = keyof typeof DRESSING_TYPES;

/** Selects one of the few images that all generated photos share. */
export interface ImageKey {
  severity: SymptomLevel;
  orientation: 'landscape' | 'portrait';
}

export interface SharedImage {
  width: number;
  height: number;
  variants: Record<PhotoVariant, Uint8Array>;
}

export type ImageFactory = (key: ImageKey) => Promise<SharedImage>;

/** A record that is dated relative to today. */
export interface RecordTemplate extends Pick<
  RecordInput,
  'painLevel' | 'itchLevel' | 'skinConditions' | 'note'
> {
  daysAgo: number;
  minuteOfDay: number;
  bodySites: BodySite[];
  photos: (ImageKey & { bodySite?: BodySite })[];
  dressingCounts: Partial<Record<DressingKey, number>>;
}
