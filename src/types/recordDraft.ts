import type { BodySite } from './bodySite';
import type { PhotoInput } from './photo';
import type { SkinCondition, SymptomLevel } from './record';
import type { ZonedTime } from './time';

/** A picked photo that has not been imported yet. */
export interface PendingPhoto {
  /** The relative name of its source file, without the suffix. */
  fileName: string;
  exifDateTime: string | null;
}

export interface DraftDressingUse {
  dressingTypeId: number;
  /** As typed, so it may be invalid. */
  countText: string;
}

/** The record form's values, which may be incomplete or invalid. */
export interface RecordDraft {
  /** Null stands for the moment of saving. */
  recordedAt: ZonedTime | null;
  isTimeManual: boolean;
  bodySites: BodySite[];
  /** The previous record's sites, until the user chooses another site. */
  preselectedSites: BodySite[];
  painLevel: SymptomLevel | null;
  itchLevel: SymptomLevel | null;
  skinConditions: SkinCondition[];
  note: string;
  photos: PhotoInput[];
  /** Kept after a failed import, because the photo may be impossible to take again. */
  pendingPhotos: PendingPhoto[];
  dressingUses: DraftDressingUse[];
}

/** A draft as stored. Its time is fixed, so that resuming it later does not move the record. */
export interface DatedRecordDraft extends RecordDraft {
  recordedAt: ZonedTime;
}

export interface DraftEntry {
  /** Null for the draft of a new record. */
  recordId: number | null;
  /** Null if the stored content does not parse. */
  draft: DatedRecordDraft | null;
}
