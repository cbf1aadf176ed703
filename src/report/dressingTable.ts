import { formatDressingCount, formatDressingName } from '../domain/labels';
import type { Translate } from '../i18n';
import type { DressingSummary, ReportSummary } from '../types/report';
import { renderHeading } from './elements';
import { html, type Html } from './html';

/** A longer table continues on the next page instead of moving there whole. */
const MAX_UNBROKEN_ROWS = 3;

function renderRow(t: Translate, { type, usedCount, dailyAverage }: DressingSummary): Html {
  const stock = type.isArchived
    ? t('report.dressings.archived')
    : formatDressingCount(type.stock, type.unit);
  const unit = t(`common.dressingUnits.${type.unit}`);
  // `0.0` would read as no use at all.
  const average =
    dailyAverage === 0
      ? t('report.dressings.belowMinimum', { unit })
      : dailyAverage.toFixed(1) + unit;
  return html`<tr>
    <td>${formatDressingName(type)}</td>
    <td><b>${formatDressingCount(usedCount, type.unit)}</b></td>
    <td>${average}</td>
    <td>${stock}</td>
  </tr>`;
}

export function renderDressingTable(
  t: Translate,
  { dressings, elapsedDayCount }: ReportSummary,
): Html {
  const title = t('report.dressings.title');
  if (dressings.length === 0) {
    return html`<section class="unbroken">
      ${renderHeading(title)}
      <p class="muted">${t('report.dressings.none')}</p>
    </section>`;
  }
  return html`<section class="dressings ${dressings.length <= MAX_UNBROKEN_ROWS && 'unbroken'}">
    ${renderHeading(title, t('report.dressings.legend', { days: elapsedDayCount }))}
    <table class="totals">
      <thead>
        <tr>
          <th>${t('report.dressings.type')}</th>
          <th>${t('report.dressings.used')}</th>
          <th>${t('report.dressings.dailyAverage')}</th>
          <th>${t('report.dressings.stock')}</th>
        </tr>
      </thead>
      <tbody>
        ${dressings.map((dressing) => renderRow(t, dressing))}
      </tbody>
    </table>
  </section>`;
}
