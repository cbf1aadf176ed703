import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { Footnote } from '../settings/Footnote';
import { AppText } from '../ui/AppText';
import { FadeIn } from '../ui/FadeIn';

type OnboardingStepName = 'privacy' | 'notifications' | 'partnerProduct';

/** A step's heading, message and footnote. The heading is announced, since the route stays. */
export function OnboardingText({ stepName }: { stepName: OnboardingStepName }): ReactElement {
  const { t } = useTranslation();
  const title = t(`onboarding.${stepName}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <FadeIn style={styles.text}>
      <AppText variant="captionStrong" color="accent" style={styles.eyebrow}>
        {t(`onboarding.${stepName}.eyebrow`)}
      </AppText>
      <AppText
        variant="screenTitle"
        role="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary">{t(`onboarding.${stepName}.message`)}</AppText>
      <Footnote text={t(`onboarding.${stepName}.note`)} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  text: { gap: 10, paddingHorizontal: 28, paddingTop: 28, paddingBottom: SPACING.lg },
  eyebrow: { letterSpacing: 1 },
  // Nine characters wide, which is where each title's first phrase ends.
  title: { fontSize: 29, lineHeight: 42, maxWidth: 276 },
});
