import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../domain/dateFormat';
import { toWallTime } from '../../domain/time';
import { useDraftField, useFormState, type RecordForm } from '../../state/recordForm/form';
import { useToday } from '../../state/time';
import { Banner } from '../ui/Banner';

/** Says at the top that the form opened for a time other than now, or has no stored draft. */
export function FormNotices({ form }: { form: RecordForm }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const recordedAt = useDraftField(form, 'recordedAt');
  const [hasOpenedWithTime] = useState(recordedAt !== null);
  const hasDraftWriteFailed = useFormState(form, (state) => state.hasDraftWriteFailed);
  return (
    <>
      {hasDraftWriteFailed && (
        <Banner
          title={t('recordForm.draft.writeFailedTitle')}
          message={t('recordForm.draft.writeFailed')}
        />
      )}
      {hasOpenedWithTime && recordedAt && (
        <Banner
          tone="neutral"
          icon="time-outline"
          title={t('recordForm.time.banner', {
            dateTime: formatDateTime(toWallTime(recordedAt), today),
          })}
        />
      )}
    </>
  );
}
