import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING, TARGET_SIZE } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { Control, type ControlProps } from './Control';
import { Icon, type IconName } from './Icon';
import { PrimaryFill } from './PrimaryFill';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'pill' | 'link';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onAccent' },
  secondary: { text: 'accent', fill: 'footer', border: 'controlBorder' },
  danger: { text: 'danger', fill: 'dangerFill' },
  pill: { text: 'accent', fill: 'card', border: 'hairline' },
  link: { text: 'accent' },
};

interface ButtonProps extends Omit<ControlProps, 'children' | 'titleProps' | 'isChecked'> {
  /** `pill` is for headers and `link` for the end of a section title. */
  variant?: ButtonVariant;
  size?: keyof typeof TARGET_SIZE;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A labelled button. It grows taller when its label wraps. */
export function Button({
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  style,
  ...controlProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Control
      {...controlProps}
      titleProps={{
        variant: size === 'large' ? 'bodyStrong' : 'controlStrong',
        color: text,
        isCentered: true,
      }}
      style={[
        styles.button,
        { minHeight: TARGET_SIZE[size] },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        variant === 'pill' && styles.pill,
        variant === 'link' && styles.link,
        style,
      ]}
    >
      {(title) => (
        <>
          {variant === 'primary' && <PrimaryFill borderRadius={RADIUS.card} />}
          {icon && <Icon name={icon} size={19} color={text} />}
          {title}
          {trailingIcon && <Icon name={trailingIcon} size={17} color={text} />}
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  pill: { borderRadius: RADIUS.pill, gap: SPACING.xs, paddingHorizontal: 14 },
  link: { gap: 2, paddingHorizontal: SPACING.xs },
});
