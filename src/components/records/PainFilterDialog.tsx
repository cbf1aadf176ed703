import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TARGET_SIZE } from '../../constants/layout';
import { SYMPTOM_LEVELS } from '../../constants/symptoms';
import type { SymptomLevel } from '../../types/record';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Divider } from '../ui/Divider';
import { WrapRow } from '../ui/WrapRow';

interface PainFilterDialogProps {
  /** Null means all levels. */
  value: SymptomLevel | null;
  onSelect: (level: SymptomLevel | null) => void;
  onCancel: () => void;
}

/** Chooses one pain level, or all, to filter by. */
export function PainFilterDialog({
  value,
  onSelect,
  onCancel,
}: PainFilterDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('records.list.filterByPain')} onDismiss={onCancel}>
      <Chip
        label={t('records.list.allPainLevels')}
        isSelected={value === null}
        onPress={() => onSelect(null)}
      />
      <Divider />
      <WrapRow>
        {SYMPTOM_LEVELS.map((level) => (
          <Chip
            key={level}
            label={t('symptoms.pain', { level })}
            hint={t(`symptoms.levels.${level}`)}
            isSelected={level === value}
            onPress={() => onSelect(level)}
            style={styles.chip}
          />
        ))}
      </WrapRow>
      <Divider />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '30%', minHeight: TARGET_SIZE.large },
});
