import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support';
import { listPendingTimes } from '../support/reminderBuilders';

test('a reminder three months ahead is added by control names alone', async () => {
  const dependencies = await renderApp();

  await pressControl('次の予定');
  await pressControl('予定を追加');
  await pressControl('皮膚科の受診');
  await pressControl('日時を変える');
  await pressControl('次の月');
  await pressControl('次の月');
  await pressControl('次の月');
  await pressControl('決定');
  await pressControl('1日前');
  await pressControl('保存');

  expect(screen.getByText('4月11日（日）10:00')).toBeOnTheScreen();
  expect(listPendingTimes(dependencies)).toEqual(['2027-04-10 10:00']);
});
