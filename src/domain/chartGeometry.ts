import { SYMPTOM_LEVELS } from '../constants/symptoms';
import type { SymptomLevel } from '../types/record';
import type { LocalDate, Period } from '../types/time';
import { countDaysBetween } from './time';

const MAX_LEVEL = 5;
const MIN_DOT_RADIUS = 1.5;
const MAX_DOT_RADIUS = 4.5;

export interface DailyLevel {
  localDate: LocalDate;
  level: SymptomLevel;
}

/** The rectangle that level 5 to level 0 and the first to the last day span. */
export interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ChartPoint extends DailyLevel {
  x: number;
  y: number;
}

export interface ChartGeometry {
  points: ChartPoint[];
  /** SVG path data that joins consecutive days only, so a day with no record is a gap. */
  linePath: string;
  /** SVG path data for the area under `linePath`. */
  areaPath: string;
  gridLines: { level: SymptomLevel; y: number }[];
  /** The plot's width divided by the number of days. */
  dayWidth: number;
  /** Smaller for a long period, so that neighbouring dots stay apart. */
  dotRadius: number;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function splitAtGaps(points: ChartPoint[]): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (run && previous && countDaysBetween(previous.localDate, point.localDate) === 1)
      run.push(point);
    else runs.push([point]);
  }
  return runs.filter((run) => run.length > 1);
}

function formatCoordinates(points: ChartPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** Lays out a 0–5 line chart for the screens and the PDF. `levels` must be in date order. */
export function computeChartGeometry(
  levels: readonly DailyLevel[],
  period: Period,
  plot: PlotArea,
): ChartGeometry {
  const lastDayIndex = countDaysBetween(period.startDate, period.endDate);
  const baselineY = plot.top + plot.height;
  const dayWidth = plot.width / (lastDayIndex + 1);

  function getX(dayIndex: number): number {
    return roundCoordinate(
      plot.left + plot.width * (lastDayIndex === 0 ? 0.5 : dayIndex / lastDayIndex),
    );
  }

  function getY(level: SymptomLevel): number {
    return roundCoordinate(baselineY - (plot.height * level) / MAX_LEVEL);
  }

  const points = levels.map((day) => ({
    ...day,
    x: getX(countDaysBetween(period.startDate, day.localDate)),
    y: getY(day.level),
  }));
  const runs = splitAtGaps(points);

  return {
    points,
    linePath: runs.map((run) => `M${formatCoordinates(run)}`).join(''),
    areaPath: runs.map((run) => `M${formatCoordinates(run)}V${baselineY}H${run[0]?.x}Z`).join(''),
    gridLines: SYMPTOM_LEVELS.map((level) => ({ level, y: getY(level) })),
    dayWidth,
    dotRadius: roundCoordinate(Math.min(MAX_DOT_RADIUS, Math.max(MIN_DOT_RADIUS, 0.6 * dayWidth))),
  };
}
