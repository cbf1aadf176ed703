import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addLocalMonths } from '../../domain/time';
import { useToday } from '../../state/time';
import type { LocalDate } from '../../types/time';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface MonthButtonsProps {
  selectedDate: LocalDate;
  /** Receives any date in the month to show. */
  onSelectMonth: (localDate: LocalDate) => void;
}

/** 前の月, 今月 and 次の月. They keep their positions whatever the length of the month's title. */
export function MonthButtons({ selectedDate, onSelectMonth }: MonthButtonsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ButtonRow>
      <Button
        label={t('calendar.previousMonth')}
        variant="link"
        icon="chevron-back"
        onPress={() => onSelectMonth(addLocalMonths(selectedDate, -1))}
      />
      <Button
        label={t('calendar.currentMonth')}
        variant="link"
        onPress={() => onSelectMonth(today)}
      />
      <Button
        label={t('calendar.nextMonth')}
        variant="link"
        trailingIcon="chevron-forward"
        onPress={() => onSelectMonth(addLocalMonths(selectedDate, 1))}
      />
    </ButtonRow>
  );
}
