import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { pressControl, renderApp } from '../support';
import { addRecord, buildZonedTime } from '../support/recordBuilders';

test('check 10: a period with no records shows a message and opens no composer', async () => {
  const dependencies = await createFakeDependencies();
  await addRecord(dependencies, { recordedAt: buildZonedTime(dependencies, '2027-01-03') });
  await renderApp({ dependencies, initialUrl: '/records' });

  await pressControl('記録を共有');
  await pressControl('7日間');
  await pressControl('メールで送る');

  expect(screen.getByRole('heading', { name: 'この期間の記録はありません' })).toBeOnTheScreen();
  expect(dependencies.mailComposer.composedMails).toEqual([]);
  expect(dependencies.shareSheet.sharedFiles).toEqual([]);
});
