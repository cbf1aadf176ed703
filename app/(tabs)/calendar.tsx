import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarLegend } from '../../src/components/calendar/CalendarLegend';
import { MonthButtons } from '../../src/components/calendar/MonthButtons';
import { MonthDialog } from '../../src/components/calendar/MonthDialog';
import { MonthGrid } from '../../src/components/calendar/MonthGrid';
import { SelectedDay } from '../../src/components/calendar/SelectedDay';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { ErrorState } from '../../src/components/ui/ErrorState';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { TabScreen } from '../../src/components/ui/TabScreen';
import { SPACING } from '../../src/constants/layout';
import { getMonthPeriod } from '../../src/domain/calendarGrid';
import { formatYearMonth } from '../../src/domain/dateFormat';
import { readDaySummaries } from '../../src/services/calendar';
import { useServiceQuery } from '../../src/state/queries';
import { useCalendarSelection } from '../../src/state/useCalendarSelection';

/** A month of pain, doses and reminders, over the list of the selected day. */
export default function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedDate, selectDate, selectMonth } = useCalendarSelection();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const period = getMonthPeriod(selectedDate);
  const query = useServiceQuery(['daySummaries', period], (dependencies) =>
    readDaySummaries(dependencies, period),
  );

  return (
    <TabScreen
      title={formatYearMonth(selectedDate)}
      headerAction={
        <Button
          label={t('calendar.chooseMonth')}
          variant="pill"
          trailingIcon="chevron-down"
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      {query.isError ? (
        <ErrorState onRetry={() => void query.refetch()} />
      ) : (
        <ScrollContent>
          <Card style={styles.card}>
            <MonthButtons selectedDate={selectedDate} onSelectMonth={selectMonth} />
            <MonthGrid selectedDate={selectedDate} summaries={query.data} onSelect={selectDate} />
            <CalendarLegend />
          </Card>
          <SelectedDay localDate={selectedDate} summary={query.data?.get(selectedDate)} />
        </ScrollContent>
      )}
      {isDialogOpen && (
        <MonthDialog
          selectedDate={selectedDate}
          onSelect={(localDate) => {
            setIsDialogOpen(false);
            selectMonth(localDate);
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // The card extends into the gutter, which widens each day's touch target.
  card: {
    gap: SPACING.xs,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: 0,
    paddingBottom: SPACING.md,
  },
});
