import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeDependencies } from '../fakes';
import { findControl, pressControl, queryControl, renderApp } from '../support';
import { addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';

async function addKneeRecord(dependencies, localDate, overrides = {}) {
  await addRecord(dependencies, {
    recordedAt: buildZonedTime(dependencies, localDate),
    bodySites: ['left_knee'],
    photos: [await addPhoto(dependencies)],
    ...overrides,
  });
}

async function renderWithThreeKneeRecords(initialUrl = '/sites/left_knee') {
  const dependencies = await createFakeDependencies();
  await addKneeRecord(dependencies, '2026-11-01', { painLevel: 5 });
  await addKneeRecord(dependencies, '2027-01-03', { painLevel: 4, itchLevel: 1 });
  await addKneeRecord(dependencies, '2027-01-10', { painLevel: 2 });
  await renderApp({ dependencies, initialUrl });
}

test('the overview lists a site with its last date and record count', async () => {
  await renderWithThreeKneeRecords('/sites');

  expect(await findControl('左ひざ')).toHaveTextContent(/1月10日・3件/);
});

test('Record Detail links to the history of its site', async () => {
  await renderWithThreeKneeRecords('/record/1');

  await pressControl('左ひざの経過');

  expect(await screen.findByText('写真をくらべる')).toBeVisible();
});

test('the comparison starts with the earliest and the latest photo', async () => {
  await renderWithThreeKneeRecords();

  expect(await findControl('古い写真')).toHaveTextContent(/2026年11月1日痛み5/);
  expect(await findControl('新しい写真')).toHaveTextContent(/1月10日痛み2/);
  expect(screen.getByText('70日の間隔')).toBeVisible();
});

test('the picker marks the photo that its slot shows', async () => {
  await renderWithThreeKneeRecords();

  await pressControl('新しい写真を選ぶ');

  expect(await findControl('1月10日')).toBeSelected();
  expect(await findControl('1月3日')).not.toBeSelected();
});

test('the picker does not offer the photo of the other slot', async () => {
  await renderWithThreeKneeRecords();

  await pressControl('古い写真を選ぶ');

  expect(await findControl('1月3日')).toBeVisible();
  expect(queryControl('1月10日')).toBeNull();
});

test('the picker of a site with no photo shows the empty state', async () => {
  await renderApp({ initialUrl: '/sites/left_knee/pick-photo?slot=older' });

  expect(await screen.findByText('まだ写真がありません')).toBeVisible();
});

test('a year chip starts the picker at that year', async () => {
  await renderWithThreeKneeRecords('/sites/left_knee/pick-photo?slot=older');

  await pressControl('2027年');

  expect(await findControl('1月3日')).toBeVisible();
  expect(screen.queryByText('2026年11月1日')).toBeNull();
});

test('the viewer steps through the photos of the site across records', async () => {
  await renderWithThreeKneeRecords();
  await pressControl('古い写真');

  await pressControl('次の写真');

  expect(await screen.findByText('写真 2 / 3')).toBeVisible();
  expect(screen.getByText(/1月3日 9:00/)).toBeVisible();
});

test('the chart has a text summary of the chosen period', async () => {
  await renderWithThreeKneeRecords();

  await pressControl('90日間');

  expect(
    screen.getByRole('img', { name: '記録のある日は3日。最大5、最小2、最後は1月10日の2です。' }),
  ).toBeVisible();
});

test('a site with no record in the last year names its last date', async () => {
  const dependencies = await createFakeDependencies();
  await addKneeRecord(dependencies, '2024-05-05');

  await renderApp({ dependencies, initialUrl: '/sites/left_knee' });

  expect(await screen.findByText(/最後の記録は2024年5月5日です/)).toBeVisible();
});

test('a sensitive photo is drawn nowhere in the history', async () => {
  const dependencies = await createFakeDependencies();
  await addKneeRecord(dependencies, '2027-01-10', {
    photos: [await addPhoto(dependencies, { isSensitive: true })],
  });

  await renderApp({ dependencies, initialUrl: '/sites/left_knee' });

  expect(await findControl('この部位の写真')).toHaveTextContent(/非表示の写真/);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('この部位を記録 opens the form with the site selected', async () => {
  await renderWithThreeKneeRecords('/sites/right_ankle');

  await pressControl('この部位を記録');

  expect(await findControl('右足首')).toBeSelected();
});
