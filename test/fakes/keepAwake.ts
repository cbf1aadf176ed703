import type { KeepAwake } from '../../src/device/keepAwake';

export interface FakeKeepAwake extends KeepAwake {
  /** The screen stays on while this is above 0. */
  activeTaskCount: number;
  startedTaskCount: number;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    activeTaskCount: 0,
    startedTaskCount: 0,
    runAwake: async (task) => {
      keepAwake.startedTaskCount += 1;
      keepAwake.activeTaskCount += 1;
      try {
        return await task();
      } finally {
        keepAwake.activeTaskCount -= 1;
      }
    },
  };
  return keepAwake;
}
