import { computeDressingStatus, listTypesRunningOut } from '../../src/domain/stockForecast';
import type { DressingStatus, DressingType, DressingUsage } from '../../src/types/dressing';

const TODAY = '2027-01-10';

/** Defaults to a type that has long been used once a day. */
function buildStatus(overrides: Partial<DressingType & DressingUsage>): DressingStatus {
  return computeDressingStatus(
    {
      id: 1,
      name: 'ガーゼ',
      size: '',
      unit: 'sheet',
      stock: 20,
      lowStockAt: 0,
      unitsPerBox: 10,
      isArchived: false,
      weekCount: 7,
      monthCount: 30,
      firstUseDate: '2026-01-01',
      ...overrides,
    },
    TODAY,
  );
}

describe('days remaining', () => {
  it('divides the stock by the 30-day average and rounds down', () => {
    expect(buildStatus({ stock: 48, monthCount: 58 }).daysRemaining).toBe(24);
  });

  it('averages over the days since a more recent first use, both ends included', () => {
    const status = buildStatus({ stock: 20, monthCount: 20, firstUseDate: '2027-01-01' });

    expect(status.daysRemaining).toBe(10);
  });

  it('loses no day to floating-point rounding', () => {
    expect(buildStatus({ stock: 23, monthCount: 23 }).daysRemaining).toBe(30);
  });

  it('is null while the first use is 6 days old', () => {
    expect(buildStatus({ firstUseDate: '2027-01-04' }).daysRemaining).toBeNull();
  });

  it('is forecast once the first use is 7 days old', () => {
    expect(buildStatus({ firstUseDate: '2027-01-03', monthCount: 8 }).daysRemaining).toBe(20);
  });

  it('is null with no use in the last 30 days', () => {
    expect(buildStatus({ weekCount: 0, monthCount: 0 }).daysRemaining).toBeNull();
  });
});

describe('low stock', () => {
  it.each([
    { stock: 20, lowStockAt: 20, isLow: true },
    { stock: 21, lowStockAt: 20, isLow: false },
  ])('is $isLow at stock $stock with lowStockAt $lowStockAt', ({ isLow, ...type }) => {
    expect(buildStatus(type).isLow).toBe(isLow);
  });

  it.each([
    { stock: 7, isLow: true },
    { stock: 8, isLow: false },
  ])('is $isLow with $stock days remaining', ({ stock, isLow }) => {
    expect(buildStatus({ stock }).isLow).toBe(isLow);
  });

  it('never applies to an archived type', () => {
    expect(buildStatus({ stock: 0, isArchived: true }).isLow).toBe(false);
  });
});

describe('listTypesRunningOut, for a visit in 4 days', () => {
  const VISIT_DATE = '2027-01-14';

  it.each([
    { title: 'a type with 3 days remaining', type: { stock: 3 } },
    { title: 'a new type that has run out', type: { stock: 0, firstUseDate: TODAY } },
  ])('includes $title', ({ type }) => {
    const status = buildStatus(type);

    expect(listTypesRunningOut([status], TODAY, VISIT_DATE)).toEqual([status]);
  });

  it.each([
    { title: 'a type with 4 days remaining', type: { stock: 4 } },
    { title: 'a type with stock and no forecast', type: { stock: 1, firstUseDate: TODAY } },
    { title: 'an empty type that is not in use', type: { stock: 0, monthCount: 0 } },
    { title: 'an archived type', type: { stock: 1, isArchived: true } },
  ])('excludes $title', ({ type }) => {
    expect(listTypesRunningOut([buildStatus(type)], TODAY, VISIT_DATE)).toEqual([]);
  });
});
