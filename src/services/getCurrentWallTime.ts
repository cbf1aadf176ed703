import type { Clock } from '../device/clock';
import { toWallTime, toZonedTime } from '../domain/time';
import type { WallTime } from '../types/time';

export function getCurrentWallTime(clock: Clock): WallTime {
  return toWallTime(toZonedTime(clock.getCurrentTime(), clock));
}
