import { formatFullDate } from '../domain/dateFormat';
import { formatInteger } from '../domain/labels';
import type { Translate } from '../i18n';
import type { ReportSite } from '../types/report';
import { renderBodyMap } from './bodyMap';
import { formatClinicalSites, renderHeading } from './elements';
import { html, type Html } from './html';

function renderRow(t: Translate, site: ReportSite): Html {
  return html`<tr>
    <td>${formatClinicalSites(t, [site.bodySite])}</td>
    <td>${formatInteger(site.recordCount)}${t('common.units.records')}</td>
    <td><b class="level pain-${site.highestPain}">${site.highestPain}</b></td>
    <td><b class="level pain-${site.latestPain}">${site.latestPain}</b></td>
    <td>${formatFullDate(site.latestDate)}</td>
  </tr>`;
}

/** The body map beside a table with one row for each recorded site. */
export function renderSiteTable(t: Translate, sites: readonly ReportSite[]): Html {
  return html`<section class="sites">
    ${renderHeading(t('report.sites.title'), t('report.sites.legend'))} ${renderBodyMap(t, sites)}
    <table class="totals">
      <thead>
        <tr>
          <th>${t('report.sites.site')}</th>
          <th>${t('report.summary.records')}</th>
          <th>${t('report.summary.highestPain')}</th>
          <th>${t('report.sites.latestPain')}</th>
          <th>${t('report.sites.latestDate')}</th>
        </tr>
      </thead>
      <tbody>
        ${sites.map((site) => renderRow(t, site))}
      </tbody>
    </table>
  </section>`;
}
