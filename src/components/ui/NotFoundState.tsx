import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

/** A screen body for a deleted or unknown id. */
export function NotFoundState({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="search-outline"
        title={title ?? t('common.errors.notFoundTitle')}
        message={t('common.errors.notFound')}
      >
        <Button
          label={t('common.errors.goHome')}
          size="large"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
