import { act, screen } from '@testing-library/react-native';

import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  advanceTime,
  findControl,
  flushUpdates,
  pressControl,
  queryControl,
  renderApp,
  restartApp,
} from '../support';
import { addReminder, buildWallTime, listPendingTimes } from '../support/reminderBuilders';

// The clock is fixed at 2027-01-10 20:15 in Tokyo.
let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

describe('the Reminders screen', () => {
  it('schedules from the failure banner once the scheduler works again', async () => {
    dependencies.reminderScheduler.scheduleError = new Error('Scheduler unavailable');
    await addReminder(dependencies);
    await renderApp({ dependencies, initialUrl: '/reminders' });
    dependencies.reminderScheduler.scheduleError = null;

    await pressControl('もう一度試す');

    expect(screen.queryByText('通知を予約できませんでした')).toBeNull();
    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });

  it('asks for a permission that was never requested, and then schedules', async () => {
    dependencies.reminderScheduler.permissionStatus = 'undetermined';
    await addReminder(dependencies);
    await renderApp({ dependencies, initialUrl: '/reminders' });

    await pressControl('通知を許可する');

    expect(screen.getByText('1日前に通知します')).toBeOnTheScreen();
    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });

  it('schedules on return from the system settings with permission granted', async () => {
    dependencies.reminderScheduler.permissionStatus = 'denied';
    await addReminder(dependencies);
    await renderApp({ dependencies, initialUrl: '/reminders' });
    dependencies.reminderScheduler.permissionStatus = 'granted';

    act(() => dependencies.appState.setStatus('active'));
    await flushUpdates();

    expect(queryControl('設定を開く')).toBeNull();
    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });

  it('moves a reminder to the past list while it is open', async () => {
    await addReminder(dependencies, { dueAt: buildWallTime('2027-01-10', '20:16') });
    await renderApp({ dependencies, initialUrl: '/reminders' });

    await advanceTime(dependencies, 60_000);

    expect(screen.getByText('これからの予定はありません。')).toBeOnTheScreen();
    expect(await findControl('1月10日 20:16')).toBeOnTheScreen();
  });

  it.each(['皮膚科の受診', '戻る'])('gives a second control named %s a suffix', async (title) => {
    await addReminder(dependencies);
    await addReminder(dependencies, { title });

    await renderApp({ dependencies, initialUrl: '/reminders' });

    expect(await findControl(`${title} (2)`)).toBeOnTheScreen();
  });

  it('opens the exact-alarm permission where the system has one', async () => {
    dependencies.systemSettings.enableExactAlarmSettings();
    await addReminder(dependencies);
    await renderApp({ dependencies, initialUrl: '/reminders' });

    await pressControl('時刻どおりに通知する');

    expect(dependencies.systemSettings.openedPages).toEqual(['exactAlarm']);
  });
});

describe('launch and notification taps', () => {
  it('leaves exactly one notification after two launches', async () => {
    await addReminder(dependencies);

    await renderApp({ dependencies });
    await restartApp(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });

  it('opens Reminders when a notification is tapped', async () => {
    await renderApp({ dependencies });

    act(() => dependencies.reminderScheduler.tapNotification());

    expect(await findControl('予定を追加')).toBeOnTheScreen();
  });

  it('opens Reminders above Home when a notification launches the app', async () => {
    dependencies.reminderScheduler.tapNotification();
    await renderApp({ dependencies });
    await findControl('予定を追加');

    await pressControl('戻る');

    expect(await findControl('次の予定')).toBeOnTheScreen();
  });
});

describe('the card on Home', () => {
  it('prompts for a reminder when there is none', async () => {
    await renderApp({ dependencies });

    expect(screen.getByText('受診や交換の予定を追加できます')).toBeOnTheScreen();
  });

  it('shows the nearest reminder', async () => {
    await addReminder(dependencies);
    await addReminder(dependencies, { title: '注文', dueAt: buildWallTime('2027-01-11', '09:00') });

    await renderApp({ dependencies });

    expect(screen.getByText(/明日 9:00\s注文/)).toBeOnTheScreen();
  });
});
