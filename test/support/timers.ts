import { act } from '@testing-library/react-native';

import type { FakeDependencies } from '../fakes';

/** A result reaches the screen one timer after its query, and may mount further queries. */
const UPDATE_ROUND_COUNT = 5;

/** Lets pending queries, mutations and navigation reach the screen. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < UPDATE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Moves the device's clock and the timers of the rendered app together. */
export async function advanceTime(
  { clock }: Pick<FakeDependencies, 'clock'>,
  milliseconds: number,
): Promise<void> {
  clock.advanceTime(milliseconds);
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}
