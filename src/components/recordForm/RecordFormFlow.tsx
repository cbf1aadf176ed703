import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createNextDraft } from '../../domain/recordDraft';
import type { RecordFormStart } from '../../services/loadRecordForm';
import { useDependencies } from '../../state/dependencies';
import { refreshDrafts } from '../../state/drafts';
import { createRecordForm, type RecordForm } from '../../state/recordForm/form';
import type { RecordDraft } from '../../types/recordDraft';
import { DraftPrompt } from './DraftPrompt';
import { RecordFormScreen } from './RecordFormScreen';

interface RecordFormFlowProps {
  title: string;
  recordId: number | null;
  /** Read once. A later value would reorder the site chips under the user's finger. */
  start: RecordFormStart;
  /** True to resume a stored draft without asking. */
  shouldResume: boolean;
}

/** Asks about a stored draft, then shows the form, and an empty one after each 保存して次へ. */
export function RecordFormFlow({
  title,
  recordId,
  start,
  shouldResume,
}: RecordFormFlowProps): ReactNode {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const [{ initialDraft, storedEntry, frequentSites }] = useState(start);
  const [savedCount, setSavedCount] = useState(0);

  function createForm(draft?: RecordDraft): RecordForm {
    return createRecordForm({ dependencies, recordId, initialDraft }, draft);
  }

  const [firstForm] = useState(() => {
    if (!storedEntry) return createForm();
    return shouldResume && storedEntry.draft ? createForm(storedEntry.draft) : null;
  });
  const [form, setForm] = useState(firstForm);

  function openNextForm(savedForm: RecordForm): void {
    const nextDraft = createNextDraft(savedForm.store.getState().draft);
    setForm(createRecordForm({ dependencies, recordId, initialDraft: nextDraft }));
    setSavedCount(savedCount + 1);
  }

  useEffect(() => () => refreshDrafts(queryClient), [queryClient]);

  if (form) {
    return (
      <RecordFormScreen
        key={savedCount}
        title={title}
        form={form}
        frequentSites={frequentSites}
        isReplacement={form !== firstForm}
        onNext={() => openNextForm(form)}
      />
    );
  }
  return (
    storedEntry && (
      <DraftPrompt
        title={title}
        entry={storedEntry}
        savedPhotos={initialDraft.photos}
        onResume={(draft) => setForm(createForm(draft))}
        onDiscarded={() => setForm(createForm())}
      />
    )
  );
}
