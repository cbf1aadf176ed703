import { formatStorageSize } from '../../src/domain/backupSize';

test.each([
  [1, '0.1MB'],
  [4_560_000, '4.6MB'],
  [456_000_000, '456MB'],
  [999_600_000, '1.0GB'],
  [31_240_000_000, '31.2GB'],
])('formats %d bytes as %s', (bytes, expected) => {
  expect(formatStorageSize(bytes)).toBe(expected);
});
