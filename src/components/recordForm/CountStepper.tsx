import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { RADIUS, SPACING, TARGET_SIZE } from '../../constants/layout';
import { MAX_DRESSING_USE_COUNT } from '../../constants/limits';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/typography';
import { formatDressingCount } from '../../domain/labels';
import { parseDressingCount } from '../../domain/recordForm';
import { useColors, useScheme } from '../../state/theme';
import type { DressingUnit } from '../../types/dressing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface CountStepperProps {
  countText: string;
  unit: DressingUnit;
  onChange: (countText: string) => void;
}

/** 減らす and 増やす around a count that can also be typed. */
export function CountStepper({ countText, unit, onChange }: CountStepperProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  // The input is uncontrolled, so a step replaces its text by giving it a new key.
  const [field, setField] = useState({ key: 0, text: countText });
  const count = parseDressingCount(countText) ?? 0;

  function stepCount(step: number): void {
    const text = String(count + step);
    setField({ key: field.key + 1, text });
    onChange(text);
    AccessibilityInfo.announceForAccessibility(formatDressingCount(count + step, unit));
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('recordForm.dressings.decrease')}
        variant="secondary"
        size="large"
        icon="remove"
        isDisabled={count === 0}
        onPress={() => stepCount(-1)}
        style={styles.button}
      />
      <View style={styles.field}>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('recordForm.dressings.used')}
        </AppText>
        <TextInput
          key={field.key}
          aria-label={t('recordForm.dressings.used')}
          defaultValue={field.text}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { color: colors.text, borderColor: colors.inputBorder }]}
        />
      </View>
      <Button
        label={t('recordForm.dressings.increase')}
        variant="secondary"
        size="large"
        icon="add"
        isDisabled={count === MAX_DRESSING_USE_COUNT}
        onPress={() => stepCount(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  button: { flexGrow: 1, gap: 2, paddingHorizontal: 6 },
  field: { flexGrow: 1, minWidth: 64, gap: 2 },
  input: {
    width: 0,
    minWidth: '100%',
    minHeight: TARGET_SIZE.large,
    fontFamily: TYPOGRAPHY.figure.fontFamily,
    fontSize: TYPOGRAPHY.figure.fontSize,
    textAlign: 'center',
    padding: 0,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
});
