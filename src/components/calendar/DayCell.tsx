import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { describeDay } from '../../domain/dayDescription';
import { useColors } from '../../state/theme';
import { useToday } from '../../state/time';
import type { DaySummary } from '../../types/day';
import type { LocalDate } from '../../types/time';
import { Control } from '../ui/Control';
import { DayMarks } from './DayMarks';

/** The largest scale at which `31日` fits a seventh of a 320 pt screen. */
const MAX_TITLE_SCALE = 1.25;

interface DayCellProps {
  localDate: LocalDate;
  /** Undefined while the month loads. */
  summary: DaySummary | undefined;
  isSelected: boolean;
  onPress: () => void;
}

/** One day of the month grid. Its hint says in words what its marks show. */
export function DayCell({ localDate, summary, isSelected, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const isToday = localDate === today;
  return (
    <Control
      label={t('calendar.day', { day: parseISO(localDate).getDate() })}
      hint={describeDay(localDate, summary, today)}
      isSelected={isSelected}
      onPress={onPress}
      titleProps={{
        variant: 'captionStrong',
        color: isToday ? 'onAccent' : 'text',
        maxFontSizeMultiplier: MAX_TITLE_SCALE,
      }}
      style={[
        styles.cell,
        isSelected
          ? { backgroundColor: colors.selected, borderColor: colors.accent }
          : { borderColor: colors.card },
      ]}
    >
      {(title) => (
        <>
          <View style={[styles.title, isToday && { backgroundColor: colors.accent }]}>{title}</View>
          {summary && <DayMarks summary={summary} />}
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minWidth: 0,
    minHeight: 52,
    alignItems: 'center',
    gap: 1,
    paddingTop: 2,
    paddingBottom: 1,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  title: { alignItems: 'center', width: '90%', maxWidth: 44, borderRadius: RADIUS.pill },
});
