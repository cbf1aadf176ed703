import type { TimeZone } from '../types/time';

/** The device's time and time zone. */
export interface Clock extends TimeZone {
  /** Milliseconds since the Unix epoch. */
  getCurrentTime: () => number;
}
