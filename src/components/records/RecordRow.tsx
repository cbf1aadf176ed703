import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatBodySites } from '../../domain/labels';
import type { RecordSummary } from '../../types/record';
import { PhotoTile } from '../photos/PhotoTile';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Control } from '../ui/Control';
import { IconTile } from '../ui/IconTile';
import { PainBadge } from './PainBadge';

const THUMBNAIL_SIZE = 68;

/** A record's card, which opens Record Detail. `label` comes from `labelRecords`. */
export function RecordRow({
  record,
  label,
}: {
  record: RecordSummary;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  const sites = formatBodySites(record.bodySites);
  return (
    <Control
      label={label}
      hint={`${sites} ${t('symptoms.pain', { level: record.painLevel })} ${record.note}`}
      onPress={() => router.navigate(`/record/${record.id}`)}
      titleProps={{ variant: 'bodyStrong' }}
      style={[cardStyle, styles.row]}
    >
      {(title) => (
        <>
          {record.thumbnail ? (
            <PhotoTile photo={record.thumbnail} hasCaption={false} style={styles.thumbnail} />
          ) : (
            <IconTile name="body-outline" size={THUMBNAIL_SIZE} color="inputBorder" />
          )}
          <View style={styles.text}>
            <View style={styles.titleLine}>
              {title}
              <PainBadge level={record.painLevel} />
            </View>
            <AppText variant="control" numberOfLines={2}>
              {sites}
            </AppText>
            {record.note !== '' && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {record.note}
              </AppText>
            )}
          </View>
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
