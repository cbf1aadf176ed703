import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appConfig from '../../../app.json';
import appIcon from '../../../assets/images/icon.png';
import { RADIUS, SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { HeroPanel } from '../ui/HeroPanel';

/** The app's icon, name, purpose and version. */
export function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroPanel style={styles.panel}>
      <Image source={appIcon} alt="" aria-hidden style={styles.icon} />
      <AppText variant="screenTitle" maxFontSizeMultiplier={1.4} isCentered>
        {t('common.appName')}
      </AppText>
      <AppText variant="control" color="headerTextSecondary" isCentered>
        {t('about.tagline')}
      </AppText>
      <AppText variant="caption" color="headerTextSecondary" isCentered>
        {t('about.version', { version: appConfig.expo.version })}
      </AppText>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xxl,
    borderRadius: RADIUS.header,
  },
  icon: { width: 76, height: 76, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
});
