import type { BodySite } from '../types/bodySite';
import type { RecordDraft } from '../types/recordDraft';
import { toggleItem } from './recordDraft';

export type SiteSelection = Pick<RecordDraft, 'bodySites' | 'preselectedSites'>;

const MAX_SITE_CHIPS = 8;

const DEFAULT_CHIP_SITES: readonly BodySite[] = [
  'left_hand',
  'right_hand',
  'left_knee',
  'right_knee',
  'left_sole',
  'right_sole',
  'back',
];

/** The first other site replaces a preselection, so a new wound is not filed under an old one. */
export function chooseSite(
  { bodySites, preselectedSites }: SiteSelection,
  site: BodySite,
): SiteSelection {
  return preselectedSites.length > 0 && !preselectedSites.includes(site)
    ? { bodySites: [site], preselectedSites: [] }
    : { bodySites: toggleItem(bodySites, site), preselectedSites };
}

/**
 * Returns all of `selectedSites`, filled up to eight with `suggestedSites` and then the defaults.
 * Selecting a chip does not reorder the list, so no chip moves away from under a finger.
 */
export function listChipSites(
  selectedSites: readonly BodySite[],
  suggestedSites: readonly BodySite[],
): BodySite[] {
  const candidates = [...new Set([...suggestedSites, ...DEFAULT_CHIP_SITES])].slice(
    0,
    MAX_SITE_CHIPS,
  );
  const otherSites = selectedSites.filter((site) => !candidates.includes(site));
  const fillerSites = candidates
    .filter((site) => !selectedSites.includes(site))
    .slice(0, Math.max(0, MAX_SITE_CHIPS - selectedSites.length));
  return [
    ...otherSites,
    ...candidates.filter((site) => selectedSites.includes(site) || fillerSites.includes(site)),
  ];
}
