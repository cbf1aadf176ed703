import { removeReminder, saveReminder } from '../../src/services/reminders';
import { getReminderOverview } from '../../src/services/getReminderOverview';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  addReminder,
  buildReminderInput,
  buildWallTime,
  listPendingTimes,
  listUpcomingStates,
} from '../support/reminderBuilders';

// The clock is fixed at 2027-01-10 20:15 in Tokyo.
let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

describe('saveReminder', () => {
  it.each([
    [0, '2027-01-14 10:30'],
    [60, '2027-01-14 09:30'],
    [1440, '2027-01-13 10:30'],
    [2880, '2027-01-12 10:30'],
  ] as const)('schedules a lead of %i minutes at %s', async (leadMinutes, expectedTime) => {
    await addReminder(dependencies, { leadMinutes });

    expect(listPendingTimes(dependencies)).toEqual([expectedTime]);
  });

  it('identifies the notification by reminder and time, and gives the due time in its body', async () => {
    const id = await addReminder(dependencies);

    const fireAt = Date.parse('2027-01-13T10:30+09:00');
    expect(dependencies.reminderScheduler.getPendingRequests()).toEqual([
      {
        identifier: `${id}:${fireAt}`,
        fireAt,
        title: '皮膚科の受診',
        body: '1月14日（木）10:30の予定です。',
      },
    ]);
  });

  it('falls back to dueAt when the notice time has passed', async () => {
    const input = buildReminderInput({ dueAt: buildWallTime('2027-01-11', '10:30') });

    const { outcome } = await saveReminder(dependencies, { id: null, input });

    expect(outcome).toBe('fallback');
    expect(listPendingTimes(dependencies)).toEqual(['2027-01-11 10:30']);
  });

  it('saves a reminder that is due at the current minute as past', async () => {
    const input = buildReminderInput({ dueAt: buildWallTime('2027-01-10', '20:15') });

    const { outcome } = await saveReminder(dependencies, { id: null, input });

    expect(outcome).toBe('past');
    expect((await getReminderOverview(dependencies)).past).toHaveLength(1);
    expect(listPendingTimes(dependencies)).toEqual([]);
  });

  it('saves as unscheduled when scheduleNotification rejects', async () => {
    dependencies.reminderScheduler.scheduleError = new Error('Scheduler unavailable');

    const { outcome } = await saveReminder(dependencies, { id: null, input: buildReminderInput() });

    expect(outcome).toBe('unscheduled');
    expect(await listUpcomingStates(dependencies)).toEqual(['unscheduled']);
  });

  it('saves as unscheduled when the pending notifications cannot be listed', async () => {
    jest
      .spyOn(dependencies.reminderScheduler, 'listPendingNotifications')
      .mockRejectedValue(new Error('Scheduler unavailable'));

    await addReminder(dependencies);

    expect(await listUpcomingStates(dependencies)).toEqual(['unscheduled']);
  });

  it('schedules nothing when the reminder cannot be stored', async () => {
    dependencies.sqliteDriver.isDiskFull = true;

    await expect(addReminder(dependencies)).rejects.toThrow('database or disk is full');

    expect(listPendingTimes(dependencies)).toEqual([]);
  });

  it('cancels the old notification when the time is edited', async () => {
    const id = await addReminder(dependencies);
    const input = buildReminderInput({ dueAt: buildWallTime('2027-01-21', '14:00') });

    await saveReminder(dependencies, { id, input });

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-20 14:00']);
  });

  it('notifies again when a fired reminder moves to a later time on the same day', async () => {
    const id = await addReminder(dependencies, { leadMinutes: 60 });
    dependencies.clock.setTime('2027-01-14T10:00+09:00');
    const input = buildReminderInput({
      dueAt: buildWallTime('2027-01-14', '15:00'),
      leadMinutes: 60,
    });

    await saveReminder(dependencies, { id, input });

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-14 14:00']);
  });
});

describe('removeReminder', () => {
  it('cancels the notifications of that reminder only', async () => {
    await addReminder(dependencies);
    const dailyId = await addReminder(dependencies, { repeatInterval: 'daily' });

    await removeReminder(dependencies, dailyId);

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });
});

describe('getReminderOverview', () => {
  it('shows a reminder as fired between its notice and dueAt', async () => {
    await addReminder(dependencies);

    dependencies.clock.setTime('2027-01-13T10:30+09:00');

    expect(await listUpcomingStates(dependencies)).toEqual(['fired']);
  });

  it('shows a reminder as past from dueAt', async () => {
    const id = await addReminder(dependencies);

    dependencies.clock.setTime('2027-01-14T10:30+09:00');

    expect(await getReminderOverview(dependencies)).toMatchObject({ upcoming: [], past: [{ id }] });
  });

  it('keeps a repeating reminder upcoming, at its next occurrence', async () => {
    await addReminder(dependencies, { repeatInterval: 'weekly' });

    dependencies.clock.setTime('2027-01-14T10:30+09:00');

    expect(await getReminderOverview(dependencies)).toMatchObject({
      upcoming: [{ dueAt: buildWallTime('2027-01-21', '10:30'), state: 'scheduled' }],
      past: [],
    });
  });

  it('reports a lead of 0 for a notification that fell back to dueAt', async () => {
    await addReminder(dependencies, { dueAt: buildWallTime('2027-01-11', '10:30') });

    const { upcoming } = await getReminderOverview(dependencies);

    expect(upcoming).toMatchObject([{ leadMinutes: 0, state: 'scheduled' }]);
  });

  it('lists only the latest 20 past reminders, latest first', async () => {
    for (let day = 10; day <= 30; day += 1) {
      await addReminder(dependencies, { dueAt: buildWallTime(`2026-12-${day}`, '10:30') });
    }

    const { past, hasOlderPast } = await getReminderOverview(dependencies);

    expect(past).toHaveLength(20);
    expect(past[0]?.dueAt.localDate).toBe('2026-12-30');
    expect(hasOlderPast).toBe(true);
  });
});
