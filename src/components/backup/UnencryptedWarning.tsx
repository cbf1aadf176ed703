import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';

/** Says that anyone who has a backup can see its photos. */
export function UnencryptedWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="lock-open-outline"
      title={t('backup.unencrypted.title')}
      message={t('backup.unencrypted.message')}
    />
  );
}
