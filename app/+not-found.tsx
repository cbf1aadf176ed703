import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../src/components/ui/NotFoundState';
import { StackScreen } from '../src/components/ui/StackScreen';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.appName')}>
      <NotFoundState />
    </StackScreen>
  );
}
