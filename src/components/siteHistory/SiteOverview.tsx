import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PAIN_COLORS } from '../../constants/colors';
import { formatDate } from '../../domain/dateFormat';
import { formatInteger } from '../../domain/labels';
import { useToday } from '../../state/time';
import type { BodySite } from '../../types/bodySite';
import type { SiteSummary } from '../../types/siteHistory';
import { BodyMap } from '../bodyMap/BodyMap';
import { PainDot } from '../records/PainDot';
import { PainLegend } from '../records/PainLegend';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** The body coloured by each site's latest pain, above the list of those sites. */
export function SiteOverview({ summaries }: { summaries: SiteSummary[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const fillBySite = new Map(
    summaries.map(({ bodySite, lastPainLevel }) => [bodySite, PAIN_COLORS[lastPainLevel].fill]),
  );

  function openSite(site: BodySite): void {
    if (fillBySite.has(site)) router.navigate(`/sites/${site}`);
  }

  return (
    <>
      <Card>
        <BodyMap getFill={(site) => fillBySite.get(site)} onSitePress={openSite} />
        <PainLegend caption={t('siteHistory.overview.legend')} />
      </Card>
      <Section
        title={t('siteHistory.overview.sites')}
        accessory={t('siteHistory.overview.siteTotal', { total: summaries.length })}
      >
        <Card variant="list">
          {summaries.map(({ bodySite, recordCount, lastDate, lastPainLevel }) => {
            const facts = { date: formatDate(lastDate, today), total: formatInteger(recordCount) };
            return (
              <ListRow
                key={bodySite}
                label={t(`body.sites.${bodySite}`)}
                leading={<PainDot level={lastPainLevel} />}
                value={t('siteHistory.overview.siteDescription', facts)}
                hint={t('siteHistory.overview.siteHint', {
                  ...facts,
                  pain: t('symptoms.pain', { level: lastPainLevel }),
                })}
                onPress={() => openSite(bodySite)}
              />
            );
          })}
        </Card>
      </Section>
    </>
  );
}
