import type { ChangeEvent, ReactElement } from 'react';

import { RADIUS, SPACING, TARGET_SIZE } from '../../src/constants/layout';
import { TYPOGRAPHY } from '../../src/constants/typography';
import type { DateTimePickerProps } from '../../src/device/dateTimePicker';
import { formatTime } from '../../src/domain/dateFormat';
import { MINUTE_MS } from '../../src/domain/time';

/** The browser's date or time input, in place of the system picker. */
export function BrowserDateTimePicker({
  mode,
  value,
  colors,
  onChange,
}: DateTimePickerProps): ReactElement {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.value === '' || !target.validity.valid) return;
    onChange(
      mode === 'date'
        ? { ...value, localDate: target.value }
        : { ...value, minuteOfDay: target.valueAsNumber / MINUTE_MS },
    );
  }

  return (
    <input
      type={mode}
      data-system-picker
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={mode === 'date' ? value.localDate : formatTime(value).padStart(5, '0')}
      onChange={handleChange}
      style={{
        minHeight: TARGET_SIZE.regular,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.accent}`,
        borderRadius: RADIUS.input,
        background: 'none',
        color: colors.text,
        colorScheme: colors.scheme,
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.body.fontSize,
      }}
    />
  );
}
