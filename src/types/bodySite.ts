export type LimbPart =
  | 'shoulder'
  | 'upper_arm'
  | 'elbow'
  | 'forearm'
  | 'wrist'
  | 'hand'
  | 'fingers'
  | 'thigh'
  | 'knee'
  | 'lower_leg'
  | 'ankle'
  | 'foot'
  | 'sole';

/** A body region code. Left and right are the patient's own. */
export type BodySite =
  | 'head'
  | 'face'
  | 'mouth'
  | 'neck'
  | 'chest'
  | 'abdomen'
  | 'back'
  | 'lower_back'
  | 'buttocks'
  | 'genital'
  | `${'left' | 'right'}_${LimbPart}`;

export type BodySiteGroup = 'headAndNeck' | 'trunk' | 'arms' | 'legs';

export type BodyView = 'front' | 'back';

export interface BodyMapRegion {
  site: BodySite;
  /** SVG path data. */
  path: string;
}
