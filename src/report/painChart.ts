import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import {
  computeChartGeometry,
  type ChartGeometry,
  type ChartPoint,
  type DailyLevel,
} from '../domain/chartGeometry';
import { countPeriodDays, listPeriodDates } from '../domain/time';
import type { Translate } from '../i18n';
import type { Report } from '../types/report';
import type { LocalDate, Period } from '../types/time';
import { renderHeading } from './elements';
import { html, type Html } from './html';

const CHART_WIDTH = 515;
const PLOT = { left: 66, top: 7, width: 437, height: 90 };
const AXIS_X = 56;
const BASELINE_Y = PLOT.top + PLOT.height;
const ROW_HEIGHT = 15;

/** Coordinates are rounded, and a slit between two bars would read as a day with no record. */
const BAR_OVERLAP = 0.2;

/** A line over more days is an unreadable zigzag, so a longer period has bars and month ticks. */
const MAX_LINE_DAYS = 92;
const MAX_DAYS_WITH_DAILY_TICKS = 14;

function locateDates(dates: readonly LocalDate[], period: Period): ChartPoint[] {
  const levels = dates.map((localDate): DailyLevel => ({ localDate, level: 0 }));
  return computeChartGeometry(levels, period, PLOT).points;
}

function listTickDates(period: Period): LocalDate[] {
  const dayCount = countPeriodDays(period);
  const dates = listPeriodDates(period);
  if (dayCount > MAX_LINE_DAYS) return dates.filter((date) => date.endsWith('-01'));
  return dayCount > MAX_DAYS_WITH_DAILY_TICKS ? dates.filter((_, day) => day % 7 === 0) : dates;
}

function renderDateTicks(t: Translate, period: Period, hasBars: boolean): Html[] {
  const pattern = t(hasBars ? 'report.chart.monthPattern' : 'report.chart.dayPattern');
  return locateDates(listTickDates(period), period).map(({ x, localDate }) => {
    const label = lightFormat(parseISO(localDate), pattern);
    return html`<path class="grid" d="M${x},${PLOT.top}V${BASELINE_Y + 5}" />
      <text x="${x}" y="${BASELINE_Y + ROW_HEIGHT}" text-anchor="middle">${label}</text>`;
  });
}

function renderLevelAxis(t: Translate, { gridLines }: ChartGeometry): Html[] {
  const captions = t('symptoms.levels', { returnObjects: true });
  return gridLines.map(({ level, y }) => {
    const label = `${level} ${captions[level]}`;
    return html`<path class="grid" d="M${AXIS_X},${y}H${CHART_WIDTH}" />
      <text x="0" y="${y + 3}">${label}</text>`;
  });
}

function renderLine({ areaPath, linePath, points, dotRadius }: ChartGeometry): Html {
  const radius = Math.min(dotRadius, 3.5);
  const dots = points.map(
    ({ x, y, level }) =>
      html`<circle class="dot pain-${level}" cx="${x}" cy="${y}" r="${radius}" />`,
  );
  return html`<path class="area" d="${areaPath}" /><path class="line" d="${linePath}" />${dots}`;
}

/** Bars start under the baseline, so that a day with pain 0 differs from one with no record. */
function renderBars({ points }: ChartGeometry, dayCount: number): Html {
  const path = points.map(({ x, y }) => `M${x},${BASELINE_Y + 2}V${y}`).join('');
  return html`<path
    class="bars"
    d="${path}"
    stroke-width="${PLOT.width / dayCount + BAR_OVERLAP}"
  />`;
}

function renderDoseRow(t: Translate, { doses, options }: Report): Html {
  const y = BASELINE_Y + 2 * ROW_HEIGHT;
  const dates = new Set(doses.map((dose) => dose.givenAt.localDate));
  const path = locateDates([...dates], options.period)
    .map(({ x }) => `M${x},${y - 7}l3.5,6.5h-7z`)
    .join('');
  return html`<text x="0" y="${y}">${t('report.chart.doses')}</text>
    <path class="doses" d="${path}" />`;
}

/** The highest pain of each day, with a mark under each day that has a dose. */
export function renderPainChart(t: Translate, report: Report, dailyPain: DailyLevel[]): Html {
  const { period } = report.options;
  const geometry = computeChartGeometry(dailyPain, period, PLOT);
  const dayCount = countPeriodDays(period);
  const hasBars = dayCount > MAX_LINE_DAYS;
  const hasDoses = report.doses.length > 0;
  const height = BASELINE_Y + ROW_HEIGHT * (hasDoses ? 2 : 1) + 3;
  return html`<section class="unbroken">
    ${renderHeading(t('report.chart.title'), t('report.chart.legend'))}
    <svg class="chart" viewBox="0 0 ${CHART_WIDTH} ${height}">
      ${hasBars && renderBars(geometry, dayCount)} ${renderLevelAxis(t, geometry)}
      ${renderDateTicks(t, period, hasBars)} ${!hasBars && renderLine(geometry)}
      ${hasDoses && renderDoseRow(t, report)}
    </svg>
  </section>`;
}
