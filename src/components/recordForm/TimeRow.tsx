import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../domain/dateFormat';
import { setDraftTime } from '../../domain/recordDraft';
import { isSameWallTime, toWallTime, toZonedTime } from '../../domain/time';
import { updateDraft, useDraftField, type RecordForm } from '../../state/recordForm/form';
import { useCurrentTime, useToday } from '../../state/time';
import type { WallTime } from '../../types/time';
import { DateTimeDialog } from '../ui/DateTimeDialog';
import { ListRow } from '../ui/ListRow';

/** The record's date and time, which follows the clock until it is changed. */
export function TimeRow({ form }: { form: RecordForm }): ReactElement {
  const { t } = useTranslation();
  const { clock } = form.dependencies;
  const today = useToday();
  const nowMs = useCurrentTime();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const wallTime = toWallTime(useDraftField(form, 'recordedAt') ?? toZonedTime(nowMs, clock));

  function confirmTime(value: WallTime): void {
    setIsDialogOpen(false);
    if (isSameWallTime(value, wallTime)) return;
    updateDraft(form, (draft) => setDraftTime(draft, value, clock));
  }

  return (
    <>
      <ListRow
        label={t('recordForm.time.change')}
        icon="time-outline"
        value={formatDateTime(wallTime, today)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DateTimeDialog
          title={t('recordForm.time.title')}
          initialValue={wallTime}
          onConfirm={confirmTime}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
