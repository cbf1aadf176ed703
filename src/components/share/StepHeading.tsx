import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EmptyState } from '../ui/EmptyState';

type StepHeadingProps = Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>;

/** The top of a step. It announces its title, because a step changes with no navigation. */
export function StepHeading(props: StepHeadingProps): ReactElement {
  const { title } = props;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return <EmptyState {...props} size="compact" />;
}
