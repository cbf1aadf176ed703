import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { findControl, pressControl, queryControl, renderApp, typeText } from '../support';
import { addRecord, buildZonedTime } from '../support/recordBuilders';

const KNEE_ROW = '1月9日 19:50';
const BACK_ROW = '1月10日 8:05';

async function renderListWithTwoRecords() {
  const dependencies = await createFakeDependencies();
  await addRecord(dependencies, {
    recordedAt: buildZonedTime(dependencies, '2027-01-09', '19:50'),
    bodySites: ['left_knee'],
    painLevel: 4,
    note: 'はがすときに痛がった',
  });
  await addRecord(dependencies, {
    recordedAt: buildZonedTime(dependencies, '2027-01-10', '08:05'),
    bodySites: ['back'],
    painLevel: 1,
    note: '朝は落ち着いていた',
  });
  await renderApp({ dependencies, initialUrl: '/records' });
  return dependencies;
}

test('groups records under their days, newest first', async () => {
  await renderListWithTwoRecords();

  const headings = await screen.findAllByRole('heading', { name: /月/ });

  expect(headings.map(({ props }) => props.children)).toEqual([
    '今日\u30001月10日（日）',
    '昨日\u30001月9日（土）',
  ]);
});

test('the site filter keeps only that site', async () => {
  await renderListWithTwoRecords();

  await pressControl('部位で絞る');
  await pressControl('胴体');
  await pressControl('背中');

  expect(await findControl(BACK_ROW)).toBeVisible();
  expect(queryControl(KNEE_ROW)).toBeNull();
});

test('the pain filter keeps only that level', async () => {
  await renderListWithTwoRecords();

  await pressControl('痛みで絞る');
  await pressControl('痛み4');

  expect(await findControl(KNEE_ROW)).toBeVisible();
  expect(queryControl(BACK_ROW)).toBeNull();
});

test('search keeps only records whose note has the word', async () => {
  await renderListWithTwoRecords();

  await pressControl('検索');
  await typeText('メモの言葉', ' 落ち着 ');

  expect(await findControl(BACK_ROW)).toBeVisible();
  expect(queryControl(KNEE_ROW)).toBeNull();
});

test('a filter with no match shows the empty state', async () => {
  await renderListWithTwoRecords();

  await pressControl('痛みで絞る');
  await pressControl('痛み0');

  expect(await screen.findByText('当てはまる記録がありません')).toBeVisible();
});

test('絞り込みをやめる shows all records again', async () => {
  await renderListWithTwoRecords();
  await pressControl('痛みで絞る');
  await pressControl('痛み0');

  await pressControl('絞り込みをやめる');

  expect(await findControl(KNEE_ROW)).toBeVisible();
  expect(await findControl(BACK_ROW)).toBeVisible();
});

test('two records of the same minute get different names', async () => {
  const dependencies = await createFakeDependencies();
  await addRecord(dependencies);
  await addRecord(dependencies);

  await renderApp({ dependencies, initialUrl: '/records' });

  expect(await findControl('1月10日 20:15')).toBeVisible();
  expect(await findControl('1月10日 20:15 (2)')).toBeVisible();
});

test('a record saved at 8:00 in Tokyo still reads 8:00 in Honolulu', async () => {
  const dependencies = await createFakeDependencies();
  await addRecord(dependencies, {
    recordedAt: buildZonedTime(dependencies, '2026-03-10', '08:00'),
  });
  dependencies.clock.setTime('2026-03-12T00:00:00Z');
  dependencies.clock.setTimeZone('Pacific/Honolulu');

  await renderApp({ dependencies, initialUrl: '/records' });

  expect(await findControl('3月10日 8:00')).toBeVisible();
});

test('a record just saved is not hidden by an earlier filter', async () => {
  await renderListWithTwoRecords();
  await pressControl('痛みで絞る');
  await pressControl('痛み4');

  await pressControl('新しい記録');
  await pressControl('痛み3');
  await pressControl('保存');

  expect(await findControl('1月10日 20:15')).toBeVisible();
});

test('the search field shows its text again after a failed read', async () => {
  const { database } = await renderListWithTwoRecords();
  await pressControl('検索');
  jest.spyOn(database, 'read').mockRejectedValueOnce(new Error('Simulated read failure'));
  await typeText('メモの言葉', '落ち着');

  await pressControl('もう一度試す');

  expect(await screen.findByDisplayValue('落ち着')).toBeVisible();
});
