import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';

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
      {value === undefined ? (
        <Figure value={t('home.noValue')} color="headerTextSecondary" />
      ) : (
        <Figure value={String(value)} unit={unit} />
      )}
      <AppText variant="caption" maxFontSizeMultiplier={1.6} color="headerTextSecondary">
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
