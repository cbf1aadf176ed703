import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { assignUniqueLabels, formatDressingName } from '../../domain/labels';
import type { DressingStatus } from '../../types/dressing';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { ArchivedDressingRow } from './ArchivedDressingRow';
import { DressingCard } from './DressingCard';

/** The active types, then the archived ones. One is expanded at a time, so no button repeats. */
export function DressingList({ statuses }: { statuses: DressingStatus[] }): ReactElement {
  const { t } = useTranslation();
  const [expandedId, setExpandedId] = useState<number | null>(null);

  // Active types are labelled first, so that an archived one with the same name takes the suffix.
  const activeFirst = [...statuses].sort((a, b) => Number(a.isArchived) - Number(b.isArchived));
  const rows = assignUniqueLabels(activeFirst, formatDressingName);
  const activeRows = rows.filter(({ item }) => !item.isArchived);
  const archivedRows = rows.filter(({ item }) => item.isArchived);

  function toggleRow(id: number): void {
    setExpandedId(id === expandedId ? null : id);
  }

  return (
    <>
      {activeRows.map(({ item, label }) => (
        <DressingCard
          key={item.id}
          status={item}
          label={label}
          isExpanded={item.id === expandedId}
          onToggle={() => toggleRow(item.id)}
        />
      ))}
      {activeRows.length > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('dressings.forecastNote')}
        </AppText>
      )}
      {archivedRows.length > 0 && (
        <Section title={t('dressings.archive.title')}>
          <Card variant="list">
            {archivedRows.map(({ item, label }) => (
              <ArchivedDressingRow
                key={item.id}
                type={item}
                label={label}
                isExpanded={item.id === expandedId}
                onToggle={() => toggleRow(item.id)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
