import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BODY_MAP_SIDES, BODY_VIEWS } from '../../constants/bodyMap';
import { SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { BodyFigure, type BodyFigureProps } from './BodyFigure';

/** Two figures of this height fit side by side in a card on a 320 pt screen. */
const FIGURE_HEIGHT = 268;

/** The front and back of the body, with the patient's own left and right marked. */
export function BodyMap(
  figureProps: Pick<BodyFigureProps, 'getFill' | 'onSitePress'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.map}>
      {BODY_VIEWS.map((view) => (
        <View key={view} style={styles.view}>
          <View style={styles.sides}>
            {BODY_MAP_SIDES[view].map((side) => (
              <AppText key={side} variant="caption" color="textSecondary">
                {t(`body.sides.${side}`)}
              </AppText>
            ))}
          </View>
          <BodyFigure view={view} height={FIGURE_HEIGHT} {...figureProps} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(`body.views.${view}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row', justifyContent: 'space-around' },
  view: { gap: SPACING.xs },
  sides: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
