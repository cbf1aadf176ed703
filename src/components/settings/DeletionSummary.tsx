import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Footnote } from './Footnote';

const ITEMS = [
  { name: 'records', icon: 'reader-outline' },
  { name: 'doses', icon: 'water-outline' },
  { name: 'dressings', icon: 'layers-outline' },
  { name: 'reminders', icon: 'notifications-outline' },
  { name: 'settings', icon: 'settings-outline' },
] as const;

/** Lists what deleting all data removes, and what it cannot reach. */
export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile name="trash-outline" size={64} color="danger" fill="dangerFill" isRound />
        <AppText variant="sectionTitle" role="heading" isCentered>
          {t('settings.deleteAll.heading')}
        </AppText>
      </View>
      {ITEMS.map(({ name, icon }) => (
        <View key={name} style={styles.item}>
          <Icon name={icon} size={18} />
          <AppText variant="control">{t(`settings.deleteAll.items.${name}`)}</AppText>
        </View>
      ))}
      <Divider />
      <Footnote text={t('settings.deleteAll.note')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
