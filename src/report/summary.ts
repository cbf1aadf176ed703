import { formatInteger } from '../domain/labels';
import { summarizeReport } from '../domain/reportSummary';
import type { Translate } from '../i18n';
import type { Report, ReportSummary } from '../types/report';
import { renderDressingTable } from './dressingTable';
import { html, type Html } from './html';
import { renderPainChart } from './painChart';
import { renderSiteTable } from './siteTable';

function renderFigure(label: string, value: string, unit: string): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd><b>${value}</b>${unit}</dd>
  </div>`;
}

function renderFigures(t: Translate, summary: ReportSummary): Html {
  const { recordCount, dailyPain, averagePain, highestPain, doseCount } = summary;
  const scaleMaximum = t('report.summary.scaleMaximum');
  const figures = [
    renderFigure(
      t('report.summary.records'),
      formatInteger(recordCount),
      t('common.units.records'),
    ),
    renderFigure(
      t('report.summary.recordedDays'),
      String(dailyPain.length),
      t('common.units.days'),
    ),
    renderFigure(t('report.summary.averagePain'), averagePain.toFixed(1), scaleMaximum),
    renderFigure(t('report.summary.highestPain'), String(highestPain), scaleMaximum),
    renderFigure(t('report.summary.doses'), formatInteger(doseCount), t('common.units.times')),
  ];
  return html`<dl class="figures">${figures}</dl>`;
}

function renderFootnote(t: Translate, { options, omittedSensitivePhotoCount }: Report): Html {
  const photos = formatInteger(omittedSensitivePhotoCount);
  return html`<p class="footnote">
    ${t('report.notes.scale')}${options.bodySite && t('report.notes.siteFilter')}
    ${!options.includesPhotos && html`<b>${t('report.notes.photosExcluded')}</b>`}
    ${
      omittedSensitivePhotoCount > 0 &&
      html`<b>${t('report.notes.sensitivePhotosOmitted', { photos })}</b>`
    }
  </p>`;
}

/** The first page: the whole period at a glance. */
export function renderSummary(t: Translate, report: Report): Html {
  const summary = summarizeReport(report);
  return html`${[
    renderFigures(t, summary),
    renderFootnote(t, report),
    renderPainChart(t, report, summary.dailyPain),
    renderSiteTable(t, summary.sites),
    renderDressingTable(t, summary),
  ]}`;
}
