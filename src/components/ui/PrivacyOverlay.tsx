import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useDependencies } from '../../state/dependencies';
import { useColors } from '../../state/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/**
 * Covers the screen from the moment iOS makes the app inactive until it is active again, so that
 * the app switcher shows no wound photo. Android has no inactive state; a config plugin covers it.
 */
export function PrivacyOverlay(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { appState } = useDependencies();
  const [isCovering, setIsCovering] = useState(false);

  useEffect(
    () =>
      appState.addStatusListener((status) => {
        if (status !== 'background') setIsCovering(status === 'inactive');
      }),
    [appState],
  );

  if (!isCovering) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.background }]}>
      <IconTile name="lock-closed-outline" size={88} isRound />
      <AppText variant="screenTitle">{t('common.appName')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
