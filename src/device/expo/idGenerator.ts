import type { Clock } from '../clock';
import type { IdGenerator } from '../idGenerator';

/** Ids name private files. They must be unique but need not be unpredictable. */
export function createIdGenerator(clock: Clock): IdGenerator {
  return {
    generateId() {
      const randomInteger = Math.floor(Math.random() * Number.MAX_SAFE_INTEGER);
      return `${clock.getCurrentTime().toString(36)}-${randomInteger.toString(36)}`;
    },
  };
}
