import {
  addBox,
  listDressingStatuses,
  recountStock,
  undoAddBox,
} from '../../src/services/dressingStock';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  addDressingType,
  addDressingUse,
  buildZonedTime,
  changeRecord,
  readStock,
} from '../support/recordBuilders';

const TODAY = '2027-01-10';

let dependencies: FakeDependencies;
let dressingTypeId: number;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  dressingTypeId = await addDressingType(dependencies, { stock: 2, unitsPerBox: 12 });
});

describe('usage totals', () => {
  it('count 7 days with today included', async () => {
    await addDressingUse(dependencies, dressingTypeId, 1, TODAY);
    await addDressingUse(dependencies, dressingTypeId, 2, '2027-01-04');
    await addDressingUse(dependencies, dressingTypeId, 4, '2027-01-03');

    expect(await listDressingStatuses(dependencies, TODAY)).toMatchObject([{ weekCount: 3 }]);
  });

  it('count 30 days with today included', async () => {
    await addDressingUse(dependencies, dressingTypeId, 1, TODAY);
    await addDressingUse(dependencies, dressingTypeId, 2, '2026-12-12');
    await addDressingUse(dependencies, dressingTypeId, 4, '2026-12-11');

    expect(await listDressingStatuses(dependencies, TODAY)).toMatchObject([{ monthCount: 3 }]);
  });

  it('are kept apart by type', async () => {
    await addDressingType(dependencies, { name: '包帯' });

    await addDressingUse(dependencies, dressingTypeId, 2);

    expect(await listDressingStatuses(dependencies, TODAY)).toMatchObject([
      { weekCount: 2, monthCount: 2, firstUseDate: TODAY },
      { weekCount: 0, monthCount: 0, firstUseDate: null },
    ]);
  });

  it('follow a record that is moved to another date', async () => {
    const recordId = await addDressingUse(dependencies, dressingTypeId, 2);

    await changeRecord(dependencies, recordId, {
      recordedAt: buildZonedTime(dependencies, '2027-01-01'),
    });

    expect(await listDressingStatuses(dependencies, TODAY)).toMatchObject([
      { weekCount: 0, monthCount: 2 },
    ]);
  });

  it('stay the same after a recount', async () => {
    await addDressingUse(dependencies, dressingTypeId, 2);

    await recountStock(dependencies, { dressingTypeId, stock: 30 });

    expect(await listDressingStatuses(dependencies, TODAY)).toMatchObject([
      { stock: 30, weekCount: 2, monthCount: 2 },
    ]);
  });
});

describe('a box', () => {
  it('adds unitsPerBox', async () => {
    await addBox(dependencies, dressingTypeId);

    expect(await readStock(dependencies, dressingTypeId)).toBe(14);
  });

  it('is undone without undoing a later use', async () => {
    const box = await addBox(dependencies, dressingTypeId);
    await addDressingUse(dependencies, dressingTypeId, 1);

    await undoAddBox(dependencies, box);

    expect(await readStock(dependencies, dressingTypeId)).toBe(1);
  });

  it('is undone no further than 0', async () => {
    const box = await addBox(dependencies, dressingTypeId);
    await addDressingUse(dependencies, dressingTypeId, 5);

    await undoAddBox(dependencies, box);

    expect(await readStock(dependencies, dressingTypeId)).toBe(0);
  });

  it('is not undone after a recount', async () => {
    const box = await addBox(dependencies, dressingTypeId);
    await recountStock(dependencies, { dressingTypeId, stock: 20 });

    await undoAddBox(dependencies, box);

    expect(await readStock(dependencies, dressingTypeId)).toBe(20);
  });
});
