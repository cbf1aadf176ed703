import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ChartGeometry } from '../../domain/chartGeometry';
import { useColors, useScheme } from '../../state/theme';
import type { SymptomLevel } from '../../types/record';

/** Below this `dayWidth` a line is an unreadable zigzag. */
const MIN_DAY_WIDTH_FOR_LINE = 5;
const COLUMN_WIDTH_RATIO = 0.85;

/** The colour of pain 5 is close to the dark card's, so the dark scheme needs more opacity. */
const COLUMN_OPACITY = {
  light: { withLine: 0.34, withoutLine: 0.5 },
  dark: { withLine: 0.6, withoutLine: 0.9 },
};

interface LevelMarksProps {
  chart: ChartGeometry;
  baselineY: number;
  getColor: (level: SymptomLevel) => string;
}

/**
 * A column and a dot for each recorded day, and a line between consecutive days. The columns give
 * the chart its shape when no two recorded days are consecutive.
 */
export function LevelMarks({ chart, baselineY, getColor }: LevelMarksProps): ReactElement {
  const colors = useColors();
  const opacity = COLUMN_OPACITY[useScheme()];
  const { points, dayWidth, dotRadius } = chart;
  const hasLine = dayWidth >= MIN_DAY_WIDTH_FOR_LINE;
  const columnWidth = hasLine ? dayWidth * COLUMN_WIDTH_RATIO : dayWidth;
  return (
    <>
      <G opacity={hasLine ? opacity.withLine : opacity.withoutLine}>
        {points.map(({ localDate, level, x, y }) => (
          <Rect
            key={localDate}
            x={x - columnWidth / 2}
            y={y}
            width={columnWidth}
            height={baselineY - y}
            fill={getColor(level)}
          />
        ))}
      </G>
      {hasLine && (
        <Path
          d={chart.linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={dotRadius / 2.5}
          strokeLinejoin="round"
        />
      )}
      {points.map(({ localDate, level, x, y }) => (
        <Circle
          key={localDate}
          cx={x}
          cy={y}
          r={dotRadius}
          fill={getColor(level)}
          stroke={colors.painRing}
          strokeWidth={dotRadius / 4}
        />
      ))}
    </>
  );
}
