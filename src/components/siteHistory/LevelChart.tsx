import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { TYPOGRAPHY } from '../../constants/typography';
import { computeChartGeometry, type DailyLevel } from '../../domain/chartGeometry';
import { formatDate } from '../../domain/dateFormat';
import { useColors } from '../../state/theme';
import type { SymptomLevel } from '../../types/record';
import type { Period } from '../../types/time';

const HEIGHT = 156;
const MARGIN = { left: 24, top: 10, right: 8, bottom: 30 };

interface LevelChartProps {
  levels: readonly DailyLevel[];
  period: Period;
  getDotColor: (level: SymptomLevel) => string;
}

/** A 0–5 line chart by day. It is hidden from assistive technology, so pair it with a summary. */
export function LevelChart({ levels, period, getDotColor }: LevelChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const plot = {
    left: MARGIN.left,
    top: MARGIN.top,
    width: width - MARGIN.left - MARGIN.right,
    height: HEIGHT - MARGIN.top - MARGIN.bottom,
  };
  const chart = computeChartGeometry(levels, period, plot);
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
                x1={plot.left}
                x2={plot.left + plot.width}
                y1={y}
                y2={y}
                stroke={colors.hairline}
              />
              <Text x={2} y={y + 4} {...labelProps}>
                {level}
              </Text>
            </G>
          ))}
          <Path d={chart.areaPath} fill={colors.accent} fillOpacity={0.09} />
          <Path
            d={chart.linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={chart.dotRadius / 2.5}
            strokeLinejoin="round"
          />
          {chart.points.map(({ localDate, level, x, y }) => (
            <Circle
              key={localDate}
              cx={x}
              cy={y}
              r={chart.dotRadius}
              fill={getDotColor(level)}
              stroke={colors.painRing}
              strokeWidth={chart.dotRadius / 4}
            />
          ))}
          {chart.dateTicks.map(({ localDate, x, anchor }) => (
            <Text key={localDate} x={x} y={HEIGHT - 6} textAnchor={anchor} {...labelProps}>
              {formatDate(localDate, localDate)}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
}
