import { deleteRecord } from '../../src/services/deleteRecord';
import { recountStock } from '../../src/services/dressingStock';
import { removeDressingType } from '../../src/services/dressingTypes';
import { saveRecord } from '../../src/services/saveRecord';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  addDressingType,
  addDressingUse,
  buildRecordInput,
  buildZonedTime,
  changeRecord,
  readStock,
  readStoredRecord,
} from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

function saveUse(dressingTypeId: number, count: number, recordId: number | null = null) {
  const input = buildRecordInput(dependencies, { dressingUses: [{ dressingTypeId, count }] });
  return saveRecord(dependencies, { recordId, input });
}

describe('stock over the life of a record', () => {
  it('from 10: use 3, edit only the time, change to 5, delete gives 7, 7, 5, 10', async () => {
    const typeId = await addDressingType(dependencies, { stock: 10 });

    const { recordId } = await saveUse(typeId, 3);
    expect(await readStock(dependencies, typeId)).toBe(7);

    const recordedAt = buildZonedTime(dependencies, '2027-01-09');
    await changeRecord(dependencies, recordId, { recordedAt });
    expect(await readStock(dependencies, typeId)).toBe(7);

    await saveUse(typeId, 5, recordId);
    expect(await readStock(dependencies, typeId)).toBe(5);

    await deleteRecord(dependencies, recordId);
    expect(await readStock(dependencies, typeId)).toBe(10);
  });

  it('from 2: use 5, delete gives 0 with a shortage, 2', async () => {
    const typeId = await addDressingType(dependencies, { name: 'ガーゼ', stock: 2 });

    const { recordId, shortages } = await saveUse(typeId, 5);
    expect(await readStock(dependencies, typeId)).toBe(0);
    expect(shortages).toEqual([
      { dressingTypeId: typeId, name: 'ガーゼ', size: '', unit: 'sheet', missingCount: 3 },
    ]);

    await deleteRecord(dependencies, recordId);
    expect(await readStock(dependencies, typeId)).toBe(2);
  });

  it('from 10: use 50, change to 5 gives 0 with a shortage, 5', async () => {
    const typeId = await addDressingType(dependencies, { stock: 10 });

    const { recordId, shortages } = await saveUse(typeId, 50);
    expect(await readStock(dependencies, typeId)).toBe(0);
    expect(shortages).toMatchObject([{ missingCount: 40 }]);

    await saveUse(typeId, 5, recordId);
    expect(await readStock(dependencies, typeId)).toBe(5);
  });

  it('from 10: use 50, recount to 5, change to 5 gives 0 with a shortage, 5, 5', async () => {
    const typeId = await addDressingType(dependencies, { stock: 10 });

    const { recordId, shortages } = await saveUse(typeId, 50);
    expect(await readStock(dependencies, typeId)).toBe(0);
    expect(shortages).toMatchObject([{ missingCount: 40 }]);

    await recountStock(dependencies, { dressingTypeId: typeId, stock: 5 });
    expect(await readStock(dependencies, typeId)).toBe(5);

    await saveUse(typeId, 5, recordId);
    expect(await readStock(dependencies, typeId)).toBe(5);
  });
});

describe('editing a use', () => {
  it('reports no shortage when the stock covers the count exactly', async () => {
    const typeId = await addDressingType(dependencies, { stock: 3 });

    const { shortages } = await saveUse(typeId, 3);

    expect(shortages).toEqual([]);
  });

  it('does not repeat a shortage when the count is unchanged', async () => {
    const typeId = await addDressingType(dependencies, { stock: 2 });
    const { recordId } = await saveUse(typeId, 5);

    const { shortages } = await saveUse(typeId, 5, recordId);

    expect(shortages).toEqual([]);
  });

  it('reports only the uncovered part of an increase', async () => {
    const typeId = await addDressingType(dependencies, { stock: 4 });
    const { recordId } = await saveUse(typeId, 3);

    const { shortages } = await saveUse(typeId, 6, recordId);

    expect(shortages).toMatchObject([{ missingCount: 2 }]);
  });

  it('returns the stock of a type that the edit replaces', async () => {
    const gauzeId = await addDressingType(dependencies, { name: 'ガーゼ', stock: 10 });
    const bandageId = await addDressingType(dependencies, { name: '包帯', stock: 10 });
    const { recordId } = await saveUse(gauzeId, 3);

    await saveUse(bandageId, 2, recordId);

    expect(await readStock(dependencies, gauzeId)).toBe(10);
    expect(await readStock(dependencies, bandageId)).toBe(8);
  });

  it('does not deduct an increase to a use saved before a recount', async () => {
    const typeId = await addDressingType(dependencies, { stock: 10 });
    const { recordId } = await saveUse(typeId, 3);
    await recountStock(dependencies, { dressingTypeId: typeId, stock: 20 });

    await saveUse(typeId, 8, recordId);

    expect(await readStock(dependencies, typeId)).toBe(20);
  });

  it('works for an archived type', async () => {
    const typeId = await addDressingType(dependencies, { stock: 10 });
    const { recordId } = await saveUse(typeId, 3);
    await removeDressingType(dependencies, typeId);

    await saveUse(typeId, 4, recordId);

    expect(await readStock(dependencies, typeId)).toBe(6);
  });
});

describe('returnableCount', () => {
  it('is the amount really deducted', async () => {
    const typeId = await addDressingType(dependencies, { stock: 2 });

    const recordId = await addDressingUse(dependencies, typeId, 5);

    const { dressingUses } = await readStoredRecord(dependencies, recordId);
    expect(dressingUses).toMatchObject([{ count: 5, returnableCount: 2 }]);
  });

  it('is 0 after a recount', async () => {
    const typeId = await addDressingType(dependencies, { stock: 10 });
    const recordId = await addDressingUse(dependencies, typeId, 5);

    await recountStock(dependencies, { dressingTypeId: typeId, stock: 4 });

    const { dressingUses } = await readStoredRecord(dependencies, recordId);
    expect(dressingUses).toMatchObject([{ count: 5, returnableCount: 0 }]);
  });
});
