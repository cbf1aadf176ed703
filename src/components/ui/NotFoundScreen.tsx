import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from './NotFoundState';
import { StackScreen } from './StackScreen';

/** A whole screen for an unknown route or invalid route parameters. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.appName')}>
      <NotFoundState />
    </StackScreen>
  );
}
