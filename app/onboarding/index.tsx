import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';

import {
  NotificationActions,
  PartnerProductActions,
  PrivacyActions,
} from '../../src/components/onboarding/OnboardingActions';
import { OnboardingHero } from '../../src/components/onboarding/OnboardingHero';
import { OnboardingText } from '../../src/components/onboarding/OnboardingText';
import { StepIndicator } from '../../src/components/onboarding/StepIndicator';
import { Screen } from '../../src/components/ui/Screen';
import { GUTTER, SPACING } from '../../src/constants/layout';
import { useDeletionRecovery } from '../../src/state/dataDeletion';

const STEPS = [
  { name: 'privacy', icon: 'lock-closed-outline', previousIndex: null },
  { name: 'notifications', icon: 'notifications-outline', previousIndex: 0 },
  { name: 'partnerProduct', icon: 'water-outline', previousIndex: 1 },
] as const;

/** The first launch: privacy, notifications and the partner-product question. */
export default function OnboardingScreen(): ReactElement {
  const [stepIndex, setStepIndex] = useState<0 | 1 | 2>(0);
  const { name, icon, previousIndex } = STEPS[stepIndex];

  useDeletionRecovery();

  // The steps share one route, so Android's back button would otherwise close the app.
  useEffect(() => {
    if (previousIndex === null) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(previousIndex);
      return true;
    });
    return () => subscription.remove();
  }, [previousIndex]);

  return (
    <Screen>
      <ScrollView key={name} bounces={false} contentContainerStyle={styles.content}>
        <OnboardingHero
          icon={icon}
          onBack={previousIndex === null ? undefined : () => setStepIndex(previousIndex)}
        />
        <OnboardingText stepName={name} />
      </ScrollView>
      <View style={styles.footer}>
        <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
        <View style={styles.actions}>
          {name === 'privacy' && <PrivacyActions onNext={() => setStepIndex(1)} />}
          {name === 'notifications' && <NotificationActions onNext={() => setStepIndex(2)} />}
          {name === 'partnerProduct' && <PartnerProductActions />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { gap: SPACING.xl, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  actions: { gap: SPACING.xs },
});
