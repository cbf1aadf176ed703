import type { Translate } from '../i18n';
import type { DoseLog } from '../types/dose';
import { formatTimestamp, renderHeading, renderNote } from './elements';
import { html, type Html } from './html';

const DOSES_PER_ROW = 3;

function hasNote(dose: DoseLog): boolean {
  return dose.note.trim() !== '';
}

/** Consecutive doses with no note share a row, so that a year of them takes little space. */
function groupIntoRows(doses: readonly DoseLog[]): DoseLog[][] {
  const rows: DoseLog[][] = [];
  for (const dose of doses) {
    const row = rows.at(-1);
    if (row && row.length < DOSES_PER_ROW && ![...row, dose].some(hasNote)) row.push(dose);
    else rows.push([dose]);
  }
  return rows;
}

function renderRow(t: Translate, doses: readonly DoseLog[]): Html {
  const cells = doses.map(
    ({ givenAt, note }) => html`<time>${formatTimestamp(t, givenAt)}</time>${renderNote(note)}`,
  );
  return html`<p class="dose">${cells}</p>`;
}

/** The heading shares a block with the first row, because WebKit ignores `break-after`. */
export function renderDoseList(t: Translate, doses: readonly DoseLog[]): Html | null {
  if (doses.length === 0) return null;
  const rows = groupIntoRows(doses).map((row) => renderRow(t, row));
  return html`<section>
    <div class="unbroken">${renderHeading(t('report.doses.title'))} ${rows.slice(0, 1)}</div>
    ${rows.slice(1)}
  </section>`;
}
