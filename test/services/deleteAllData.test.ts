import { readSettings } from '../../src/database/settings';
import { deleteAllData } from '../../src/services/deleteAllData';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDataOfEveryKind, hasPrivateText, listRemainingData } from '../support/deletionFixtures';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  await addDataOfEveryKind(dependencies);
});

it('leaves no row, id counter, file or notification', async () => {
  const result = await deleteAllData(dependencies);

  expect(result).toEqual({ isComplete: true });
  expect(await listRemainingData(dependencies)).toEqual([]);
});

it("leaves none of a deleted note's bytes in the database file", async () => {
  expect(hasPrivateText(dependencies)).toBe(true);

  await deleteAllData(dependencies);

  expect(hasPrivateText(dependencies)).toBe(false);
});

it('restores the default settings', async () => {
  await deleteAllData(dependencies);

  expect(await dependencies.database.read(readSettings)).toMatchObject({
    isOnboardingComplete: false,
    partnerProductUser: false,
    doctorEmail: null,
  });
});

it('empties a table that a later schema adds', async () => {
  await dependencies.database.write((sql) =>
    sql.execute(`CREATE TABLE tags (record_id INTEGER REFERENCES records (id));
      INSERT INTO tags SELECT id FROM records`),
  );

  await deleteAllData(dependencies);

  expect(await listRemainingData(dependencies)).toEqual([]);
});

it('deletes nothing when the transaction fails', async () => {
  const expectedData = await listRemainingData(dependencies);
  dependencies.sqliteDriver.isDiskFull = true;

  await expect(deleteAllData(dependencies)).rejects.toThrow('database or disk is full');

  expect(await listRemainingData(dependencies)).toEqual(expectedData);
});

it('runs the remaining steps and reports an incomplete deletion when one fails', async () => {
  jest.spyOn(dependencies.fileStore, 'clearModuleCaches').mockRejectedValue(new Error('EIO'));

  const result = await deleteAllData(dependencies);

  expect(result).toEqual({ isComplete: false });
  expect(await listRemainingData(dependencies)).toEqual(['file:///cache/ImagePicker/copy.jpg']);
});
