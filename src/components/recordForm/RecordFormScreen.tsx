import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { RECORD_FIELDS, type RecordField } from '../../domain/recordForm';
import { confirmLeave } from '../../state/recordForm/confirmLeave';
import {
  hasDraftChanged,
  useActiveFormStore,
  useFormState,
  type RecordForm,
} from '../../state/recordForm/form';
import { useSaveRecord } from '../../state/recordForm/useSaveRecord';
import { useFieldErrors } from '../../state/useFieldErrors';
import { useLeaveGuard } from '../../state/useLeaveGuard';
import type { BodySite } from '../../types/bodySite';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { ScrollContent } from '../ui/ScrollContent';
import { StackScreen } from '../ui/StackScreen';
import { DressingSection } from './DressingSection';
import { FormNotices } from './FormNotices';
import { NoteField } from './NoteField';
import { PainSection } from './PainSection';
import { PhotoSection } from './PhotoSection';
import { SaveButtons } from './SaveButtons';
import { SiteSection } from './SiteSection';
import { SymptomFields } from './SymptomFields';
import { TimeRow } from './TimeRow';

interface RecordFormScreenProps {
  title: string;
  form: RecordForm;
  frequentSites: readonly BodySite[];
  /** True if the form replaces the draft prompt or the previous form, with no transition. */
  isReplacement: boolean;
  /** Called after 保存して次へ has saved. */
  onNext: () => void;
}

/** The fields of one open form, above its save buttons. */
export function RecordFormScreen({
  title,
  form,
  frequentSites,
  isReplacement,
  onNext,
}: RecordFormScreenProps): ReactElement {
  const { errors, showErrors, clearError } = useFieldErrors<RecordField>();
  const [saveForm, isSaving] = useSaveRecord(form, showErrors);
  const hasChanges = useFormState(
    form,
    ({ draft, isPickerOpen }) => isPickerOpen || hasDraftChanged(form, draft),
  );
  useLeaveGuard(hasChanges, () => confirmLeave(form));

  const onFieldChange = useEffectEvent(clearError);
  useEffect(
    () =>
      form.store.subscribe(({ draft }, previous) => {
        for (const field of RECORD_FIELDS) {
          if (draft[field] !== previous.draft[field]) onFieldChange(field);
        }
      }),
    [form],
  );

  useEffect(() => {
    useActiveFormStore.setState({ form });
    return () => useActiveFormStore.setState({ form: null });
  }, [form]);

  const footer = (
    <SaveButtons
      isReplacement={isReplacement}
      isSaving={isSaving}
      onSave={saveForm}
      onSaveAndNext={form.recordId === null ? () => saveForm(onNext) : undefined}
    />
  );

  return (
    <StackScreen title={title} footer={footer}>
      <ScrollContent>
        <FormNotices form={form} />
        <SiteSection form={form} error={errors.bodySites} frequentSites={frequentSites} />
        <PainSection form={form} error={errors.painLevel} />
        <PhotoSection form={form} error={errors.pendingPhotos} />
        <DressingSection form={form} error={errors.dressingUses} />
        <NoteField form={form} error={errors.note} />
        <Card variant="list">
          <SymptomFields form={form} />
          <TimeRow form={form} />
        </Card>
        <FieldError error={errors.recordedAt} />
      </ScrollContent>
    </StackScreen>
  );
}
