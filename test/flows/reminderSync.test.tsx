import { act, screen } from '@testing-library/react-native';

import * as dayQueries from '../../src/database/days';
import * as reminderQueries from '../../src/database/reminders';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { flushUpdates, pressControl, renderApp, typeText } from '../support';
import { addReminder } from '../support/reminderBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  await addReminder(dependencies);
});

afterEach(() => jest.restoreAllMocks());

async function returnToForeground(): Promise<void> {
  act(() => dependencies.appState.setStatus('active'));
  await flushUpdates();
}

describe('at launch', () => {
  it("reads today's records once", async () => {
    const readSpy = jest.spyOn(dayQueries, 'readDayLog');

    await renderApp({ dependencies });

    expect(readSpy).toHaveBeenCalledTimes(1);
  });

  it("shows Home's data while the sync is still running", async () => {
    let finishListing = (): void => undefined;
    jest
      .spyOn(dependencies.reminderScheduler, 'listPendingNotifications')
      .mockReturnValueOnce(new Promise((resolve) => (finishListing = () => resolve([]))));

    await renderApp({ dependencies });

    expect(screen.getByLabelText('今日の記録 0件')).toBeOnTheScreen();
    expect(screen.getByText(/皮膚科の受診/)).toBeOnTheScreen();
    finishListing();
    await flushUpdates();
  });

  it('warns on Home of a permission that was revoked while the app was closed', async () => {
    dependencies.reminderScheduler.permissionStatus = 'denied';

    await renderApp({ dependencies });

    expect(screen.getByText(/この予定の通知は届きません/)).toBeOnTheScreen();
  });

  it('reschedules a pending notification, whose alarm a force stop may have cancelled', async () => {
    const scheduleSpy = jest.spyOn(dependencies.reminderScheduler, 'scheduleNotification');

    await renderApp({ dependencies });

    expect(scheduleSpy.mock.calls).toEqual([dependencies.reminderScheduler.getPendingRequests()]);
  });
});

describe('on return to the foreground', () => {
  it('reschedules a pending notification, so that an exact-alarm permission applies', async () => {
    await renderApp({ dependencies });
    const scheduleSpy = jest.spyOn(dependencies.reminderScheduler, 'scheduleNotification');

    await returnToForeground();

    expect(scheduleSpy.mock.calls).toEqual([dependencies.reminderScheduler.getPendingRequests()]);
  });

  it("does not reload an open form's data", async () => {
    await renderApp({ dependencies, initialUrl: '/reminder-form?id=1' });
    const readSpy = jest.spyOn(reminderQueries, 'readReminder');

    await returnToForeground();

    expect(readSpy).not.toHaveBeenCalled();
  });

  it("keeps an open form's input", async () => {
    await renderApp({ dependencies, initialUrl: '/reminder-form?id=1' });
    await typeText('予定の名前', '大学病院');

    await returnToForeground();

    await pressControl('保存');
    expect(dependencies.reminderScheduler.getPendingRequests()).toMatchObject([
      { title: '大学病院' },
    ]);
  });

  it("removes an open form's banner once permission is granted", async () => {
    dependencies.reminderScheduler.permissionStatus = 'denied';
    await renderApp({ dependencies, initialUrl: '/reminder-form?id=1' });
    dependencies.reminderScheduler.permissionStatus = 'granted';

    await returnToForeground();

    expect(screen.getByText('1月13日（水）10:30にお知らせします')).toBeOnTheScreen();
  });
});
