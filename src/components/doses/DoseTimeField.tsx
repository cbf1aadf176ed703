import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDateWithWeekday, formatTime } from '../../domain/dateFormat';
import { useToday } from '../../state/time';
import type { FieldErrorState } from '../../state/useFieldErrors';
import type { WallTime } from '../../types/time';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DateTimeDialog } from '../ui/DateTimeDialog';
import { FieldError } from '../ui/FieldError';
import { IconTile } from '../ui/IconTile';
import { Section } from '../ui/Section';

interface DoseTimeFieldProps {
  value: WallTime;
  error: FieldErrorState | undefined;
  onChange: (value: WallTime) => void;
}

/** The date and time of a dose, with the dialog that changes them. */
export function DoseTimeField({ value, error, onChange }: DoseTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const date = formatDateWithWeekday(value.localDate, today);
  const time = formatTime(value);

  return (
    <Section title={t('doses.form.givenAt')}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <IconTile name="water" size={56} color="dose" fill="doseFill" isRound />
          <View style={styles.text}>
            <AppText variant="control" color="textSecondary">
              {date}
            </AppText>
            <AppText variant="figure">{time}</AppText>
          </View>
        </View>
        <Button
          label={t('doses.form.changeTime')}
          hint={`${date} ${time}`}
          variant="secondary"
          icon="time-outline"
          onPress={() => setIsDialogOpen(true)}
        />
      </Card>
      <FieldError error={error} />
      {isDialogOpen && (
        <DateTimeDialog
          title={t('doses.form.givenAt')}
          initialValue={value}
          onConfirm={(wallTime) => {
            setIsDialogOpen(false);
            onChange(wallTime);
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});
