import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDressingCount, formatInteger } from '../../domain/labels';
import type { DressingStatus } from '../../types/dressing';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Control } from '../ui/Control';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { DressingActions } from './DressingActions';
import { describeStock } from './describeStock';

interface DressingCardProps {
  status: DressingStatus;
  label: string;
  isExpanded: boolean;
  onToggle: () => void;
}

/** An active type with its stock and usage. Expanding it shows its buttons. */
export function DressingCard({
  status,
  label,
  isExpanded,
  onToggle,
}: DressingCardProps): ReactElement {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  const { icon, text, color, fill } = describeStock(status);
  const figures = [
    { caption: t('dressings.fields.stock'), value: status.stock },
    { caption: t('dressings.weekUsage'), value: status.weekCount },
    { caption: t('dressings.monthUsage'), value: status.monthCount },
  ];
  const hintParts = [
    text,
    ...figures.map(({ caption, value }) => `${caption} ${formatDressingCount(value, status.unit)}`),
  ];

  return (
    <View style={cardStyle}>
      <Control
        label={label}
        hint={hintParts.filter(Boolean).join(' ')}
        isExpanded={isExpanded}
        onPress={onToggle}
        titleProps={{ variant: 'bodyStrong' }}
        style={styles.summary}
      >
        {(title) => (
          <>
            <View style={styles.heading}>
              <IconTile name={icon} color={color} fill={fill} />
              <View style={styles.titleLine}>
                {title}
                {text !== null && <Tag text={text} color={color} fill={fill} />}
              </View>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
            </View>
            <View style={styles.figures}>
              {figures.map(({ caption, value }) => (
                <View key={caption} style={styles.figure}>
                  <AppText variant="caption" color="textSecondary">
                    {caption}
                  </AppText>
                  <Figure
                    value={formatInteger(value)}
                    unit={t(`common.dressingUnits.${status.unit}`)}
                  />
                </View>
              ))}
            </View>
          </>
        )}
      </Control>
      {isExpanded && <DressingActions type={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Equal columns at normal text size. A larger figure widens its column, and the row wraps.
  figure: { flexGrow: 1, minWidth: '31%', gap: 2 },
});
