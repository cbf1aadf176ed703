import type { BodySite, BodySiteGroup, LimbPart } from '../types/bodySite';

function listBothSides(parts: LimbPart[]): BodySite[] {
  return [
    ...parts.map((part): BodySite => `left_${part}`),
    ...parts.map((part): BodySite => `right_${part}`),
  ];
}

export const BODY_SITE_GROUPS: readonly BodySiteGroup[] = ['headAndNeck', 'trunk', 'arms', 'legs'];

export const BODY_SITES_BY_GROUP: Record<BodySiteGroup, readonly BodySite[]> = {
  headAndNeck: ['head', 'face', 'mouth', 'neck'],
  trunk: ['chest', 'abdomen', 'back', 'lower_back', 'buttocks', 'genital'],
  arms: listBothSides(['shoulder', 'upper_arm', 'elbow', 'forearm', 'wrist', 'hand', 'fingers']),
  legs: listBothSides(['thigh', 'knee', 'lower_leg', 'ankle', 'foot', 'sole']),
};

export const BODY_SITES: readonly BodySite[] = BODY_SITE_GROUPS.flatMap(
  (group) => BODY_SITES_BY_GROUP[group],
);

/** Photos of these sites are hidden in lists and left out of a PDF unless the user asks. */
export const SENSITIVE_BODY_SITES: readonly BodySite[] = ['genital', 'buttocks'];
