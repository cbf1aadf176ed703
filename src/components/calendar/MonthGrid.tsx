import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { buildMonthGrid, DAYS_PER_WEEK } from '../../domain/calendarGrid';
import { formatWeekday } from '../../domain/dateFormat';
import { useColors } from '../../state/theme';
import type { DaySummary } from '../../types/day';
import type { LocalDate } from '../../types/time';
import { AppText } from '../ui/AppText';
import { DayCell } from './DayCell';

/** Japanese calendars print Sunday in red and Saturday in blue. */
const WEEKEND_COLORS: Record<number, ColorName> = { 0: 'danger', 6: 'dose' };

interface MonthGridProps {
  selectedDate: LocalDate;
  /** Undefined while the month loads. The days are drawn at once and the marks follow. */
  summaries: Map<LocalDate, DaySummary> | undefined;
  onSelect: (localDate: LocalDate) => void;
}

/** The days of `selectedDate`'s month, under the weekday names. */
export function MonthGrid({ selectedDate, summaries, onSelect }: MonthGridProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => (
          <AppText
            key={weekdayIndex}
            variant="caption"
            color={WEEKEND_COLORS[weekdayIndex] ?? 'textSecondary'}
            isCentered
            style={styles.column}
          >
            {formatWeekday(weekdayIndex)}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(selectedDate).map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.week, { borderTopColor: colors.hairline }]}>
          {week.map((localDate, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.column}>
              {localDate !== null && (
                <DayCell
                  localDate={localDate}
                  summary={summaries?.get(localDate)}
                  isSelected={localDate === selectedDate}
                  onPress={() => onSelect(localDate)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', borderTopWidth: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.xs },
  column: { flex: 1 },
});
