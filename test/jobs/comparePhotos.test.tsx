import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { findControl, pressControl, renderApp } from '../support';
import { addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';

test('two chosen photos of a site are compared by control names alone', async () => {
  const dependencies = await createFakeDependencies();
  for (const localDate of ['2027-01-01', '2027-01-03', '2027-01-08', '2027-01-10']) {
    await addRecord(dependencies, {
      recordedAt: buildZonedTime(dependencies, localDate),
      bodySites: ['left_knee'],
      photos: [await addPhoto(dependencies)],
    });
  }
  await renderApp({ dependencies });

  await pressControl('記録');
  await pressControl('部位ごとの経過');
  await pressControl('左ひざ');
  await pressControl('古い写真を選ぶ');
  await pressControl('1月3日');
  await pressControl('新しい写真を選ぶ');
  await pressControl('1月8日');

  expect(await screen.findByText('5日の間隔')).toBeVisible();
  expect(await findControl('古い写真')).toHaveTextContent(/1月3日/);
  expect(await findControl('新しい写真')).toHaveTextContent(/1月8日/);
});
