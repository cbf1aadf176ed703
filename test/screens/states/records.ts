import { pressControls, type ScreenState } from '../screenState';

const LATEST_RECORD = '(SELECT max(id) FROM records)';
const LIST = { scenario: 'sample', path: '/records' } as const;

const openDetail = pressControls('1月10日 20:15');

export const states: ScreenState[] = [
  { name: 'records', ...LIST },
  { name: 'records-empty', scenario: 'onboarded', path: '/records' },
  { name: 'records-loading', ...LIST, conditions: ['slowRead'] },
  { name: 'records-error', ...LIST, conditions: ['readFailure'] },
  { name: 'records-site-dialog', ...LIST, steps: pressControls('部位で絞る') },
  { name: 'records-pain-dialog', ...LIST, steps: pressControls('痛みで絞る') },
  {
    name: 'records-filtered',
    ...LIST,
    steps: pressControls('部位で絞る', '太ももから下', '左ひざ', '痛みで絞る', '痛み3'),
  },
  {
    name: 'records-no-match',
    ...LIST,
    steps: async (app) => {
      await app.pressControl('検索');
      await app.typeText('メモの言葉', 'プール');
    },
  },
  { name: 'record-detail', ...LIST, steps: openDetail },
  { name: 'record-detail-no-photo', ...LIST, steps: pressControls('1月10日 8:05') },
  {
    name: 'record-detail-longest-text',
    ...LIST,
    sql: `UPDATE records SET note = replace(hex(zeroblob(50)), '00', 'お風呂のあとに交換。水ぶくれを処置した。'),
            updated_at = updated_at + 60000 WHERE id = ${LATEST_RECORD};
          UPDATE dressing_types SET name = replace(hex(zeroblob(4)), '00', '非固着性シリコーン材') WHERE id = 1`,
    steps: openDetail,
  },
  {
    name: 'record-detail-missing-photo',
    ...LIST,
    conditions: ['missingPhotoFiles'],
    steps: openDetail,
  },
  { name: 'record-detail-delete-dialog', ...LIST, steps: pressControls('1月10日 20:15', '削除') },
  {
    name: 'record-detail-deleted',
    ...LIST,
    steps: pressControls('1月10日 20:15', '削除', '削除する'),
  },
  { name: 'record-detail-unknown-id', scenario: 'onboarded', path: '/record/999' },
  { name: 'photo-viewer', ...LIST, steps: pressControls('1月10日 20:15', '写真1') },
  { name: 'photo-viewer-zoomed', ...LIST, steps: pressControls('1月10日 20:15', '写真2', '拡大') },
  {
    name: 'photo-viewer-missing-file',
    scenario: 'sample',
    path: '/photo/1',
    conditions: ['missingPhotoFiles'],
  },
  { name: 'photo-viewer-unknown-id', scenario: 'onboarded', path: '/photo/999' },
];
