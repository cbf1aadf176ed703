import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDraftSummary } from '../../domain/draftSummary';
import { assignUniqueLabels } from '../../domain/labels';
import { useDraftsQuery } from '../../state/drafts';
import { useToday } from '../../state/time';
import { Banner } from '../ui/Banner';

/** A banner for each unsaved record or edit, which resumes it. Renders nothing without one. */
export function DraftNotice(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: entries } = useDraftsQuery();
  if (!entries?.length) return null;

  return assignUniqueLabels(entries, ({ recordId }) =>
    t(recordId === null ? 'recordForm.draft.newTitle' : 'recordForm.draft.editTitle'),
  ).map(({ item: { recordId, draft }, label }) => (
    <Banner
      key={recordId ?? 'new'}
      tone="neutral"
      icon="create-outline"
      title={label}
      message={draft ? formatDraftSummary(draft, today) : t('recordForm.draft.unreadableTitle')}
      onPress={() =>
        router.navigate({
          pathname: '/record-form',
          params: { recordId: recordId ?? undefined, resume: 'true' },
        })
      }
    />
  ));
}
