import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../support';
import { listPendingTimes, listUpcomingStates } from '../support/reminderBuilders';

it('schedules a clinic visit two days ahead one day before, and shows it as scheduled', async () => {
  const dependencies = await renderApp();
  await pressControl('次の予定');
  await pressControl('予定を追加');

  await typeText('予定の名前', '大学病院');
  await pressControl('受診');
  await pressControl('日時を変える');
  await pressControl('次の日');
  await pressControl('決定');
  await pressControl('1日前');
  await pressControl('保存');

  expect(screen.getByText('1月12日（火）10:00')).toBeOnTheScreen();
  expect(screen.getByText('1日前に通知します')).toBeOnTheScreen();
  expect(listPendingTimes(dependencies)).toEqual(['2027-01-11 10:00']);
  expect(await listUpcomingStates(dependencies)).toEqual(['scheduled']);
});
