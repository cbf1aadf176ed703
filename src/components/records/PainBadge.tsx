import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAIN_COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../state/theme';
import type { SymptomLevel } from '../../types/record';
import { AppText } from '../ui/AppText';

/** `痛み3` on its pain colour. */
export function PainBadge({ level }: { level: SymptomLevel }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, text } = PAIN_COLORS[level];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: colors.painRing }]}>
      <AppText variant="captionStrong" style={{ color: text }}>
        {t('symptoms.pain', { level })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: RADIUS.pill, borderWidth: 1 },
});
