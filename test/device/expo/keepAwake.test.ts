import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '../../../src/device/expo/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const activeTags = new Set<string | undefined>();

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
});

test('holds the lock only while the task runs', async () => {
  const lockCountDuringTask = await keepAwake.runAwake(async () => activeTags.size);

  expect([lockCountDuringTask, activeTags.size]).toEqual([1, 0]);
});

test('releases the lock when the task rejects', async () => {
  await expect(keepAwake.runAwake(() => Promise.reject(new Error('Failed')))).rejects.toThrow(
    'Failed',
  );

  expect(activeTags.size).toBe(0);
});

test('keeps the lock of a task when an overlapping one ends', async () => {
  const lockCount = await keepAwake.runAwake(async () => {
    await keepAwake.runAwake(() => Promise.resolve());
    return activeTags.size;
  });

  expect(lockCount).toBe(1);
});

test("returns the task's result when the native calls reject", async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('No current activity'));
  jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('No current activity'));

  expect(await keepAwake.runAwake(async () => 'done')).toBe('done');
});
