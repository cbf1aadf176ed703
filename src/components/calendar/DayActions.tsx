import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../state/settings';
import { useToday } from '../../state/time';
import { useStartRecord } from '../../state/useStartRecord';
import type { LocalDate } from '../../types/time';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** Adds a record or a dose on a day up to today, and a reminder on a later day. */
export function DayActions({ localDate }: { localDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { partnerProductUser } = useSettings();
  const startRecord = useStartRecord();

  if (localDate > today) {
    return (
      <Button
        label={t('reminders.add')}
        icon="add"
        onPress={() => router.navigate(`/reminder-form?date=${localDate}`)}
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
          onPress={() => router.navigate(`/dose-form?date=${localDate}`)}
        />
      )}
    </ButtonRow>
  );
}
