import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getMonthPeriod, isSameMonth } from '../domain/calendarGrid';
import { formatYearMonth } from '../domain/dateFormat';
import type { LocalDate } from '../types/time';
import { useToday } from './time';

interface CalendarSelection {
  selectedDate: LocalDate;
  selectDate: (localDate: LocalDate) => void;
  /** Selects today if it is in `localDate`'s month, and that month's first day otherwise. */
  selectMonth: (localDate: LocalDate) => void;
}

/** Holds the selected day, whose month the grid shows. A selection of today moves at midnight. */
export function useCalendarSelection(): CalendarSelection {
  const today = useToday();
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);

  function selectDate(localDate: LocalDate): void {
    setOtherDate(localDate === today ? null : localDate);
  }

  function selectMonth(localDate: LocalDate): void {
    selectDate(isSameMonth(localDate, today) ? today : getMonthPeriod(localDate).startDate);
    AccessibilityInfo.announceForAccessibility(formatYearMonth(localDate));
  }

  return { selectedDate: otherDate ?? today, selectDate, selectMonth };
}
