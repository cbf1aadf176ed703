import { readDressingTypes } from '../../src/database/dressingTypes';
import { deleteRecord } from '../../src/services/deleteRecord';
import {
  createDressingType,
  editDressingType,
  removeDressingType,
  restoreDressingType,
} from '../../src/services/dressingTypes';
import type { DressingType, DressingTypeInput } from '../../src/types/dressing';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  addDressingType,
  addDressingUse,
  readStock,
  readStoredRecord,
} from '../support/recordBuilders';

const GAUZE: DressingTypeInput = {
  name: 'ガーゼ',
  size: '5cm',
  unit: 'sheet',
  stock: 10,
  lowStockAt: 0,
  unitsPerBox: 10,
};

let dependencies: FakeDependencies;
let id: number;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  id = await addDressingType(dependencies, GAUZE);
});

function listTypes(): Promise<DressingType[]> {
  return dependencies.database.read(readDressingTypes);
}

function editGauze(changes: Partial<DressingTypeInput>) {
  return editDressingType(dependencies, {
    id,
    input: { ...GAUZE, ...changes },
    initialStock: GAUZE.stock,
  });
}

async function archiveGauze(): Promise<void> {
  await addDressingUse(dependencies, id, 1);
  await removeDressingType(dependencies, id);
}

describe('createDressingType', () => {
  it.each([
    { name: 'ガーゼ', size: '5cm' },
    { name: 'ｶﾞｰｾﾞ', size: '５ｃｍ' },
    { name: 'ガーゼ 5cm', size: '' },
  ])('refuses name "$name" with size "$size" as a duplicate', async (identity) => {
    const result = await createDressingType(dependencies, { ...GAUZE, ...identity });

    expect(result).toBe('duplicate');
    expect(await listTypes()).toHaveLength(1);
  });

  it('accepts the same name in another size', async () => {
    expect(await createDressingType(dependencies, { ...GAUZE, size: '10cm' })).toBe('saved');
  });

  it('accepts the name of an archived type', async () => {
    await archiveGauze();

    expect(await createDressingType(dependencies, GAUZE)).toBe('saved');
  });
});

describe('editDressingType', () => {
  it('stores every detail', async () => {
    const changes = {
      name: '包帯',
      size: '',
      unit: 'roll',
      lowStockAt: 3,
      unitsPerBox: 6,
    } as const;

    await editGauze(changes);

    expect(await listTypes()).toMatchObject([changes]);
  });

  it('keeps a stock that changed while the form was open', async () => {
    await addDressingUse(dependencies, id, 3);

    await editGauze({ lowStockAt: 2 });

    expect(await readStock(dependencies, id)).toBe(7);
  });

  it('leaves earlier uses returnable when the stock is not edited', async () => {
    const recordId = await addDressingUse(dependencies, id, 3);
    await editGauze({ lowStockAt: 2 });

    await deleteRecord(dependencies, recordId);

    expect(await readStock(dependencies, id)).toBe(10);
  });

  it('treats an edited stock as a recount', async () => {
    const recordId = await addDressingUse(dependencies, id, 3);

    await editGauze({ stock: 20 });
    await deleteRecord(dependencies, recordId);

    expect(await readStock(dependencies, id)).toBe(20);
  });

  it('refuses the name of another active type', async () => {
    await addDressingType(dependencies, { ...GAUZE, name: '包帯' });

    expect(await editGauze({ name: '包帯' })).toBe('duplicate');
  });
});

describe('removeDressingType', () => {
  it('deletes a type that no record uses', async () => {
    await removeDressingType(dependencies, id);

    expect(await listTypes()).toEqual([]);
  });

  it('archives a used type, whose name stays in the record', async () => {
    const recordId = await addDressingUse(dependencies, id, 1);

    await removeDressingType(dependencies, id);

    expect(await listTypes()).toMatchObject([{ isArchived: true }]);
    expect((await readStoredRecord(dependencies, recordId)).dressingUses).toMatchObject([
      { name: 'ガーゼ' },
    ]);
  });
});

describe('restoreDressingType', () => {
  it('makes an archived type active with its stock', async () => {
    await archiveGauze();

    await restoreDressingType(dependencies, id);

    expect(await listTypes()).toMatchObject([{ isArchived: false, stock: 9 }]);
  });

  it('refuses while an active type has the same name and size', async () => {
    await archiveGauze();
    await createDressingType(dependencies, GAUZE);

    expect(await restoreDressingType(dependencies, id)).toBe('duplicate');
  });
});
