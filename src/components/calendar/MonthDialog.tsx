import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { isSameMonth } from '../../domain/calendarGrid';
import { toLocalDate } from '../../domain/time';
import { useColors } from '../../state/theme';
import type { LocalDate } from '../../types/time';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { WrapRow } from '../ui/WrapRow';

const MONTHS_PER_YEAR = 12;

interface MonthDialogProps {
  selectedDate: LocalDate;
  /** Receives the first day of the chosen month. */
  onSelect: (localDate: LocalDate) => void;
  onCancel: () => void;
}

/** Chooses any year and month. */
export function MonthDialog({ selectedDate, onSelect, onCancel }: MonthDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [year, setYear] = useState(parseISO(selectedDate).getFullYear());

  function changeYear(nextYear: number): void {
    setYear(nextYear);
    AccessibilityInfo.announceForAccessibility(t('calendar.year', { year: nextYear }));
  }

  return (
    <Dialog title={t('calendar.chooseMonth')} onDismiss={onCancel}>
      <View style={[styles.year, { backgroundColor: colors.inset }]}>
        <AppText variant="headline" isCentered>
          {t('calendar.year', { year })}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={t('calendar.previousYear')}
          variant="secondary"
          icon="chevron-back"
          onPress={() => changeYear(year - 1)}
        />
        <Button
          label={t('calendar.nextYear')}
          variant="secondary"
          trailingIcon="chevron-forward"
          onPress={() => changeYear(year + 1)}
        />
      </ButtonRow>
      <WrapRow style={styles.months}>
        {Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
          const firstDate = toLocalDate(new Date(year, monthIndex, 1));
          return (
            <Chip
              key={monthIndex}
              label={t('calendar.month', { month: monthIndex + 1 })}
              isSelected={isSameMonth(firstDate, selectedDate)}
              onPress={() => onSelect(firstDate)}
              style={styles.month}
            />
          );
        })}
      </WrapRow>
      <Button label={t('common.cancel')} variant="secondary" size="large" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  year: { padding: SPACING.md, borderRadius: RADIUS.input },
  months: { marginVertical: SPACING.sm },
  month: { flexGrow: 1, minWidth: '31%', paddingHorizontal: SPACING.xs },
});
