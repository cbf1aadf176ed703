import type { BodySite } from './bodySite';
import type { DressingUse } from './dressing';
import type { Photo, PhotoInput } from './photo';
import type { ZonedTime } from './time';

/** A step of the six-step scale used for pain and itch. */
export type SymptomLevel = 0 | 1 | 2 | 3 | 4 | 5;

export type SkinCondition =
  | 'blister'
  | 'erosion'
  | 'deep_wound'
  | 'crust'
  | 'epithelialized'
  | 'erythema'
  | 'swelling'
  | 'pus'
  | 'exudate'
  | 'bleeding'
  | 'odor';

interface RecordFields {
  recordedAt: ZonedTime;
  bodySites: BodySite[];
  painLevel: SymptomLevel;
  itchLevel: SymptomLevel | null;
  skinConditions: SkinCondition[];
  note: string;
}

/** One stored wound-care record with its photos and dressings. */
export interface CareRecord extends RecordFields {
  id: number;
  photos: Photo[];
  dressingUses: DressingUse[];
  createdAt: number;
  updatedAt: number;
}

/** Validated values for a new or edited record. */
export interface RecordInput extends RecordFields {
  photos: PhotoInput[];
  dressingUses: { dressingTypeId: number; count: number }[];
}

/** The part of a record that a list row shows. */
export interface RecordSummary {
  id: number;
  recordedAt: ZonedTime;
  bodySites: BodySite[];
  painLevel: SymptomLevel;
  note: string;
  thumbnail: Pick<Photo, 'fileName' | 'isSensitive'> | null;
}

export interface RecordFilter {
  bodySite: BodySite | null;
  painLevel: SymptomLevel | null;
  searchText: string;
}

/** The sort key of the last row of a page. Records sort by local date, instant and id. */
export interface RecordCursor {
  localDate: string;
  epochMs: number;
  id: number;
}

export interface RecordPage {
  records: RecordSummary[];
  nextCursor: RecordCursor | null;
}
