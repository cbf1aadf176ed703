import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { MINUTE_MS, toZonedTime } from '../domain/time';
import type { LocalDate } from '../types/time';
import { useDependencies } from './dependencies';
import { useForegroundEffect } from './useForegroundEffect';

// Two contexts, so that a screen that needs only the date does not render every minute.
const CurrentTimeContext = createContext(0);
const TodayContext = createContext<LocalDate>('');

/** Reads the clock at the start of each minute and on return to the foreground. */
export function TimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => toZonedTime(clock.getCurrentTime(), clock));

  useForegroundEffect(() => setNow(toZonedTime(clock.getCurrentTime(), clock)));
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(toZonedTime(clock.getCurrentTime(), clock)),
      MINUTE_MS - (now.epochMs % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [clock, now]);

  return (
    <TodayContext value={now.localDate}>
      <CurrentTimeContext value={now.epochMs}>{children}</CurrentTimeContext>
    </TodayContext>
  );
}

export function useToday(): LocalDate {
  return useContext(TodayContext);
}

/** Returns the time for display, up to a minute old. To store a time, read the clock. */
export function useCurrentTime(): number {
  return useContext(CurrentTimeContext);
}
