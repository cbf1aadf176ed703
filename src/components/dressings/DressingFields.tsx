import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DRESSING_UNITS } from '../../constants/dressings';
import { SPACING } from '../../constants/layout';
import type { DressingFormValues } from '../../domain/dressingForm';
import type { DressingFormState } from '../../state/useDressingForm';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';

interface DressingFieldsProps {
  form: DressingFormState;
  isNew: boolean;
}

/** The dressing form's fields: what the type is, then its quantities. */
export function DressingFields({ form, isNew }: DressingFieldsProps): ReactElement {
  const { t } = useTranslation();

  function getFieldProps(
    field: Exclude<keyof DressingFormValues, 'unit'>,
  ): ComponentProps<typeof TextField> {
    return {
      label: t(`dressings.fields.${field}`),
      defaultValue: form.initialValues[field],
      error: form.errors[field],
      onChangeText: (text) => form.changeValue(field, text),
    };
  }

  return (
    <>
      <Card>
        <TextField {...getFieldProps('name')} placeholder={t('dressings.form.namePlaceholder')} />
        <TextField
          {...getFieldProps('size')}
          hint={t('common.optional')}
          placeholder={t('dressings.form.sizePlaceholder')}
          autoCapitalize="none"
        />
        <View style={styles.unitField}>
          <AppText variant="controlStrong" style={styles.unitLabel}>
            {t('dressings.fields.unit')}
          </AppText>
          <SegmentedControl
            options={DRESSING_UNITS.map((unit) => ({
              value: unit,
              label: t(`common.dressingUnits.${unit}`),
            }))}
            value={form.values.unit}
            onChange={(unit) => form.changeValue('unit', unit)}
          />
        </View>
      </Card>
      <Card>
        <TextField
          {...getFieldProps('stock')}
          hint={t(isNew ? 'dressings.form.newStockHint' : 'dressings.form.editStockHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          {...getFieldProps('unitsPerBox')}
          hint={t('dressings.form.unitsPerBoxHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          {...getFieldProps('lowStockAt')}
          hint={t('dressings.form.lowStockAtHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  unitField: { gap: 6 },
  unitLabel: { paddingHorizontal: SPACING.xs },
});
