import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAIN_COLORS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import type { SymptomLevel } from '../../types/record';
import { AppText } from '../ui/AppText';
import { Control } from '../ui/Control';
import { Icon } from '../ui/Icon';

interface PainButtonProps {
  level: SymptomLevel;
  isSelected: boolean;
  onPress: () => void;
}

/** One step of the pain scale, with its colour and caption. */
export function PainButton({ level, isSelected, onPress }: PainButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const caption = t(`symptoms.levels.${level}`);
  return (
    <Control
      label={t('symptoms.pain', { level })}
      hint={caption}
      isSelected={isSelected}
      onPress={onPress}
      titleProps={{ variant: 'headline', isCentered: true }}
      style={[
        styles.button,
        isSelected
          ? [styles.selected, { backgroundColor: colors.selected, borderColor: colors.accent }]
          : { backgroundColor: colors.card, borderColor: colors.controlBorder },
      ]}
    >
      {(title) => (
        <>
          <View
            style={[
              styles.swatch,
              { backgroundColor: PAIN_COLORS[level].fill, borderColor: colors.painRing },
            ]}
          />
          {title}
          <AppText variant="caption" color="textSecondary" isCentered>
            {caption}
          </AppText>
          {isSelected && (
            <View style={styles.check}>
              <Icon name="checkmark-circle" size={22} />
            </View>
          )}
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '31.4%',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  selected: { padding: SPACING.sm - 1, borderWidth: 2 },
  swatch: {
    width: 32,
    height: 7,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  check: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
