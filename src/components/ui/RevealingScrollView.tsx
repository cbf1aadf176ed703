import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Scrolls the enclosing `RevealingScrollView` so that `node` is in view. */
export const RevealContext = createContext<((node: HostInstance) => void) | null>(null);

interface RevealingScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view that keeps the focused field above the keyboard and can reveal an error. */
export function RevealingScrollView({
  style,
  contentStyle,
  children,
}: RevealingScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const revealNode = useCallback((node: HostInstance): void => {
    if (!contentRef.current) return;
    node.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const centeredOffset = top + height / 2 - viewportHeightRef.current / 2;
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(top, centeredOffset)) });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      // The viewport shrinks in response to this same event, so measure a frame later.
      if (input) requestAnimationFrame(() => revealNode(input));
    });
    return () => subscription.remove();
  }, [revealNode]);

  return (
    <ScrollView
      ref={scrollRef}
      style={style}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} style={[{ flexGrow: 1 }, contentStyle]}>
        <RevealContext value={revealNode}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
