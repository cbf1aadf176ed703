import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { readEarlierPhotos } from '../../database/recordSuggestions';
import { formatDateWithWeekday } from '../../domain/dateFormat';
import { formatBodySites } from '../../domain/labels';
import { useDatabaseQuery } from '../../state/queries';
import { useDraftField, type RecordForm } from '../../state/recordForm/form';
import { useToday } from '../../state/time';
import { PhotoTile } from '../photos/PhotoTile';
import { CardRow } from '../ui/CardRow';

/** Each selected site's latest earlier photo, so that the next one can be framed the same way. */
export function EarlierPhotos({ form }: { form: RecordForm }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const subject = { recordId: form.recordId, bodySites: useDraftField(form, 'bodySites') };
  const untilMs = useDraftField(form, 'recordedAt')?.epochMs ?? null;
  const { data: earlierPhotos } = useDatabaseQuery(
    ['earlierPhotos', subject, untilMs],
    (sql) => readEarlierPhotos(sql, subject, untilMs),
    { placeholderData: keepPreviousData },
  );

  return earlierPhotos?.map(({ photo, bodySites }) => (
    <CardRow
      key={photo.id}
      label={t('recordForm.photos.earlier', { sites: formatBodySites(bodySites) })}
      description={formatDateWithWeekday(photo.takenAt.localDate, today)}
      leading={<PhotoTile photo={photo} hasCaption={false} style={styles.tile} />}
      onPress={() => router.navigate(`/photo/${photo.id}`)}
    />
  ));
}

const styles = StyleSheet.create({
  tile: { width: 72, height: 72 },
});
