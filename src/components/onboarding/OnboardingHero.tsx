import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { Button } from '../ui/Button';
import { FadeIn } from '../ui/FadeIn';
import { HeroPanel } from '../ui/HeroPanel';
import { Icon, type IconName } from '../ui/Icon';
import { PrimaryFill } from '../ui/PrimaryFill';

const EMBLEM_SIZE = 124;

interface OnboardingHeroProps {
  icon: IconName;
  /** Omit it on the first step. */
  onBack?: () => void;
}

/** The gradient panel with a step's emblem. It takes the height that the text leaves. */
export function OnboardingHero({ icon, onBack }: OnboardingHeroProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <HeroPanel style={[styles.panel, { paddingTop: insets.top + SPACING.lg }]}>
      <FadeIn key={icon} style={[styles.halo, { backgroundColor: colors.headerTile }]}>
        <View style={styles.emblem}>
          <PrimaryFill borderRadius={RADIUS.pill} />
          <Icon name={icon} size={56} color="onAccent" />
        </View>
      </FadeIn>
      {onBack && (
        <Button
          label={t('common.back')}
          variant="pill"
          icon="chevron-back"
          onPress={onBack}
          style={[styles.backButton, { top: insets.top + SPACING.sm }]}
        />
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.lg },
  halo: { padding: SPACING.xxxl, borderRadius: RADIUS.pill },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backButton: { position: 'absolute', left: GUTTER },
});
