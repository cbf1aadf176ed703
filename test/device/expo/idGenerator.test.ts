import { createIdGenerator } from '../../../src/device/expo/idGenerator';

const idGenerator = createIdGenerator({
  getCurrentTime: () => 1_800_000_000_000,
  getUtcOffsetMinutes: () => 540,
});

test('generates an id that is safe in a file name', () => {
  expect(idGenerator.generateId()).toMatch(/^[0-9a-z-]+$/);
});

test('generates distinct ids within one millisecond', () => {
  const ids = Array.from({ length: 1000 }, idGenerator.generateId);

  expect(new Set(ids).size).toBe(1000);
});
