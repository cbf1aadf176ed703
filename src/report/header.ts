import { formatFullDate } from '../domain/dateFormat';
import { formatInteger } from '../domain/labels';
import { formatPeriod, getRecordsPeriod } from '../domain/sharePeriod';
import { countPeriodDays } from '../domain/time';
import type { Translate } from '../i18n';
import type { Report, ReportPart } from '../types/report';
import { formatClinicalSites } from './elements';
import { html, type Html } from './html';

function renderPartNotice(t: Translate, { partNumber, partCount, records }: ReportPart): Html {
  const contents = t('report.partContents', {
    period: formatPeriod(getRecordsPeriod(records)),
    records: formatInteger(records.length),
  });
  const remark = t(partNumber === 1 ? 'report.summaryCoversAllParts' : 'report.summaryInFirstPart');
  return html`<p class="part">
    <b class="tag">${t('report.part', { partNumber, partCount })}</b> ${contents}
    <small>${remark}</small>
  </p>`;
}

export function renderHeader(t: Translate, { options, createdOn }: Report, part: ReportPart): Html {
  const { period, bodySite } = options;
  const siteFilter =
    bodySite && t('report.siteFilter', { site: formatClinicalSites(t, [bodySite]) });
  return html`<header>
      <div>
        <h1>${t('report.title')} ${siteFilter && html`<b class="tag">${siteFilter}</b>`}</h1>
        <p class="period">
          ${formatPeriod(period)}${t('report.periodLength', { days: countPeriodDays(period) })}
        </p>
      </div>
      <div class="identity">
        <p>${t('report.createdOn', { date: formatFullDate(createdOn) })}</p>
        <p class="name-line">${t('report.name')}</p>
      </div>
    </header>
    ${part.partCount > 1 && renderPartNotice(t, part)}`;
}
