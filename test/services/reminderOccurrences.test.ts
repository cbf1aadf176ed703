import {
  findLastClinicVisit,
  findNextClinicVisit,
  listReminderOccurrences,
} from '../../src/services/reminderOccurrences';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addReminder, buildWallTime } from '../support/reminderBuilders';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

// The clock is fixed at 2027-01-10 20:15 in Tokyo.
let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

async function listJanuaryDates(): Promise<string[]> {
  const occurrences = await listReminderOccurrences(dependencies, JANUARY);
  return occurrences.map(({ dueAt }) => dueAt.localDate);
}

describe('listReminderOccurrences', () => {
  it('includes the first and last minute of the period and nothing outside it', async () => {
    await addReminder(dependencies, { dueAt: buildWallTime('2027-02-01', '00:00') });
    await addReminder(dependencies, { dueAt: buildWallTime('2027-01-31', '23:59') });
    await addReminder(dependencies, { dueAt: buildWallTime('2027-01-01', '00:00') });
    await addReminder(dependencies, { dueAt: buildWallTime('2026-12-31', '23:59') });

    expect(await listJanuaryDates()).toEqual(['2027-01-01', '2027-01-31']);
  });

  it('expands a weekly repeat that started ten years earlier', async () => {
    const dueAt = buildWallTime('2017-01-05', '10:30');
    await addReminder(dependencies, { dueAt, repeatInterval: 'weekly' });

    expect(await listJanuaryDates()).toEqual([
      '2027-01-07',
      '2027-01-14',
      '2027-01-21',
      '2027-01-28',
    ]);
  });

  it('has no occurrence before the first date of a repeat', async () => {
    const dueAt = buildWallTime('2027-01-30', '10:30');
    await addReminder(dependencies, { dueAt, repeatInterval: 'daily' });

    expect(await listJanuaryDates()).toEqual(['2027-01-30', '2027-01-31']);
  });
});

describe('findNextClinicVisit', () => {
  it('skips nearer reminders of other kinds', async () => {
    await addReminder(dependencies, { kind: 'other', dueAt: buildWallTime('2027-01-11', '09:00') });
    await addReminder(dependencies, { dueAt: buildWallTime('2027-02-11', '10:30') });
    await addReminder(dependencies, { dueAt: buildWallTime('2027-01-14', '10:30') });

    expect(await findNextClinicVisit(dependencies)).toEqual(buildWallTime('2027-01-14', '10:30'));
  });

  it('returns null when every visit is past', async () => {
    await addReminder(dependencies, { dueAt: buildWallTime('2027-01-10', '10:30') });

    expect(await findNextClinicVisit(dependencies)).toBeNull();
  });
});

describe('findLastClinicVisit', () => {
  it('skips later reminders of other kinds', async () => {
    await addReminder(dependencies, { dueAt: buildWallTime('2026-12-17', '10:30') });
    await addReminder(dependencies, { dueAt: buildWallTime('2026-11-19', '10:30') });
    await addReminder(dependencies, { kind: 'other', dueAt: buildWallTime('2027-01-05', '09:00') });

    expect(await findLastClinicVisit(dependencies)).toEqual(buildWallTime('2026-12-17', '10:30'));
  });

  it('considers the occurrences of a repeat', async () => {
    await addReminder(dependencies, { dueAt: buildWallTime('2026-12-17', '10:30') });
    await addReminder(dependencies, {
      dueAt: buildWallTime('2026-12-01', '09:00'),
      repeatInterval: 'weekly',
    });

    expect(await findLastClinicVisit(dependencies)).toEqual(buildWallTime('2027-01-05', '09:00'));
  });

  it('returns null when every visit is upcoming', async () => {
    await addReminder(dependencies, { repeatInterval: 'weekly' });

    expect(await findLastClinicVisit(dependencies)).toBeNull();
  });
});
