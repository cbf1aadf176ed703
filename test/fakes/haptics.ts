import type { Haptics } from '../../src/device/haptics';

export interface FakeHaptics extends Haptics {
  successCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    successCount: 0,
    playSuccess: () => {
      haptics.successCount += 1;
    },
  };
  return haptics;
}
