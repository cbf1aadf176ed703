import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { Divider } from './Divider';

/** Returns the card surface, for a `Control` that is itself a card. */
export function useCardStyle(): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  };
}

interface CardProps {
  /** `list` draws a divider between its children, which are usually `ListRow`s. */
  variant?: 'padded' | 'list';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The rounded surface that groups content. */
export function Card({ variant = 'padded', style, children }: CardProps): ReactElement {
  const cardStyle = useCardStyle();
  return (
    <View style={[cardStyle, styles[variant], style]}>
      {variant === 'padded'
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={(child as ReactElement).key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: SPACING.lg, gap: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
});
