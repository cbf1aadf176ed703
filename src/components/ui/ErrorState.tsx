import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

/** A screen body for a failed load: what happened, that nothing was lost, and a retry. */
export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle-outline"
        title={title ?? t('common.errors.loadTitle')}
        message={message ?? t('common.errors.load')}
      >
        <Button label={t('common.retry')} icon="refresh" size="large" onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}
