import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { resetRecordList, updateRecordFilter } from '../../state/recordList';
import type { RecordFilter } from '../../types/record';
import { BodySiteDialog } from '../bodyMap/BodySiteDialog';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Tag } from '../ui/Tag';
import { TextField } from '../ui/TextField';
import { WrapRow } from '../ui/WrapRow';
import { PainBadge } from './PainBadge';
import { PainFilterDialog } from './PainFilterDialog';

/** The site, pain and note filters of Record List, with the values in force. */
export function RecordFilterBar({ filter }: { filter: RecordFilter }): ReactElement {
  const { t } = useTranslation();
  const { bodySite, painLevel, searchText } = filter;
  const [openDialog, setOpenDialog] = useState<'site' | 'pain' | null>(null);
  // A failed read unmounts this bar, and the filter outlives it.
  const [initialSearchText, setInitialSearchText] = useState(searchText || null);
  const isSearchOpen = initialSearchText !== null;
  const siteLabel = bodySite ? t(`body.sites.${bodySite}`) : undefined;

  function applyFilter(changes: Partial<RecordFilter>): void {
    updateRecordFilter(changes);
    setOpenDialog(null);
  }

  function toggleSearch(): void {
    updateRecordFilter({ searchText: '' });
    setInitialSearchText(isSearchOpen ? null : '');
  }

  return (
    <>
      <WrapRow>
        <Chip
          label={t('records.list.filterBySite')}
          hint={siteLabel}
          isSelected={bodySite !== null}
          trailingIcon={bodySite ? undefined : 'chevron-down'}
          onPress={() => setOpenDialog('site')}
          style={styles.chip}
        />
        <Chip
          label={t('records.list.filterByPain')}
          hint={painLevel === null ? undefined : t('symptoms.pain', { level: painLevel })}
          isSelected={painLevel !== null}
          trailingIcon={painLevel === null ? 'chevron-down' : undefined}
          onPress={() => setOpenDialog('pain')}
          style={styles.chip}
        />
        <Chip
          label={t('records.list.search')}
          icon="search"
          isSelected={isSearchOpen}
          onPress={toggleSearch}
          style={styles.chip}
        />
      </WrapRow>
      {isSearchOpen && (
        <TextField
          label={t('records.list.searchField')}
          placeholder={t('records.list.searchPlaceholder')}
          defaultValue={initialSearchText}
          autoFocus
          returnKeyType="search"
          onChangeText={(text) => updateRecordFilter({ searchText: text })}
        />
      )}
      {(bodySite !== null || painLevel !== null || searchText !== '') && (
        <WrapRow style={styles.summary}>
          {siteLabel && <Tag text={siteLabel} color="accent" fill="selected" />}
          {painLevel !== null && <PainBadge level={painLevel} />}
          <Button
            label={t('records.list.clearFilter')}
            variant="link"
            icon="close"
            onPress={resetRecordList}
            style={styles.clearButton}
          />
        </WrapRow>
      )}
      {openDialog === 'site' && (
        <BodySiteDialog
          title={t('records.list.filterBySite')}
          value={bodySite}
          onSelect={(site) => applyFilter({ bodySite: site })}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'pain' && (
        <PainFilterDialog
          value={painLevel}
          onSelect={(level) => applyFilter({ painLevel: level })}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACING.md },
  summary: { paddingLeft: SPACING.xs, marginVertical: -SPACING.sm },
  clearButton: { marginLeft: 'auto' },
});
