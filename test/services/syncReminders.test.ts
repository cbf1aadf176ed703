import { insertReminder } from '../../src/database/reminders';
import { readSettings } from '../../src/database/settings';
import { addLocalDays } from '../../src/domain/time';
import { rescheduleReminders, syncReminders } from '../../src/services/syncReminders';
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

describe('permission', () => {
  it('schedules an unscheduled reminder once permission is granted', async () => {
    dependencies.reminderScheduler.permissionStatus = 'denied';
    await addReminder(dependencies);
    dependencies.reminderScheduler.permissionStatus = 'granted';

    await syncReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
    expect(await listUpcomingStates(dependencies)).toEqual(['scheduled']);
  });

  it('schedules at dueAt when permission is granted after the notice time', async () => {
    dependencies.reminderScheduler.permissionStatus = 'denied';
    await addReminder(dependencies);
    dependencies.clock.setTime('2027-01-13T18:00+09:00');
    dependencies.reminderScheduler.permissionStatus = 'granted';

    await syncReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-14 10:30']);
  });

  it('marks a reminder unscheduled when permission is revoked', async () => {
    await addReminder(dependencies);
    dependencies.reminderScheduler.permissionStatus = 'denied';

    await syncReminders(dependencies);

    expect(await listUpcomingStates(dependencies)).toEqual(['unscheduled']);
  });

  it('stores the permission in the settings', async () => {
    await syncReminders(dependencies);

    expect((await dependencies.database.read(readSettings)).notificationsAllowed).toBe(true);
  });
});

describe('duplicates', () => {
  it('schedules once when calls overlap', async () => {
    await dependencies.database.write((sql) => insertReminder(sql, buildReminderInput()));
    const scheduleSpy = jest.spyOn(dependencies.reminderScheduler, 'scheduleNotification');

    await Promise.all([syncReminders(dependencies), syncReminders(dependencies)]);

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('does not notify at dueAt after the notice has fired', async () => {
    await addReminder(dependencies);
    dependencies.clock.setTime('2027-01-13T18:00+09:00');

    await syncReminders(dependencies);

    expect(dependencies.reminderScheduler.getDeliveredRequests()).toHaveLength(1);
    expect(listPendingTimes(dependencies)).toEqual([]);
  });

  it('does not repeat a fired notice after a move to an earlier time zone', async () => {
    await addReminder(dependencies);
    dependencies.clock.setTime('2027-01-13T11:00+09:00');
    dependencies.clock.setTimeZone('Pacific/Honolulu');

    await syncReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual([]);
  });

  it('keeps a notification that is too near to be scheduled again', async () => {
    await addReminder(dependencies);
    dependencies.clock.setTime('2027-01-13T10:29:58+09:00');

    await syncReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });

  it('notifies once a day when the lead is longer than the daily interval', async () => {
    const dueAt = buildWallTime('2027-01-11', '09:00');
    await addReminder(dependencies, { dueAt, leadMinutes: 2880, repeatInterval: 'daily' });

    for (const day of [11, 12, 13]) {
      dependencies.clock.setTime(`2027-01-${day}T12:00+09:00`);
      await syncReminders(dependencies);
    }

    expect(dependencies.reminderScheduler.getDeliveredRequests().map(({ body }) => body)).toEqual([
      '1月13日（水）9:00の予定です。',
      '1月14日（木）9:00の予定です。',
      '1月15日（金）9:00の予定です。',
    ]);
  });
});

describe('reconciliation', () => {
  it('replaces a pending notification whose title is outdated', async () => {
    await addReminder(dependencies);
    await dependencies.database.write((sql) => sql.run(`UPDATE reminders SET title = '歯科'`));

    await syncReminders(dependencies);

    expect(dependencies.reminderScheduler.getPendingRequests()).toMatchObject([{ title: '歯科' }]);
  });

  it('replaces a pending notification whose body is outdated', async () => {
    await addReminder(dependencies);
    await dependencies.database.write((sql) =>
      sql.run(`UPDATE reminders SET due_date = '2027-01-15', lead_minutes = 2880`),
    );

    await syncReminders(dependencies);

    expect(dependencies.reminderScheduler.getPendingRequests()).toMatchObject([
      { body: '1月15日（金）10:30の予定です。' },
    ]);
  });

  it('schedules a notification again after the system dropped it', async () => {
    const id = await addReminder(dependencies);
    await dependencies.reminderScheduler.cancelNotification(
      `${id}:${Date.parse('2027-01-13T10:30+09:00')}`,
    );

    await syncReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });

  it('keeps the wall time after a change of time zone', async () => {
    await addReminder(dependencies);
    dependencies.clock.setTimeZone('Europe/London');

    await syncReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });

  it('keeps a weekly 20:00 at 20:00 across a daylight-saving change', async () => {
    dependencies.clock.setTimeZone('America/New_York');
    const dueAt = buildWallTime('2027-03-09', '20:00');

    await addReminder(dependencies, { dueAt, leadMinutes: 0, repeatInterval: 'weekly' });

    const [before, after] = dependencies.reminderScheduler.getPendingRequests();
    expect(before?.fireAt).toBe(Date.parse('2027-03-09T20:00-05:00'));
    expect(after?.fireAt).toBe(Date.parse('2027-03-16T20:00-04:00'));
  });
});

describe('rescheduleReminders', () => {
  it('leaves one notification for a reminder that was already pending', async () => {
    await addReminder(dependencies);

    await rescheduleReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(['2027-01-13 10:30']);
  });

  it('keeps a pending reminder scheduled when its replacement is rejected', async () => {
    await addReminder(dependencies);
    dependencies.reminderScheduler.scheduleError = new Error('Scheduler unavailable');

    await rescheduleReminders(dependencies);

    expect(await listUpcomingStates(dependencies)).toEqual(['scheduled']);
  });
});

describe('the limit of 60', () => {
  const DATES = Array.from({ length: 70 }, (_, index) => addLocalDays('2027-01-11', index));

  async function insertOneOffReminders(): Promise<void> {
    await dependencies.database.write(async (sql) => {
      for (const date of [...DATES].reverse()) {
        const dueAt = buildWallTime(date, '09:00');
        await insertReminder(sql, buildReminderInput({ dueAt, leadMinutes: 0 }));
      }
    });
  }

  it('leaves the nearest 60 of 70 one-off reminders pending', async () => {
    await insertOneOffReminders();

    await syncReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(
      DATES.slice(0, 60).map((date) => `${date} 09:00`),
    );
  });

  it('shows the reminders beyond the limit as scheduled', async () => {
    await insertOneOffReminders();

    await syncReminders(dependencies);

    expect(await listUpcomingStates(dependencies)).toEqual(Array(70).fill('scheduled'));
  });

  it('schedules the remaining reminders as earlier ones fire', async () => {
    await insertOneOffReminders();
    await syncReminders(dependencies);
    dependencies.clock.setTime('2027-01-20T12:00+09:00');

    await syncReminders(dependencies);

    expect(listPendingTimes(dependencies)).toEqual(DATES.slice(10).map((date) => `${date} 09:00`));
  });

  it('does not let a daily repeat displace a clinic visit three months ahead', async () => {
    await addReminder(dependencies, { kind: 'dressing', leadMinutes: 0, repeatInterval: 'daily' });

    await addReminder(dependencies, { dueAt: buildWallTime('2027-04-12', '14:00') });

    expect(listPendingTimes(dependencies)).toHaveLength(60);
    expect(listPendingTimes(dependencies)).toContain('2027-04-11 14:00');
  });
});
