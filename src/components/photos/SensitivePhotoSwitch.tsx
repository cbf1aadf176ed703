import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

/** The viewer's switch that hides a photo in lists and keeps it out of PDFs. */
export function SensitivePhotoSwitch({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="list">
      <SwitchRow
        label={t('records.photo.sensitive')}
        description={t('records.photo.sensitiveDescription')}
        isOn={isOn}
        onChange={onChange}
      />
    </Card>
  );
}
