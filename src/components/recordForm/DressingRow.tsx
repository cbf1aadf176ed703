import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDressingCount } from '../../domain/labels';
import { parseDressingCount } from '../../domain/recordForm';
import type { DressingType } from '../../types/dressing';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { CountStepper } from './CountStepper';

interface DressingRowProps {
  label: string;
  type: DressingType;
  countText: string;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (countText: string) => void;
}

/** A dressing type with its stock and the count used. It expands to change the count. */
export function DressingRow({
  label,
  type,
  countText,
  isExpanded,
  onToggle,
  onChange,
}: DressingRowProps): ReactElement {
  const { t } = useTranslation();
  const count = parseDressingCount(countText);
  const description = type.isArchived
    ? t('recordForm.dressings.archived')
    : t('recordForm.dressings.stock', { amount: formatDressingCount(type.stock, type.unit) });
  const amount =
    count === null ? t('recordForm.dressings.invalid') : formatDressingCount(count, type.unit);

  return (
    <View>
      <ListRow
        label={label}
        description={count === null ? amount : description}
        hint={`${t('recordForm.dressings.used')} ${amount} ${description}`}
        isExpanded={isExpanded}
        onPress={onToggle}
        trailing={
          <View style={styles.trailing}>
            {count === null && <Icon name="alert-circle" size={24} color="danger" />}
            {count !== null && count > 0 && (
              <Figure
                size="headline"
                value={String(count)}
                unit={t(`common.dressingUnits.${type.unit}`)}
              />
            )}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
          </View>
        }
      />
      {isExpanded && <CountStepper countText={countText} unit={type.unit} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
