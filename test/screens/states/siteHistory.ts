import type { PreviewApp } from '../../browser/app';
import type { ScreenState } from '../screenState';

const KNEE = { scenario: 'sample', path: '/sites/left_knee' } as const;
const ELBOW = { scenario: 'sample', path: '/sites/right_elbow' } as const;
const KEEP_LATEST_RECORD = 'DELETE FROM records WHERE id < (SELECT max(id) FROM records)';

async function showChart(app: PreviewApp, periodName: string): Promise<void> {
  await app.pressControl(periodName);
  await app.page
    .getByText('痛みとかゆみの移り変わり')
    .evaluate((heading) => heading.scrollIntoView());
}

export const states: ScreenState[] = [
  { name: 'sites', scenario: 'sample', path: '/sites' },
  { name: 'sites-empty', scenario: 'onboarded', path: '/sites' },
  { name: 'site-history', ...KNEE },
  {
    name: 'site-history-one-year',
    ...KNEE,
    steps: (app) => showChart(app, '1年間'),
  },
  {
    name: 'site-history-every-third-day',
    ...KNEE,
    sql: 'DELETE FROM records WHERE unixepoch(local_date) / 86400 % 3 <> 0',
    steps: (app) => showChart(app, '30日間'),
  },
  {
    name: 'site-history-long-gap',
    ...KNEE,
    steps: (app) => showChart(app, '90日間'),
  },
  { name: 'site-history-every-day', ...KNEE, steps: (app) => showChart(app, '30日間') },
  { name: 'site-history-records', ...ELBOW, steps: (app) => app.pressControl('記録の一覧') },
  { name: 'site-history-portrait-and-landscape', ...ELBOW },
  { name: 'site-history-one-record-and-photo', ...ELBOW, sql: KEEP_LATEST_RECORD },
  { name: 'site-history-no-photo', ...ELBOW, sql: 'DELETE FROM photos' },
  {
    name: 'site-history-empty-period',
    scenario: 'sample',
    path: '/sites/left_sole',
    steps: (app) => showChart(app, '30日間'),
  },
  { name: 'site-history-sensitive', scenario: 'sample', path: '/sites/buttocks' },
  { name: 'site-history-no-record', scenario: 'onboarded', path: '/sites/back' },
  { name: 'site-history-loading', ...ELBOW, conditions: ['slowRead'] },
  { name: 'site-history-error', ...ELBOW, conditions: ['readFailure'] },
  { name: 'site-history-ten-years', scenario: 'large', path: '/sites/left_knee' },
  {
    name: 'site-photo-picker',
    ...KNEE,
    steps: (app) => app.pressControl('新しい写真を選ぶ'),
  },
  {
    name: 'site-photo-picker-empty',
    scenario: 'onboarded',
    path: '/sites/back/pick-photo?slot=older',
  },
];
