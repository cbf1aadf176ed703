import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenseNoticeList } from '../../src/components/about/LicenseNoticeList';
import { LicenseTextList } from '../../src/components/about/LicenseTextList';
import { Banner } from '../../src/components/ui/Banner';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { Section } from '../../src/components/ui/Section';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { FONT_NOTICES, LIBRARY_NOTICES } from '../../src/constants/licenses';

/** The licences and copyright notices of the shipped fonts and libraries. */
export default function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.licenses.title')}>
      <ScrollContent>
        <Banner tone="neutral" icon="heart-outline" title={t('about.licenses.introduction')} />
        <Section title={t('about.licenses.fonts')}>
          <LicenseNoticeList notices={FONT_NOTICES} />
        </Section>
        <Section title={t('about.licenses.libraries')}>
          <LicenseNoticeList notices={LIBRARY_NOTICES} />
        </Section>
        <Section title={t('about.licenses.texts')}>
          <LicenseTextList />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
