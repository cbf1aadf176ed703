import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { ThemeProvider } from '../../state/theme';
import { StackScreen } from '../ui/StackScreen';

/** The frame of the photo viewer and of its loading and error states, dark in both themes. */
export function ViewerScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ThemeProvider preference="dark">
      <StatusBar style="light" />
      <StackScreen title={title}>{children}</StackScreen>
    </ThemeProvider>
  );
}
