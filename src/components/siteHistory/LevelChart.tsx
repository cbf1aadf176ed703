import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';

import { TYPOGRAPHY } from '../../constants/typography';
import { computeChartGeometry, type DailyLevel } from '../../domain/chartGeometry';
import { formatDate } from '../../domain/dateFormat';
import { useColors } from '../../state/theme';
import type { SymptomLevel } from '../../types/record';
import type { Period } from '../../types/time';
import { LevelMarks } from './LevelMarks';

const HEIGHT = 156;
const MARGIN = { left: 24, top: 10, right: 6, bottom: 30 };
const BASELINE_Y = HEIGHT - MARGIN.bottom;
const DATE_Y = HEIGHT - 8;

/** Left of the plot, so that the grid encloses the first day's column. */
const GRID_LEFT = 18;

interface LevelChartProps {
  levels: readonly DailyLevel[];
  period: Period;
  getColor: (level: SymptomLevel) => string;
}

/** A 0–5 chart by day. It is hidden from assistive technology, so pair it with a summary. */
export function LevelChart({ levels, period, getColor }: LevelChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const chart = computeChartGeometry(levels, period, {
    left: MARGIN.left,
    top: MARGIN.top,
    width: width - MARGIN.left - MARGIN.right,
    height: BASELINE_Y - MARGIN.top,
  });
  const { fontFamily, fontSize } = TYPOGRAPHY.caption;
  const labelProps = { fontFamily, fontSize, fill: colors.textSecondary };
  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {chart.gridLines.map(({ level, y }) => (
            <G key={level}>
              <Line
                x1={GRID_LEFT}
                x2={width}
                y1={y}
                y2={y}
                stroke={level === 0 ? colors.controlBorder : colors.hairline}
              />
              <Text x={2} y={y + 4} {...labelProps}>
                {level}
              </Text>
            </G>
          ))}
          <LevelMarks chart={chart} baselineY={BASELINE_Y} getColor={getColor} />
          <Text x={GRID_LEFT} y={DATE_Y} {...labelProps}>
            {formatDate(period.startDate, period.endDate)}
          </Text>
          <Text x={width} y={DATE_Y} textAnchor="end" {...labelProps}>
            {formatDate(period.endDate, period.endDate)}
          </Text>
        </Svg>
      )}
    </View>
  );
}
