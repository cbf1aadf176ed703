import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TARGET_SIZE } from '../../constants/layout';
import { requestNotificationPermission } from '../../services/requestNotificationPermission';
import { useServiceMutation } from '../../state/queries';
import { useUpdateSettings } from '../../state/settings';
import { useAction } from '../../state/useAction';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** Continues, or restores a backup in place of onboarding. */
export function PrivacyActions({ onNext }: { onNext: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t('onboarding.privacy.next')} size="large" onPress={onNext} />
      <Button
        label={t('onboarding.privacy.restore')}
        variant="link"
        size="large"
        onPress={() => router.navigate('/restore')}
      />
    </>
  );
}

/** Shows the system's permission prompt, or skips it. Any answer continues. */
export function NotificationActions({ onNext }: { onNext: () => void }): ReactElement {
  const { t } = useTranslation();
  const requestPermission = useServiceMutation(requestNotificationPermission);
  const [allowNotifications, isRequesting] = useAction(async () => {
    await requestPermission();
    onNext();
  });
  return (
    <>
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
        onPress={onNext}
      />
    </>
  );
}

/** The two answers share the upper row, so that a double tap on あとで does not choose one. */
export function PartnerProductActions(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  // The root layout guards its routes on `isOnboardingComplete`, so this also navigates.
  const [completeOnboarding] = useAction((partnerProductUser: boolean) =>
    updateSettings({ partnerProductUser, isOnboardingComplete: true }),
  );
  return (
    <>
      <ButtonRow>
        <Button
          label={t('onboarding.partnerProduct.yes')}
          size="large"
          onPress={() => completeOnboarding(true)}
        />
        <Button
          label={t('onboarding.partnerProduct.no')}
          size="large"
          onPress={() => completeOnboarding(false)}
        />
      </ButtonRow>
      <View style={styles.remark}>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('onboarding.partnerProduct.changeable')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  remark: { minHeight: TARGET_SIZE.large, justifyContent: 'center' },
});
