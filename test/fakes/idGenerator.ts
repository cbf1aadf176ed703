import type { IdGenerator } from '../../src/device/idGenerator';

/** Generates `id-1`, `id-2` and so on. */
export function createFakeIdGenerator(): IdGenerator {
  let idCount = 0;
  return {
    generateId: () => {
      idCount += 1;
      return `id-${idCount}`;
    },
  };
}
