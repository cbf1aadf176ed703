import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BODY_SITE_GROUPS, BODY_SITES_BY_GROUP } from '../../constants/bodySites';
import type { BodySite, BodySiteGroup } from '../../types/bodySite';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { WrapRow } from '../ui/WrapRow';

interface BodySiteChipsProps {
  selectedSites: readonly BodySite[];
  onSitePress: (site: BodySite) => void;
  /** Lays the four groups out two by two, where one line is too narrow for them. */
  isNarrow?: boolean;
}

function findGroup(site: BodySite | undefined): BodySiteGroup {
  return (
    BODY_SITE_GROUPS.find((group) => site && BODY_SITES_BY_GROUP[group].includes(site)) ?? 'arms'
  );
}

/** Keeps left and right on separate lines, so that they are not mistaken for each other. */
function splitBySide(sites: readonly BodySite[]): BodySite[][] {
  const rightSites = sites.filter((site) => site.startsWith('right_'));
  const otherSites = sites.filter((site) => !rightSites.includes(site));
  return rightSites.length > 0 ? [otherSites, rightSites] : [otherSites];
}

/** A labelled chip for every site, one group at a time, starting with the first selected site's. */
export function BodySiteChips({
  selectedSites,
  onSitePress,
  isNarrow = false,
}: BodySiteChipsProps): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState(() => findGroup(selectedSites[0]));
  const groupLines = isNarrow
    ? [BODY_SITE_GROUPS.slice(0, 2), BODY_SITE_GROUPS.slice(2)]
    : [BODY_SITE_GROUPS];
  return (
    <>
      {groupLines.map((groups) => (
        <SegmentedControl
          key={groups[0]}
          options={groups.map((value) => ({ value, label: t(`body.groups.${value}`) }))}
          value={group}
          onChange={setGroup}
        />
      ))}
      {splitBySide(BODY_SITES_BY_GROUP[group]).map((sites) => (
        <WrapRow key={sites[0]}>
          {sites.map((site) => (
            <Chip
              key={site}
              label={t(`body.sites.${site}`)}
              isSelected={selectedSites.includes(site)}
              onPress={() => onSitePress(site)}
              style={[styles.chip, { minWidth: sites.length % 3 === 0 ? '30%' : '22%' }]}
            />
          ))}
        </WrapRow>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
