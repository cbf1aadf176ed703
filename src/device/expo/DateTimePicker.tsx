import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toLocalDate } from '../../domain/time';
import type { WallTime } from '../../types/time';
import type { DateTimePickerProps } from '../dateTimePicker';

function toDate({ localDate, minuteOfDay }: WallTime): Date {
  const date = parseISO(localDate);
  date.setHours(0, minuteOfDay);
  return date;
}

/** Takes from `selection` only the part that the picker's `mode` edits. */
function applySelection({ mode, value }: DateTimePickerProps, selection: Date): WallTime {
  return mode === 'date'
    ? { ...value, localDate: toLocalDate(selection) }
    : { ...value, minuteOfDay: selection.getHours() * 60 + selection.getMinutes() };
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, colors, onChange } = props;
  return (
    <NativeDateTimePicker
      // The days of the inline calendar are reported to be unreachable by assistive technology.
      display="spinner"
      locale="ja-JP"
      mode={mode}
      value={toDate(value)}
      themeVariant={colors.scheme}
      accentColor={colors.accent}
      textColor={colors.text}
      style={styles.iosPicker}
      onValueChange={(_event, selection) => onChange(applySelection(props, selection))}
    />
  );
}

// The library's own Android component opens the dialog again whenever a callback prop changes.
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, value, onChange, onClose } = props;

  const handleClose = useEffectEvent(onClose);
  const handleSelection = useEffectEvent((selection: Date) => {
    onChange(applySelection(props, selection));
    onClose();
  });
  const getInitialDate = useEffectEvent(() => toDate(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      is24Hour: true,
      onValueChange: (_event, selection) => handleSelection(selection),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** The system's picker: wheels on iOS, and on Android a dialog in the native theme's colours. */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } });
