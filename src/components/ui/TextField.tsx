import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/typography';
import { useColors, useScheme } from '../../state/theme';
import type { FieldErrorState } from '../../state/useFieldErrors';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

// `value` and `maxLength` break Japanese composition on iOS, so the field is uncontrolled.
interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  /** Both the visible label and the name that voice control listens for. */
  label: string;
  /** `sectionTitle` suits a field that is a section of its own. */
  labelVariant?: 'controlStrong' | 'sectionTitle';
  /** A short remark beside the label. */
  hint?: string;
  error?: FieldErrorState;
}

/** A labelled text input with its error under it. To replace its text, change its `key`. */
export function TextField({
  label,
  labelVariant = 'controlStrong',
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? colors.danger : colors[isFocused ? 'accent' : 'inputBorder'];
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant={labelVariant}>{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor,
            outlineColor: borderColor,
            outlineWidth: isFocused ? 1 : 0,
          },
        ]}
      />
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  input: {
    // A line height would push the text of a single-line input off centre on iOS.
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
});
