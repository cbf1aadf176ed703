import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BODY_MAP_HEIGHT, BODY_MAP_REGIONS, BODY_MAP_WIDTH } from '../../constants/bodyMap';
import { useColors } from '../../state/theme';
import type { BodySite, BodyView } from '../../types/bodySite';

export interface BodyFigureProps {
  view: BodyView;
  height: number;
  /** Returns a site's colour, or undefined to leave it neutral. */
  getFill: (site: BodySite) => string | undefined;
  /** A shortcut only: the screen must offer a labelled button for each site too. */
  onSitePress?: (site: BodySite) => void;
}

/** One view of the body, hidden from assistive technology. */
export function BodyFigure({ view, height, getFill, onSitePress }: BodyFigureProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={(height * BODY_MAP_WIDTH) / BODY_MAP_HEIGHT}
        height={height}
        viewBox={`0 0 ${BODY_MAP_WIDTH} ${BODY_MAP_HEIGHT}`}
      >
        {BODY_MAP_REGIONS[view].map(({ site, path }) => (
          <Path
            key={site}
            d={path}
            fill={getFill(site) ?? colors.bodyMap}
            stroke={colors.card}
            strokeWidth={1.5}
            strokeLinejoin="round"
            onPress={onSitePress && (() => onSitePress(site))}
          />
        ))}
      </Svg>
    </View>
  );
}
