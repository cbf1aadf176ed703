import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDraftSummary } from '../../domain/draftSummary';
import { discardDraft } from '../../services/drafts';
import { confirmDeletion } from '../../state/dialog';
import { useServiceMutation } from '../../state/queries';
import { useToday } from '../../state/time';
import { useAction } from '../../state/useAction';
import type { DraftEntry, RecordDraft } from '../../types/recordDraft';
import { PhotoTile } from '../photos/PhotoTile';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { StackScreen } from '../ui/StackScreen';
import { WrapRow } from '../ui/WrapRow';

interface DraftPromptProps {
  title: string;
  entry: DraftEntry;
  /** The saved record's photos, which discarding the draft leaves alone. */
  savedPhotos: RecordDraft['photos'];
  onResume: (draft: RecordDraft) => void;
  onDiscarded: () => void;
}

/** Shows a stored draft and asks whether to resume or discard it. */
export function DraftPrompt({
  title,
  entry,
  savedPhotos,
  onResume,
  onDiscarded,
}: DraftPromptProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { recordId, draft } = entry;
  const runDiscardDraft = useServiceMutation(discardDraft);
  const addedPhotos = (draft?.photos ?? []).filter(
    (photo) => !savedPhotos.some(({ fileName }) => fileName === photo.fileName),
  );

  const [discardEntry] = useAction(async () => {
    const photoCount = addedPhotos.length + (draft?.pendingPhotos.length ?? 0);
    const question = t('recordForm.draft.discardPhotosTitle', { total: photoCount });
    if (photoCount > 0 && !(await confirmDeletion(question, t('recordForm.photos.removeMessage'))))
      return;
    await runDiscardDraft(entry);
    onDiscarded();
  });

  // Resuming is last, where the thumb expects 保存.
  const footer = (
    <>
      <Button
        label={t(
          recordId === null ? 'recordForm.draft.discardNew' : 'recordForm.draft.discardEdit',
        )}
        variant="danger"
        size="large"
        onPress={discardEntry}
      />
      {draft && (
        <Button label={t('recordForm.draft.resume')} size="large" onPress={() => onResume(draft)} />
      )}
    </>
  );

  return (
    <StackScreen title={title} footer={footer}>
      <ScrollContent>
        {draft ? (
          <EmptyState
            icon="create-outline"
            title={t(
              recordId === null ? 'recordForm.draft.newTitle' : 'recordForm.draft.editTitle',
            )}
            message={formatDraftSummary(draft, today)}
          >
            <WrapRow style={styles.photos}>
              {draft.photos.map((photo) => (
                <PhotoTile
                  key={photo.fileName}
                  photo={photo}
                  hasCaption={false}
                  style={styles.tile}
                />
              ))}
            </WrapRow>
          </EmptyState>
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title={t('recordForm.draft.unreadableTitle')}
            message={t('recordForm.draft.unreadable')}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  photos: { justifyContent: 'center' },
  tile: { width: 84, height: 84 },
});
