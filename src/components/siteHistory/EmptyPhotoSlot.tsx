import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The second half of the comparison while the site has only one photo. */
export function EmptyPhotoSlot(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.slot}>
      <View style={[styles.outline, { borderColor: colors.controlBorder }]}>
        <Icon name="camera-outline" size={26} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('siteHistory.comparison.onePhotoMessage')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  outline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
