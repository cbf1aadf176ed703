import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../../constants/layout';
import { navigateBack } from '../../state/navigation';
import { AppText } from './AppText';
import { Button } from './Button';
import { Screen, type ScreenProps } from './Screen';

interface StackScreenProps extends Omit<ScreenProps, 'header' | 'isTab'> {
  title: string;
}

/** A pushed screen, with 戻る and a centred title. */
export function StackScreen({ title, ...screenProps }: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const header = (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <Button label={t('common.back')} variant="pill" icon="chevron-back" onPress={navigateBack} />
      <AppText
        variant="sectionTitle"
        role="heading"
        maxFontSizeMultiplier={1.2}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.spacer} />
    </View>
  );
  return <Screen {...screenProps} header={header} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
  title: { flexGrow: 1 },
  // As wide as 戻る, which centres the title. It takes only the room that the title leaves.
  spacer: { maxWidth: 83, flexGrow: 1000 },
});
