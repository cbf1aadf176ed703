import { screen } from '@testing-library/react-native';

import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, pressControl, renderApp, typeText } from '../support';
import { addReminder, listPendingTimes, listUpcomingStates } from '../support/reminderBuilders';

// The clock is fixed at 2027-01-10 20:15 in Tokyo, and a new reminder is due at 10:00 the next day.
let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

/** Opens the form through the Reminders screen's control named `controlName`. */
async function openForm(controlName = '予定を追加'): Promise<void> {
  await renderApp({ dependencies, initialUrl: '/reminders' });
  await pressControl(controlName);
}

it.each([
  ['a blank title', '\u3000', '予定の名前を入力してください。'],
  ['a title of 61 characters', 'あ'.repeat(61), '予定の名前は60文字までです。いま61文字です。'],
])('rejects %s', async (_description, title, expectedMessage) => {
  await openForm();

  await typeText('予定の名前', title);
  await pressControl('保存');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await listUpcomingStates(dependencies)).toEqual([]);
});

it('fills the title and the kind from a suggestion', async () => {
  await openForm();

  await pressControl('入浴と交換');

  expect(screen.getByLabelText('予定の名前')).toHaveDisplayValue('入浴と交換');
  expect(await findControl('被覆材の交換')).toBeSelected();
});

it('warns and schedules at dueAt when the notice time has passed', async () => {
  await openForm();
  await typeText('予定の名前', '大学病院');

  await pressControl('1日前');
  await pressControl('保存');

  expect(
    screen.getByText('予定を保存しました。かわりに、予定の時刻にお知らせします。'),
  ).toBeOnTheScreen();
  expect(listPendingTimes(dependencies)).toEqual(['2027-01-11 10:00']);
});

it('warns and saves as past when dueAt has passed', async () => {
  await openForm();
  await typeText('予定の名前', '大学病院');
  await pressControl('日時を変える');
  await pressControl('前の日');
  await pressControl('決定');

  await pressControl('保存');

  expect(screen.getByText('通知はせず、過ぎた予定として保存しました。')).toBeOnTheScreen();
  await pressControl('閉じる');
  expect(await findControl('1月10日 10:00')).toBeOnTheScreen();
});

it('saves as unscheduled and shows the banner when scheduling fails', async () => {
  dependencies.reminderScheduler.scheduleError = new Error('Scheduler unavailable');
  await openForm();

  await typeText('予定の名前', '大学病院');
  await pressControl('保存');

  expect(screen.getByText('通知を予約できませんでした')).toBeOnTheScreen();
  expect(await listUpcomingStates(dependencies)).toEqual(['unscheduled']);
});

it('keeps the input when the disk is full', async () => {
  await openForm();
  await typeText('予定の名前', '大学病院');
  dependencies.sqliteDriver.isDiskFull = true;

  await pressControl('保存');
  await pressControl('閉じる');
  dependencies.sqliteDriver.isDiskFull = false;
  await pressControl('保存');

  expect(await findControl('大学病院')).toBeOnTheScreen();
});

it('replaces the notification of an edited reminder', async () => {
  await addReminder(dependencies);
  await openForm('皮膚科の受診');

  await pressControl('1時間前');
  await pressControl('保存');

  expect(screen.getByText('1時間前に通知します')).toBeOnTheScreen();
  expect(listPendingTimes(dependencies)).toEqual(['2027-01-14 09:30']);
});

it('deletes a reminder and its notification after confirmation', async () => {
  await addReminder(dependencies);
  await openForm('皮膚科の受診');

  await pressControl('削除');
  await pressControl('削除する');

  expect(screen.getByText('まだ予定がありません')).toBeOnTheScreen();
  expect(listPendingTimes(dependencies)).toEqual([]);
});

it('asks before discarding a change', async () => {
  await openForm();
  await pressControl('毎週');

  await pressControl('戻る');

  expect(screen.getByText('入力した内容を破棄しますか？')).toBeOnTheScreen();
});

it.each(['id=99', 'id=abc', 'date=2027-02-31'])('shows a not-found state for %s', async (query) => {
  await renderApp({ dependencies, initialUrl: `/reminder-form?${query}` });

  expect(screen.getByText('予定が見つかりません')).toBeOnTheScreen();
});
