import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { pressControl, renderApp, typeText } from '../support';
import { listPendingTimes, listUpcomingStates } from '../support/reminderBuilders';

it('saves a reminder as unscheduled and shows a banner that opens the settings', async () => {
  const dependencies = await createFakeDependencies();
  dependencies.reminderScheduler.permissionStatus = 'denied';
  await renderApp({ dependencies, initialUrl: '/reminders' });

  await pressControl('予定を追加');
  await typeText('予定の名前', '大学病院');
  await pressControl('保存');
  await pressControl('設定を開く');

  expect(await listUpcomingStates(dependencies)).toEqual(['unscheduled']);
  expect(listPendingTimes(dependencies)).toEqual([]);
  expect(screen.getByText('通知は届きません')).toBeOnTheScreen();
  expect(screen.getByText('通知がオフになっています')).toBeOnTheScreen();
  expect(dependencies.systemSettings.openedPages).toEqual(['app']);
});
