import { useState, type ReactElement } from 'react';

import { resolveWallTime, toWallTime, toZonedTime } from '../../domain/time';
import { useDependencies } from '../../state/dependencies';
import type { LocalDate } from '../../types/time';
import { DoseForm } from './DoseForm';

/** The form for a dose that was not logged on `date`. It starts at the current time of day. */
export function NewDoseForm({ date }: { date: LocalDate }): ReactElement {
  const { clock } = useDependencies();
  const [givenAt] = useState(() => {
    const { minuteOfDay } = toWallTime(toZonedTime(clock.getCurrentTime(), clock));
    return resolveWallTime({ localDate: date, minuteOfDay }, clock);
  });
  return <DoseForm id={null} initialValues={{ givenAt, note: '' }} />;
}
