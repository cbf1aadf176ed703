import { buildMonthGrid, getMonthPeriod } from '../../src/domain/calendarGrid';

test.each([
  ['2027-01-10', '2027-01-31'],
  ['2027-02-01', '2027-02-28'],
  ['2028-02-29', '2028-02-29'],
  ['2027-04-30', '2027-04-30'],
])('the month of %s ends on %s', (localDate, expectedEndDate) => {
  expect(getMonthPeriod(localDate).endDate).toBe(expectedEndDate);
});

test('the first week is padded back to Sunday', () => {
  const [firstWeek] = buildMonthGrid('2027-01-10');

  expect(firstWeek).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test('the last week is padded to Saturday', () => {
  const lastWeek = buildMonthGrid('2027-01-10').at(-1);

  expect(lastWeek).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

test.each([
  ['2026-02-01', 4],
  ['2027-04-01', 5],
  ['2027-01-01', 6],
])('the month of %s has %i weeks', (localDate, expectedWeekCount) => {
  expect(buildMonthGrid(localDate)).toHaveLength(expectedWeekCount);
});
