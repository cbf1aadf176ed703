import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BodySite } from '../../types/bodySite';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Divider } from '../ui/Divider';
import { BodySiteChips } from './BodySiteChips';

interface BodySiteDialogProps {
  title: string;
  /** Null means all sites. */
  value: BodySite | null;
  onSelect: (site: BodySite | null) => void;
  onCancel: () => void;
}

/** Chooses one site, or all, to filter by. */
export function BodySiteDialog({
  title,
  value,
  onSelect,
  onCancel,
}: BodySiteDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Chip
        label={t('records.allSites')}
        isSelected={value === null}
        onPress={() => onSelect(null)}
      />
      <Divider />
      <BodySiteChips selectedSites={value ? [value] : []} onSitePress={onSelect} isNarrow />
      <Divider />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
