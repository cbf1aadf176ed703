import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { formatDateWithWeekday, formatTime } from '../../domain/dateFormat';
import { useDependencies } from '../../state/dependencies';
import { useColors, useScheme } from '../../state/theme';
import { useToday } from '../../state/time';
import type { WallTime } from '../../types/time';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DateTimeSteps } from './DateTimeSteps';
import { Dialog } from './Dialog';
import { SegmentedControl } from './SegmentedControl';

interface DateTimeDialogProps {
  title: string;
  initialValue: WallTime;
  /** False to choose a date only. */
  hasTime?: boolean;
  onConfirm: (value: WallTime) => void;
  onCancel: () => void;
}

/** Chooses a date, or a date and time, by step buttons or the system picker. */
export function DateTimeDialog({
  title,
  initialValue,
  hasTime = true,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const colors = useColors();
  const scheme = useScheme();
  const today = useToday();
  const [value, setValue] = useState(initialValue);
  const [mode, setMode] = useState<'date' | 'time'>('date');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatValue(wallTime: WallTime): string {
    const date = formatDateWithWeekday(wallTime.localDate, today);
    return hasTime ? date + formatTime(wallTime) : date;
  }

  function changeValue(nextValue: WallTime): void {
    setValue(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Dialog title={title} onDismiss={onCancel}>
      <View style={[styles.value, { backgroundColor: colors.inset }]}>
        <AppText variant="headline" isCentered>
          {formatValue(value)}
        </AppText>
      </View>
      {hasTime && (
        <SegmentedControl
          options={[
            { value: 'date', label: t('common.dateSteps.dateTab') },
            { value: 'time', label: t('common.dateSteps.timeTab') },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      <DateTimeSteps mode={mode} value={value} onChange={changeValue} />
      <Button
        label={t(
          mode === 'date' ? 'common.dateSteps.openDatePicker' : 'common.dateSteps.openTimePicker',
        )}
        variant="link"
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        isExpanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        style={styles.pickerButton}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          colors={{ scheme, accent: colors.accent, text: colors.text }}
          onChange={changeValue}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" size="large" onPress={onCancel} />
        <Button label={t('common.done')} size="large" onPress={() => onConfirm(value)} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  value: { padding: SPACING.lg, borderRadius: RADIUS.input },
  pickerButton: { gap: SPACING.sm },
});
