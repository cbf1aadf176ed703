import type { BodySite } from './bodySite';
import type { Photo } from './photo';
import type { SymptomLevel } from './record';
import type { LocalDate } from './time';

export interface SiteSummary {
  bodySite: BodySite;
  recordCount: number;
  lastDate: LocalDate;
  lastPainLevel: SymptomLevel;
}

export interface SiteFigures {
  recordCount: number;
  photoCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** A day's highest levels at one site. */
export interface SiteDay {
  localDate: LocalDate;
  painLevel: SymptomLevel;
  itchLevel: SymptomLevel | null;
}

/** A photo with the pain of its record. */
export interface SitePhoto extends Photo {
  painLevel: SymptomLevel;
}

/** The sort key of a site's photos. */
export interface PhotoCursor {
  takenAt: number;
  id: number;
}

export interface SitePhotoPage {
  photos: SitePhoto[];
  nextCursor: PhotoCursor | null;
}

export type PhotoOrder = 'oldestFirst' | 'newestFirst';

export type ComparisonSlot = 'older' | 'newer';

/** The ids of the photos that the user chose to compare. */
export type ComparisonSelection = Partial<Record<ComparisonSlot, number>>;
