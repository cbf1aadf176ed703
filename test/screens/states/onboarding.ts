import type { ScreenState } from '../screenState';

export const states: ScreenState[] = [
  { name: 'onboarding-privacy', scenario: 'empty' },
  { name: 'onboarding-notifications', scenario: 'empty', steps: (app) => app.pressControl('次へ') },
  {
    name: 'onboarding-partner-product',
    scenario: 'empty',
    steps: async (app) => {
      await app.pressControl('次へ');
      await app.pressControl('あとで');
    },
  },
];
