import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDressingForm } from '../../state/useDressingForm';
import type { EditableDressingType } from '../../types/dressing';
import { Button } from '../ui/Button';
import { ScrollContent } from '../ui/ScrollContent';
import { StackScreen } from '../ui/StackScreen';
import { DressingFields } from './DressingFields';

/** The screen that edits `type`, or adds a type if it is null. */
export function DressingForm({ type }: { type: EditableDressingType | null }): ReactElement {
  const { t } = useTranslation();
  const form = useDressingForm(type);
  const canRemove = type !== null && !(type.isArchived && type.isUsed);

  return (
    <StackScreen
      title={t(type ? 'dressings.form.editTitle' : 'dressings.form.addTitle')}
      footer={
        <Button
          label={t('common.save')}
          size="large"
          isBusy={form.isSaving}
          onPress={form.saveType}
        />
      }
    >
      <ScrollContent>
        <DressingFields form={form} isNew={type === null} />
        {canRemove && (
          <Button
            label={t('common.delete')}
            variant="danger"
            icon="trash-outline"
            onPress={() => form.removeType(type)}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
