import { t } from '../i18n';
import type { DatedRecordDraft } from '../types/recordDraft';
import type { LocalDate } from '../types/time';
import { formatDateTime } from './dateFormat';
import { formatBodySites } from './labels';
import { toWallTime } from './time';

/** `1月10日 20:15　左ひざ　写真2枚` */
export function formatDraftSummary(draft: DatedRecordDraft, today: LocalDate): string {
  const photoCount = draft.photos.length + draft.pendingPhotos.length;
  return [
    formatDateTime(toWallTime(draft.recordedAt), today),
    formatBodySites(draft.bodySites),
    photoCount > 0 ? t('recordForm.draft.photoCount', { photoCount }) : '',
  ]
    .filter((part) => part !== '')
    .join(t('recordForm.draft.separator'));
}
