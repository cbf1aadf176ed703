import { parseISO } from 'date-fns/parseISO';

import { formatFullDate, formatTime, formatWeekday } from '../domain/dateFormat';
import { toWallTime } from '../domain/time';
import type { Translate } from '../i18n';
import type { BodySite } from '../types/bodySite';
import type { ZonedTime } from '../types/time';
import { html, type Html } from './html';

export function renderHeading(title: string, legend: string | null = null): Html {
  return html`<h2>${title}${legend && html`<small>${legend}</small>`}</h2>`;
}

/** Shortens a run of empty lines to one, because a long run would print a blank page. */
export function splitNoteLines(note: string): string[] {
  return note
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n');
}

export function renderNote(note: string): Html {
  return html`<span class="typed">${splitNoteLines(note).join('\n')}</span>`;
}

/** `2026年12月12日（土）20:10`. It always has the year, because a page may be filed on its own. */
export function formatTimestamp(t: Translate, time: ZonedTime): string {
  const date = t('common.date.withWeekday', {
    date: formatFullDate(time.localDate),
    weekday: formatWeekday(parseISO(time.localDate).getDay()),
  });
  return date + formatTime(toWallTime(time));
}

export function formatClinicalSites(t: Translate, bodySites: readonly BodySite[]): string {
  return bodySites.map((site) => t(`body.clinicalSites.${site}`)).join(t('common.listSeparator'));
}
