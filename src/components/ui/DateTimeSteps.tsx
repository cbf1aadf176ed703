import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addLocalDays, addLocalMonths, addWallMinutes } from '../../domain/time';
import type { WallTime } from '../../types/time';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

function addDays(value: WallTime, dayCount: number): WallTime {
  return { ...value, localDate: addLocalDays(value.localDate, dayCount) };
}

function addMonths(value: WallTime, monthCount: number): WallTime {
  return { ...value, localDate: addLocalMonths(value.localDate, monthCount) };
}

const STEPS = {
  date: [
    { unit: 'Day', add: addDays, amount: 1 },
    { unit: 'Week', add: addDays, amount: 7 },
    { unit: 'Month', add: addMonths, amount: 1 },
  ],
  time: [
    { unit: 'Hour', add: addWallMinutes, amount: 60 },
    { unit: 'TenMinutes', add: addWallMinutes, amount: 10 },
    { unit: 'Minute', add: addWallMinutes, amount: 1 },
  ],
} as const;

interface DateTimeStepsProps {
  mode: 'date' | 'time';
  value: WallTime;
  onChange: (value: WallTime) => void;
}

/** Labelled buttons that move a date or time, since voice cannot reach the system picker's days. */
export function DateTimeSteps({ mode, value, onChange }: DateTimeStepsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {STEPS[mode].map(({ unit, add, amount }) => (
        <ButtonRow key={unit}>
          <Button
            label={t(`common.dateSteps.previous${unit}`)}
            variant="secondary"
            icon="chevron-back"
            onPress={() => onChange(add(value, -amount))}
          />
          <Button
            label={t(`common.dateSteps.next${unit}`)}
            variant="secondary"
            trailingIcon="chevron-forward"
            onPress={() => onChange(add(value, amount))}
          />
        </ButtonRow>
      ))}
    </>
  );
}
