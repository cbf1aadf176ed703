import * as fc from 'fast-check';

import { deleteRecord } from '../../src/services/deleteRecord';
import { addBox, recountStock } from '../../src/services/dressingStock';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDressingType, addRecord, changeRecord, readStock } from '../support/recordBuilders';

const UNITS_PER_BOX = 10;
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };

// A new database gives the two types these ids.
const TYPE_IDS = [1, 2];

const typeIdArbitrary = fc.constantFrom(...TYPE_IDS);
const stockArbitrary = fc.nat(60);
const usesArbitrary = fc.uniqueArray(
  fc.record({ dressingTypeId: typeIdArbitrary, count: fc.integer({ min: 1, max: 40 }) }),
  { selector: (use) => use.dressingTypeId, maxLength: TYPE_IDS.length },
);
const operationArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('save'), dressingUses: usesArbitrary }),
  fc.record({ kind: fc.constant('edit'), recordIndex: fc.nat(), dressingUses: usesArbitrary }),
  fc.record({ kind: fc.constant('delete'), recordIndex: fc.nat() }),
  fc.record({ kind: fc.constant('restock'), dressingTypeId: typeIdArbitrary }),
  fc.record({
    kind: fc.constant('recount'),
    dressingTypeId: typeIdArbitrary,
    stock: stockArbitrary,
  }),
);
const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 30, size: 'max' });

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createTypes(initialStock: number): Promise<FakeDependencies> {
  const dependencies = await createFakeDependencies();
  for (const id of TYPE_IDS) {
    await addDressingType(dependencies, {
      name: `被覆材${id}`,
      stock: initialStock,
      unitsPerBox: UNITS_PER_BOX,
    });
  }
  return dependencies;
}

async function listRecordIds({ database }: FakeDependencies): Promise<number[]> {
  const rows = await database.read((sql) => sql.getAll<{ id: number }>('SELECT id FROM records'));
  return rows.map((row) => row.id);
}

function listStocks(dependencies: FakeDependencies): Promise<number[]> {
  return Promise.all(TYPE_IDS.map((id) => readStock(dependencies, id)));
}

async function runOperation(
  dependencies: FakeDependencies,
  operation: Operation,
): Promise<unknown> {
  if (operation.kind === 'restock') return addBox(dependencies, operation.dressingTypeId);
  if (operation.kind === 'recount') return recountStock(dependencies, operation);
  if (operation.kind === 'save') {
    return addRecord(dependencies, { dressingUses: operation.dressingUses });
  }

  const recordIds = await listRecordIds(dependencies);
  const recordId = recordIds[operation.recordIndex % recordIds.length];
  if (recordId === undefined) return;
  return operation.kind === 'edit'
    ? changeRecord(dependencies, recordId, { dressingUses: operation.dressingUses })
    : deleteRecord(dependencies, recordId);
}

function computeExpectedStock(
  typeId: number,
  initialStock: number,
  operations: Operation[],
): number {
  let stock = initialStock;
  for (const operation of operations) {
    if (operation.kind === 'recount' && operation.dressingTypeId === typeId)
      stock = operation.stock;
    if (operation.kind === 'restock' && operation.dressingTypeId === typeId) stock += UNITS_PER_BOX;
  }
  return stock;
}

it('never makes stock negative', async () => {
  await fc.assert(
    fc.asyncProperty(stockArbitrary, operationsArbitrary, async (initialStock, operations) => {
      const dependencies = await createTypes(initialStock);

      for (const operation of operations) {
        await runOperation(dependencies, operation);

        expect(Math.min(...(await listStocks(dependencies)))).toBeGreaterThanOrEqual(0);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('leaves the last recount plus later restocks once every record is deleted', async () => {
  await fc.assert(
    fc.asyncProperty(stockArbitrary, operationsArbitrary, async (initialStock, operations) => {
      const dependencies = await createTypes(initialStock);
      for (const operation of operations) await runOperation(dependencies, operation);

      for (const id of await listRecordIds(dependencies)) await deleteRecord(dependencies, id);

      expect(await listStocks(dependencies)).toEqual(
        TYPE_IDS.map((id) => computeExpectedStock(id, initialStock, operations)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
