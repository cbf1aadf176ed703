/** A calendar day as `yyyy-MM-dd`. Values sort and compare as strings. */
export type LocalDate = string;

/** A date and time as a clock on the wall shows it, with no time zone. */
export interface WallTime {
  localDate: LocalDate;
  /** Minutes after midnight, 0 to 1439. */
  minuteOfDay: number;
}

/** An instant with the offset and date that applied then, so it reads the same in any time zone. */
export interface ZonedTime {
  epochMs: number;
  utcOffsetMinutes: number;
  localDate: LocalDate;
}

/** A range of days that includes both ends. */
export interface Period {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface TimeZone {
  /** Minutes east of UTC at `epochMs`: 540 in Tokyo. */
  getUtcOffsetMinutes: (epochMs: number) => number;
}
