import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { RevealContext } from '../ui/RevealingScrollView';

/** Scrolls `children` into view and announces `message`, so that the footer cannot hide them. */
export function RevealedStatus({
  message,
  children,
}: {
  message: string;
  children: ReactNode;
}): ReactElement {
  const revealNode = useContext(RevealContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (viewRef.current) revealNode?.(viewRef.current);
  }, [revealNode]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
