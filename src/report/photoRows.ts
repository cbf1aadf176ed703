import { formatDate } from '../domain/dateFormat';
import type { Translate } from '../i18n';
import type { Photo } from '../types/photo';
import type { CareRecord } from '../types/record';
import type { ReportImages } from '../types/report';
import { formatClinicalSites } from './elements';
import { html, trustSource, type Html } from './html';

const PHOTOS_PER_ROW = 3;

/** As a multiple of the column width. A taller photo is scaled down, never cropped. */
const MAX_PHOTO_HEIGHT = 1;

function renderImage(t: Translate, { width, height }: Photo, base64: string | undefined): Html {
  if (base64 === undefined) {
    return html`<p class="missing">${t('report.records.missingPhoto')}</p>`;
  }
  const widthPercent = 100 * Math.min(1, (MAX_PHOTO_HEIGHT * width) / height);
  return html`<img
    width="${width}"
    height="${height}"
    style="width: ${widthPercent.toFixed(1)}%"
    src="data:image/jpeg;base64,${trustSource(base64)}"
  />`;
}

/** Every caption has a date, because a row may print on a later page than its record's heading. */
function renderCaption(t: Translate, record: CareRecord, photo: Photo, photoNumber: number): Html {
  const recordDate = record.recordedAt.localDate;
  const sites = formatClinicalSites(t, photo.bodySite ? [photo.bodySite] : record.bodySites);
  const date = formatDate(photo.takenAt.localDate, recordDate);
  const dateLabel =
    photo.takenAt.localDate === recordDate
      ? html`<time>${date}</time>`
      : html`<time><b>${t('report.records.takenOn', { date })}</b></time>`;
  return html`<figcaption>
    ${t('report.records.photo', { photoNumber })} ${sites} ${dateLabel}
  </figcaption>`;
}

/** Returns one unbreakable block for each row of a record's photos. */
export function renderPhotoRows(t: Translate, record: CareRecord, images: ReportImages): Html[] {
  const figures = record.photos.map(
    (photo, index) =>
      html`<figure>
        ${renderImage(t, photo, images.get(photo.id))} ${renderCaption(t, record, photo, index + 1)}
      </figure>`,
  );
  const rows: Html[] = [];
  for (let start = 0; start < figures.length; start += PHOTOS_PER_ROW) {
    rows.push(html`<div class="photos">${figures.slice(start, start + PHOTOS_PER_ROW)}</div>`);
  }
  return rows;
}
