import type { BodyMapRegion, BodyView } from '../../types/bodySite';
import { BACK_REGIONS } from './back';
import { FRONT_REGIONS } from './front';

/** The coordinate space of one view. */
export const BODY_MAP_WIDTH = 200;
export const BODY_MAP_HEIGHT = 430;

export const BODY_VIEWS: readonly BodyView[] = ['front', 'back'];

/** Regions in paint order. The screens and the PDF both draw these. */
export const BODY_MAP_REGIONS: Record<BodyView, readonly BodyMapRegion[]> = {
  front: FRONT_REGIONS,
  back: BACK_REGIONS,
};

/** The patient's side that appears at the viewer's left and right in each view. */
export const BODY_MAP_SIDES = {
  front: ['right', 'left'],
  back: ['left', 'right'],
} as const;
