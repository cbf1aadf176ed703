import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from '../ui/AppText';

/** The largest scale at which a figure and its unit fit a third of a 320 pt screen. */
const MAX_TEXT_SCALE = 1.5;

interface TodayFigureProps {
  caption: string;
  /** Undefined while loading, or if the day has no such value. */
  value: number | undefined;
  unit?: string;
}

/** One of today's numbers on a translucent tile. A screen reader reads it as one phrase. */
export function TodayFigure({ caption, value, unit = '' }: TodayFigureProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const spokenValue = value === undefined ? t('home.noValueSpoken') : `${value}${unit}`;
  return (
    <View
      accessible
      aria-label={`${caption} ${spokenValue}`}
      style={[
        styles.tile,
        { backgroundColor: colors.headerTile, borderColor: colors.headerTileBorder },
      ]}
    >
      <AppText variant="figure" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {value ?? t('home.noValue')}
        <AppText variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {value !== undefined && unit}
        </AppText>
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE} color="headerTextSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 74,
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
