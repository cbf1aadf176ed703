import type { ZonedTime } from './time';

export interface DoseLog {
  id: number;
  givenAt: ZonedTime;
  note: string;
}

export type DoseInput = Omit<DoseLog, 'id'>;
