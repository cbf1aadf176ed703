import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keepAwake';

let runCount = 0;

export const keepAwake: KeepAwake = {
  async runAwake(task) {
    // Each run has its own tag, so that one that ends does not release another's lock.
    runCount += 1;
    const tag = `task-${runCount}`;
    // Android rejects both calls while it has no activity. That must not fail the task.
    await Promise.allSettled([activateKeepAwakeAsync(tag)]);
    try {
      return await task();
    } finally {
      await Promise.allSettled([deactivateKeepAwake(tag)]);
    }
  },
};
