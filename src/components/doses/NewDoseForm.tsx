import { useState, type ReactElement } from 'react';

import { resolveWallTime } from '../../domain/time';
import { getCurrentWallTime } from '../../services/getCurrentWallTime';
import { useDependencies } from '../../state/dependencies';
import type { LocalDate } from '../../types/time';
import { DoseForm } from './DoseForm';

/** The form for a dose that was not logged on `date`. It starts at the current time of day. */
export function NewDoseForm({ date }: { date: LocalDate }): ReactElement {
  const { clock } = useDependencies();
  const [givenAt] = useState(() => {
    const { minuteOfDay } = getCurrentWallTime(clock);
    return resolveWallTime({ localDate: date, minuteOfDay }, clock);
  });
  return <DoseForm id={null} initialValues={{ givenAt, note: '' }} />;
}
