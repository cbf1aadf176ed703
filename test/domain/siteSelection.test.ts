import { BODY_SITES } from '../../src/constants/bodySites';
import { chooseSite, listChipSites, type SiteSelection } from '../../src/domain/siteSelection';

describe('chooseSite', () => {
  const preselection: SiteSelection = {
    bodySites: ['head', 'neck'],
    preselectedSites: ['head', 'neck'],
  };

  it('toggles after another site has replaced the preselection', () => {
    expect(chooseSite(chooseSite(preselection, 'back'), 'head').bodySites).toEqual([
      'back',
      'head',
    ]);
  });

  it('deselects one preselected site and keeps the other', () => {
    expect(chooseSite(preselection, 'head').bodySites).toEqual(['neck']);
  });
});

describe('listChipSites', () => {
  it('fills eight chips with the suggestions and then the defaults', () => {
    expect(listChipSites([], ['neck', 'right_hand', 'head'])).toEqual([
      'neck',
      'right_hand',
      'head',
      'left_hand',
      'left_knee',
      'right_knee',
      'left_sole',
      'right_sole',
    ]);
  });

  it('keeps the order when a chip is selected', () => {
    expect(listChipSites(['right_sole'], ['neck'])).toEqual(listChipSites([], ['neck']));
  });

  it('lists every selected site, even beyond eight', () => {
    const selectedSites = BODY_SITES.slice(0, 10);

    expect(new Set(listChipSites(selectedSites, []))).toEqual(new Set(selectedSites));
  });
});
