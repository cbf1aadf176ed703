import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from './AppText';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';

const TONES = {
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  neutral: { text: 'accent', fill: 'inset' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title: string;
  message?: string;
  /** Makes the whole banner a control named `title`. Do not combine it with `children`. */
  onPress?: () => void;
  /** Buttons under the text. */
  children?: ReactNode;
}

/** A tinted notice. */
export function Banner({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  onPress,
  children,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { text, fill } = TONES[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[fill] }];

  function renderContent(titleElement: ReactElement): ReactElement {
    return (
      <View style={styles.row}>
        <Icon name={icon} size={22} color={text} />
        <View style={styles.text}>
          {titleElement}
          {message ? (
            <AppText variant="caption" color={text}>
              {message}
            </AppText>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color={text} />}
      </View>
    );
  }

  return onPress ? (
    <Control
      label={title}
      hint={message}
      onPress={onPress}
      titleProps={{ color: text }}
      style={bannerStyle}
    >
      {renderContent}
    </Control>
  ) : (
    <View style={bannerStyle}>
      {renderContent(
        <AppText variant="controlStrong" color={text}>
          {title}
        </AppText>,
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.md,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
