import type { ScreenState } from '../screenState';

export const states: ScreenState[] = [
  { name: 'startup-failure', scenario: 'onboarded', conditions: ['startupFailure'] },
  { name: 'startup-newer-database', scenario: 'onboarded', conditions: ['newerDatabase'] },
  { name: 'unknown-route', scenario: 'onboarded', path: '/no-such-route' },
];
