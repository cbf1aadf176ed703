import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../state/settings';
import { useToday } from '../../state/time';
import { useStartRecord } from '../../state/useStartRecord';
import type { LocalDate } from '../../types/time';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** What can be added on a day: a record or a dose up to today, and a reminder after it. */
export function DayActions({ localDate }: { localDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { partnerProductUser } = useSettings();
  const startRecord = useStartRecord();

  if (localDate > today) {
    return (
      <Button
        label={t('reminders.add')}
        variant="secondary"

        icon="add"
        onPress={() => router.push(`/reminder-form?date=${localDate}`)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label={t('common.newRecord')}

        icon="add"
        onPress={() => startRecord({ date: localDate })}
      />
      {partnerProductUser && (
        <Button
          label={t('calendar.addDose')}
          variant="secondary"

          icon="water-outline"
          onPress={() => router.push(`/dose-form?date=${localDate}`)}
        />
      )}
    </ButtonRow>
  );
}
