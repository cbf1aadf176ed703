import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';

import { OnboardingHero } from '../../src/components/onboarding/OnboardingHero';
import { OnboardingText } from '../../src/components/onboarding/OnboardingText';
import { StepIndicator } from '../../src/components/onboarding/StepIndicator';
import { Button } from '../../src/components/ui/Button';
import { Screen } from '../../src/components/ui/Screen';
import { GUTTER, SPACING } from '../../src/constants/layout';
import { requestNotificationPermission } from '../../src/services/requestNotificationPermission';
import { useDeletionRecovery } from '../../src/state/dataDeletion';
import { useServiceMutation } from '../../src/state/queries';
import { useUpdateSettings } from '../../src/state/settings';
import { useAction } from '../../src/state/useAction';

const STEPS = [
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'notifications', icon: 'notifications-outline' },
  { name: 'partnerProduct', icon: 'water-outline' },
] as const;

/** The first launch: privacy, notifications and the partner-product question. */
export default function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState<0 | 1 | 2>(0);
  const { name, icon } = STEPS[stepIndex];
  const requestPermission = useServiceMutation(requestNotificationPermission);
  const updateSettings = useUpdateSettings();
  useDeletionRecovery();

  const [allowNotifications, isRequesting] = useAction(async () => {
    await requestPermission();
    setStepIndex(2);
  });
  // The root layout guards its routes on `isOnboardingComplete`, so this also navigates.
  const [completeOnboarding] = useAction((partnerProductUser: boolean) =>
    updateSettings({ partnerProductUser, isOnboardingComplete: true }),
  );

  const showPreviousStep = useCallback(() => setStepIndex(stepIndex === 2 ? 1 : 0), [stepIndex]);
  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        showPreviousStep();
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex, showPreviousStep]),
  );

  return (
    <Screen>
      <ScrollView key={name} bounces={false} contentContainerStyle={styles.content}>
        <OnboardingHero icon={icon} onBack={stepIndex > 0 ? showPreviousStep : undefined} />
        <OnboardingText stepName={name} />
      </ScrollView>
      <View style={styles.footer}>
        <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
        {name === 'privacy' && (
          <View style={styles.actions}>
            <Button
              label={t('onboarding.privacy.next')}
              size="large"
              onPress={() => setStepIndex(1)}
            />
            <Button
              label={t('onboarding.privacy.restore')}
              variant="link"
              size="large"
              onPress={() => router.navigate('/restore')}
            />
          </View>
        )}
        {name === 'notifications' && (
          <View style={styles.actions}>
            <Button
              label={t('onboarding.notifications.allow')}
              size="large"
              isBusy={isRequesting}
              onPress={allowNotifications}
            />
            <Button
              label={t('onboarding.notifications.later')}
              variant="link"
              size="large"
              onPress={() => setStepIndex(2)}
            />
          </View>
        )}
        {name === 'partnerProduct' && (
          <View style={styles.actions}>
            <Button
              label={t('onboarding.partnerProduct.yes')}
              variant="secondary"
              size="large"
              onPress={() => completeOnboarding(true)}
            />
            <Button
              label={t('onboarding.partnerProduct.no')}
              variant="secondary"
              size="large"
              onPress={() => completeOnboarding(false)}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { gap: SPACING.xl, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  actions: { gap: SPACING.sm },
});
