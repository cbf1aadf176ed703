import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { TARGET_SIZE } from '../../constants/layout';
import { useReducedMotion } from '../../state/reducedMotion';
import { AppText, type AppTextProps } from './AppText';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

export interface ControlProps {
  /** Both the visible title and the name that voice control listens for. Unique on its screen. */
  label: string;
  /** The control's other text, for screen readers. */
  hint?: string;
  onPress: () => void;
  isSelected?: boolean;
  isExpanded?: boolean;
  /** Makes the control a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  titleProps?: Omit<AppTextProps, 'children'>;
  style?: StyleProp<ViewStyle>;
  /** Lays out the content around `title`. It must render `title` and no other control. */
  children?: (title: ReactElement) => ReactNode;
}

/** The one pressable primitive. It draws the title from `label`, so the two cannot differ. */
export function Control({
  label,
  hint,
  onPress,
  isSelected,
  isExpanded,
  isChecked,
  isDisabled = false,
  isBusy,
  titleProps,
  style,
  children,
}: ControlProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));

  function animatePress(toValue: number): void {
    const duration = isMotionReduced ? 0 : 90;
    Animated.timing(pressProgress, { toValue, duration, useNativeDriver: true }).start();
  }

  function interpolatePress(
    outputRange: [released: number, pressed: number],
  ): Animated.AnimatedInterpolation<number> {
    return pressProgress.interpolate({ inputRange: [0, 1], outputRange });
  }

  const title = (
    <AppText variant="controlStrong" {...titleProps}>
      {label}
    </AppText>
  );

  return (
    <AnimatedPressable
      // Tabs and choices are buttons too: iOS gives the tab and radio roles no trait.
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      accessibilityHint={hint}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      aria-checked={isChecked}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[
        { minHeight: TARGET_SIZE.regular, minWidth: TARGET_SIZE.regular },
        style,
        {
          // iOS ignores a plain opacity on a view whose opacity has been animated.
          opacity: interpolatePress([isDisabled ? DISABLED_OPACITY : 1, PRESSED_OPACITY]),
          transform: [{ scale: interpolatePress([1, isMotionReduced ? 1 : PRESSED_SCALE]) }],
        },
      ]}
    >
      {children ? children(title) : title}
    </AnimatedPressable>
  );
}
