import { computeChartGeometry } from '../../src/domain/chartGeometry';

const PLOT = { left: 0, top: 0, width: 400, height: 100 };
const FIVE_DAYS = { startDate: '2027-01-01', endDate: '2027-01-05' };

test('level 5 on the first day is top left, and level 0 on the last is bottom right', () => {
  const levels = [
    { localDate: '2027-01-01', level: 5 },
    { localDate: '2027-01-05', level: 0 },
  ];

  const { points } = computeChartGeometry(levels, FIVE_DAYS, PLOT);

  expect(points).toMatchObject([
    { x: 0, y: 0 },
    { x: 400, y: 100 },
  ]);
});

test('the line has a gap at a day with no record', () => {
  const levels = ['01', '02', '04', '05'].map((day) => ({ localDate: `2027-01-${day}`, level: 5 }));

  const { linePath } = computeChartGeometry(levels, FIVE_DAYS, PLOT);

  expect(linePath).toBe('M0,0 100,0M300,0 400,0');
});

test('a one-day period has its point in the centre', () => {
  const period = { startDate: '2027-01-01', endDate: '2027-01-01' };

  const chart = computeChartGeometry([{ localDate: '2027-01-01', level: 3 }], period, PLOT);

  expect(chart).toMatchObject({ points: [{ x: 200 }] });
});
