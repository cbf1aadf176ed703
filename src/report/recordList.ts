import { formatDressingCount, formatDressingName } from '../domain/labels';
import type { Translate } from '../i18n';
import type { CareRecord } from '../types/record';
import type { ReportImages } from '../types/report';
import {
  formatClinicalSites,
  formatTimestamp,
  renderHeading,
  renderNote,
  splitNoteLines,
} from './elements';
import { html, type Html } from './html';
import { renderPhotoRows } from './photoRows';

const MAX_UNBROKEN_NOTE_LINES = 6;
const NOTE_CHARACTERS_PER_LINE = 50;

function countPrintedLines(note: string): number {
  return splitNoteLines(note).reduce(
    (sum, line) => sum + Math.max(1, Math.ceil(line.length / NOTE_CHARACTERS_PER_LINE)),
    0,
  );
}

function renderTitle(t: Translate, record: CareRecord): Html {
  const { recordedAt, bodySites, painLevel, itchLevel } = record;
  return html`<h3>
    <time>${formatTimestamp(t, recordedAt)}</time>
    <span>${formatClinicalSites(t, bodySites)}</span>
    ${itchLevel !== null && html`<small>${t('symptoms.itch', { level: itchLevel })}</small>`}
    <b class="level pain-${painLevel}">${t('symptoms.pain', { level: painLevel })}</b>
  </h3>`;
}

function renderFact(label: string, text: string): Html | null {
  return text === '' ? null : html`<span><small>${label}</small> ${text}</span>`;
}

function renderFacts(t: Translate, { skinConditions, dressingUses }: CareRecord): Html {
  const conditions = skinConditions
    .map((condition) => t(`symptoms.skinConditions.${condition}`))
    .join(t('common.listSeparator'));
  const dressings = dressingUses
    .map((use) => `${formatDressingName(use)} ${formatDressingCount(use.count, use.unit)}`)
    .join(t('report.records.dressingSeparator'));
  return html`<p class="facts">
    ${renderFact(t('report.records.conditions'), conditions)}
    ${renderFact(t('report.records.dressings'), dressings)}
  </p>`;
}

/** The title stays on one page with the first photos, unless a long note lies between them. */
function renderRecord(
  t: Translate,
  record: CareRecord,
  images: ReportImages,
  sectionHeading: Html | null,
): Html {
  const blocks = [
    html`<p class="note">${renderNote(record.note)}</p>`,
    ...renderPhotoRows(t, record, images),
  ];
  const unbrokenBlockCount = countPrintedLines(record.note) <= MAX_UNBROKEN_NOTE_LINES ? 2 : 0;
  return html`<article>
    <div class="unbroken">
      ${sectionHeading} ${renderTitle(t, record)} ${renderFacts(t, record)}
      ${blocks.slice(0, unbrokenBlockCount)}
    </div>
    ${blocks.slice(unbrokenBlockCount)}
  </article>`;
}

/** The heading shares a block with the first record, because WebKit ignores `break-after`. */
export function renderRecordList(
  t: Translate,
  records: readonly CareRecord[],
  images: ReportImages,
): Html {
  const heading = renderHeading(t('report.records.title'));
  const articles = records.map((record, index) =>
    renderRecord(t, record, images, index === 0 ? heading : null),
  );
  return html`<section>${articles}</section>`;
}
