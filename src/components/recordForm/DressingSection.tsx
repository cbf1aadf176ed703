import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { readDressingTypes } from '../../database/dressingTypes';
import { readPreviousDressingUses } from '../../database/recordSuggestions';
import { assignUniqueLabels, formatDressingName } from '../../domain/labels';
import { setDressingCount, toDraftDressingUses } from '../../domain/recordDraft';
import { useDatabaseQuery } from '../../state/queries';
import { updateDraft, useDraftField } from '../../state/recordForm/form';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardRow } from '../ui/CardRow';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { DressingRow } from './DressingRow';
import type { FormSectionProps } from './sectionProps';

/** A row for each active dressing type, and for each archived one that the record uses. */
export function DressingSection({ form, error }: FormSectionProps): ReactElement {
  const { t } = useTranslation();
  const uses = useDraftField(form, 'dressingUses');
  const [usesAtOpen] = useState([...uses, ...form.initialDraft.dressingUses]);
  const [expandedId, setExpandedId] = useState<number | null>(null);
  const subject = { recordId: form.recordId, bodySites: useDraftField(form, 'bodySites') };
  const untilMs = useDraftField(form, 'recordedAt')?.epochMs ?? null;
  const typesQuery = useDatabaseQuery(['recordFormDressingTypes'], readDressingTypes);
  const { data: previousUses = [] } = useDatabaseQuery(
    ['previousDressingUses', subject, untilMs],
    (sql) => readPreviousDressingUses(sql, subject, untilMs),
    { placeholderData: keepPreviousData },
  );
  const types = typesQuery.data?.filter(
    ({ id, isArchived }) => !isArchived || usesAtOpen.some((use) => use.dressingTypeId === id),
  );

  function copyPreviousUses(): void {
    setExpandedId(null);
    updateDraft(form, () => ({ dressingUses: toDraftDressingUses(previousUses) }));
    AccessibilityInfo.announceForAccessibility(t('recordForm.dressings.copied'));
  }

  const copyButton = previousUses.length > 0 && (
    <Button
      label={t('recordForm.dressings.samePrevious')}
      variant="link"
      trailingIcon="chevron-forward"
      onPress={copyPreviousUses}
    />
  );

  return (
    <Section title={t('recordForm.dressings.title')} accessory={copyButton}>
      <FieldError error={error} />
      {typesQuery.isLoadingError && (
        <Banner
          title={t('recordForm.dressings.loadFailed')}
          onPress={() => void typesQuery.refetch()}
        />
      )}
      {types?.length === 0 && (
        <CardRow
          label={t('recordForm.dressings.add')}
          description={t('recordForm.dressings.emptyMessage')}
          icon="layers-outline"
          onPress={() => router.navigate('/dressing-form')}
        />
      )}
      {types && types.length > 0 && (
        <Card variant="list">
          {assignUniqueLabels(types, formatDressingName).map(({ item: type, label }) => (
            <DressingRow
              key={type.id}
              label={label}
              type={type}
              countText={uses.find((use) => use.dressingTypeId === type.id)?.countText ?? '0'}
              isExpanded={type.id === expandedId}
              onToggle={() => setExpandedId(type.id === expandedId ? null : type.id)}
              onChange={(countText) =>
                updateDraft(form, (draft) =>
                  setDressingCount(draft, { dressingTypeId: type.id, countText }),
                )
              }
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
