import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDressingCount, formatDressingName } from '../../domain/labels';
import { deleteRecord } from '../../services/deleteRecord';
import { confirmDeletion } from '../../state/dialog';
import { navigateBack } from '../../state/navigation';
import { useServiceMutation } from '../../state/queries';
import { showToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import type { CareRecord } from '../../types/record';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** 削除 and 編集 for Record Detail. The confirmation lists what is deleted and restocked. */
export function RecordActions({ record }: { record: CareRecord }): ReactElement {
  const { t } = useTranslation();
  const runDeleteRecord = useServiceMutation(deleteRecord);

  function describeDeletion(): string {
    const returnedDressings = record.dressingUses
      .filter((use) => use.returnableCount > 0)
      .map(
        (use) =>
          `${formatDressingName(use)}\u3000${formatDressingCount(use.returnableCount, use.unit)}`,
      );
    return [
      record.photos.length > 0 && t('records.detail.deletePhotos', { total: record.photos.length }),
      t('records.detail.deleteWarning'),
      returnedDressings.length > 0 && `\n${t('records.detail.deleteReturnsStock')}`,
      ...returnedDressings,
    ]
      .filter(Boolean)
      .join('\n');
  }

  const [confirmAndDelete] = useAction(async () => {
    if (!(await confirmDeletion(t('records.detail.deleteTitle'), describeDeletion()))) return;
    await runDeleteRecord(record.id);
    navigateBack();
    showToast({ message: t('records.detail.deleted') });
  });

  return (
    <ButtonRow>
      <Button
        label={t('common.delete')}
        variant="danger"
        size="large"
        icon="trash-outline"
        onPress={confirmAndDelete}
      />
      <Button
        label={t('common.edit')}
        size="large"
        icon="create-outline"
        onPress={() => router.navigate(`/record-form?recordId=${record.id}`)}
      />
    </ButtonRow>
  );
}
