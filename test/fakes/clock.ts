import type { Clock } from '../../src/device/clock';

export interface FakeClock extends Clock {
  /** `time` is epoch milliseconds, or an ISO 8601 string with an offset. */
  setTime: (time: number | string) => void;
  advanceTime: (milliseconds: number) => void;
  /** `timeZone` is an IANA name such as `Pacific/Honolulu`. */
  setTimeZone: (timeZone: string) => void;
}

function createOffsetFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
}

/** A clock that is fixed at 2027-01-10 20:15 in Tokyo until it is set or advanced. */
export function createFakeClock(): FakeClock {
  let currentTime = Date.parse('2027-01-10T20:15:00+09:00');
  let offsetFormat = createOffsetFormat('Asia/Tokyo');

  return {
    getCurrentTime: () => currentTime,
    getUtcOffsetMinutes: (epochMs) => {
      // The format ends in `GMT+09:00`, or in `GMT` alone at offset 0.
      const match = /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(epochMs));
      if (!match) return 0;
      const minutes = Number(match[2]) * 60 + Number(match[3]);
      return match[1] === '-' ? -minutes : minutes;
    },
    setTime: (time) => {
      currentTime = typeof time === 'string' ? Date.parse(time) : time;
    },
    advanceTime: (milliseconds) => {
      currentTime += milliseconds;
    },
    setTimeZone: (timeZone) => {
      offsetFormat = createOffsetFormat(timeZone);
    },
  };
}
