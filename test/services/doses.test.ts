import { readLatestDose } from '../../src/database/doses';
import { deleteDose, logDose, saveDose } from '../../src/services/doses';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDose, readAllDoses } from '../support/doseBuilders';
import { buildZonedTime } from '../support/recordBuilders';

const GUARDED = { allowsDuplicate: false };

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

describe('logDose', () => {
  test('stores the current instant with its offset and local date', async () => {
    dependencies.clock.setTime('2027-04-01T00:10:00+09:00');

    const id = await logDose(dependencies, GUARDED);

    const epochMs = Date.parse('2027-03-31T15:10:00Z');
    expect(await readAllDoses(dependencies)).toEqual([
      { id, givenAt: { epochMs, utcOffsetMinutes: 540, localDate: '2027-04-01' }, note: '' },
    ]);
  });

  test.each([
    { elapsedMs: 0, expectedCount: 1 },
    { elapsedMs: 60_000, expectedCount: 1 },
    { elapsedMs: 60_001, expectedCount: 2 },
    { elapsedMs: -2000, expectedCount: 1 },
    { elapsedMs: -3_600_000, expectedCount: 2 },
  ])(
    'leaves $expectedCount dose(s) after a second call $elapsedMs ms later',
    async ({ elapsedMs, expectedCount }) => {
      await logDose(dependencies, GUARDED);
      dependencies.clock.advanceTime(elapsedMs);

      await logDose(dependencies, GUARDED);

      expect(await readAllDoses(dependencies)).toHaveLength(expectedCount);
    },
  );

  test('accepts only the first of two concurrent calls', async () => {
    const ids = await Promise.all([logDose(dependencies, GUARDED), logDose(dependencies, GUARDED)]);

    expect(ids).toEqual([expect.any(Number), null]);
  });

  test('detects a duplicate across midnight', async () => {
    dependencies.clock.setTime('2027-01-10T23:59:50+09:00');
    await logDose(dependencies, GUARDED);
    dependencies.clock.advanceTime(20_000);

    expect(await logDose(dependencies, GUARDED)).toBeNull();
  });

  test('logs a duplicate when allowsDuplicate is true', async () => {
    await logDose(dependencies, GUARDED);

    await logDose(dependencies, { allowsDuplicate: true });

    expect(await readAllDoses(dependencies)).toHaveLength(2);
  });

  test('is not blocked by a dose that was just added on a past day', async () => {
    await addDose(dependencies, '2027-01-09');

    expect(await logDose(dependencies, GUARDED)).not.toBeNull();
  });
});

describe('saveDose', () => {
  test('changes only the dose with the given id', async () => {
    const id = await addDose(dependencies, '2027-01-03');
    const otherId = await addDose(dependencies, '2027-01-10');
    const input = { givenAt: buildZonedTime(dependencies, '2027-01-02'), note: '左ひざ' };

    await saveDose(dependencies, { id, input });

    expect(await readAllDoses(dependencies)).toMatchObject([
      { id, ...input },
      { id: otherId, note: '' },
    ]);
  });

  test('rejects an id that was deleted', async () => {
    const id = await addDose(dependencies, '2027-01-03');
    await deleteDose(dependencies, id);
    const input = { givenAt: buildZonedTime(dependencies, '2027-01-03'), note: '' };

    await expect(saveDose(dependencies, { id, input })).rejects.toThrow(`no row with id ${id}`);
  });

  test('does not make a back-dated dose the latest', async () => {
    const latestId = await addDose(dependencies, '2027-01-10');
    const input = { givenAt: buildZonedTime(dependencies, '2027-01-03'), note: '' };

    await saveDose(dependencies, { id: null, input });

    expect(await dependencies.database.read(readLatestDose)).toMatchObject({ id: latestId });
  });
});
