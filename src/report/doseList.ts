import type { Translate } from '../i18n';
import type { DoseLog } from '../types/dose';
import { formatTimestamp, renderHeading, renderNote } from './elements';
import { html, type Html } from './html';

function renderDose(t: Translate, { givenAt, note }: DoseLog): Html {
  return html`<p class="dose"><time>${formatTimestamp(t, givenAt)}</time> ${renderNote(note)}</p>`;
}

/** The heading shares a block with the first dose, because WebKit ignores `break-after`. */
export function renderDoseList(t: Translate, doses: readonly DoseLog[]): Html | null {
  if (doses.length === 0) return null;
  const rows = doses.map((dose) => renderDose(t, dose));
  return html`<section>
    <div class="unbroken">${renderHeading(t('report.doses.title'))} ${rows.slice(0, 1)}</div>
    ${rows.slice(1)}
  </section>`;
}
