import type { BodySite } from './bodySite';
import type { DoseLog } from './dose';
import type { DressingType } from './dressing';
import type { CareRecord, SymptomLevel } from './record';
import type { ShareOptions } from './share';
import type { LocalDate } from './time';

export interface ReportSite {
  bodySite: BodySite;
  recordCount: number;
  highestPain: SymptomLevel;
  latestPain: SymptomLevel;
  latestDate: LocalDate;
}

export interface DressingSummary {
  type: DressingType;
  usedCount: number;
  dailyAverage: number;
}

export interface ReportSummary {
  recordCount: number;
  /** Per record, rounded to one decimal. */
  averagePain: number;
  highestPain: SymptomLevel;
  doseCount: number;
  /** The days of the period up to the creation date. Daily averages are divided by it. */
  elapsedDayCount: number;
  /** The highest pain of each day that has a record, oldest first. */
  dailyPain: { localDate: LocalDate; level: SymptomLevel }[];
  sites: ReportSite[];
  dressings: DressingSummary[];
}

/** The data of a period that has at least one record. It holds no image. */
export interface Report {
  options: ShareOptions;
  createdOn: LocalDate;
  /** Oldest first, each with only the photos that the PDF includes. */
  records: CareRecord[];
  doses: DoseLog[];
  dressingTypes: DressingType[];
  omittedSensitivePhotoCount: number;
}

/** The records of one PDF file. A report that is not split is part 1 of 1. */
export interface ReportPart {
  partNumber: number;
  partCount: number;
  records: CareRecord[];
}

/** Base64 JPEG data by photo id. A photo whose file is missing has no entry. */
export type ReportImages = ReadonlyMap<number, string>;
