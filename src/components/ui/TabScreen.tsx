import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING, TARGET_SIZE } from '../../constants/layout';
import { AppText } from './AppText';
import { Screen, type ScreenProps } from './Screen';
import { WrapRow } from './WrapRow';

interface TabScreenProps extends Omit<ScreenProps, 'header' | 'isTab'> {
  title: string;
  /** `pill` buttons at the end of the header. */
  headerAction?: ReactNode;
}

/** A tab's screen, with a large serif title. */
export function TabScreen({ title, headerAction, ...screenProps }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const header = (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <WrapRow style={styles.titleLine}>
        <AppText
          variant="screenTitle"
          role="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {headerAction}
      </WrapRow>
    </View>
  );
  return <Screen {...screenProps} header={header} isTab />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  titleLine: { minHeight: TARGET_SIZE.regular, alignContent: 'center' },
  title: { flexGrow: 1, paddingLeft: SPACING.xs },
});
