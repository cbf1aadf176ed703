import type { Clock } from '../clock';

export const clock: Clock = {
  getCurrentTime: () => Date.now(),
  // getTimezoneOffset counts minutes west of UTC. Subtracting avoids -0 in UTC itself.
  getUtcOffsetMinutes: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
};
