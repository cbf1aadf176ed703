import {
  BODY_MAP_HEIGHT,
  BODY_MAP_REGIONS,
  BODY_MAP_SIDES,
  BODY_MAP_WIDTH,
  BODY_VIEWS,
} from '../constants/bodyMap';
import type { Translate } from '../i18n';
import type { BodyView } from '../types/bodySite';
import type { ReportSite } from '../types/report';
import { html, type Html } from './html';

function renderView(t: Translate, view: BodyView, sites: readonly ReportSite[]): Html {
  const regions = BODY_MAP_REGIONS[view].map(({ site, path }) => ({
    path,
    summary: sites.find(({ bodySite }) => bodySite === site),
  }));
  const fills = regions.map(
    ({ path, summary }) =>
      html`<path class="${summary ? `pain-${summary.highestPain}` : 'skin'}" d="${path}" />`,
  );
  // The outlines come last, so that no neighbour covers them. They carry the map in greyscale.
  const outlines = regions
    .filter(({ summary }) => summary)
    .map(({ path }) => html`<path class="outline" d="${path}" />`);
  const [leftSide, rightSide] = BODY_MAP_SIDES[view];
  return html`<figure>
    <svg viewBox="0 0 ${BODY_MAP_WIDTH} ${BODY_MAP_HEIGHT}">${fills}${outlines}</svg>
    <figcaption>
      <span>${t(`body.sides.${leftSide}`)}</span>
      <b>${t(`report.sites.views.${view}`)}</b>
      <span>${t(`body.sides.${rightSide}`)}</span>
    </figcaption>
  </figure>`;
}

export function renderBodyMap(t: Translate, sites: readonly ReportSite[]): Html {
  return html`<div class="body-map">${BODY_VIEWS.map((view) => renderView(t, view, sites))}</div>`;
}
