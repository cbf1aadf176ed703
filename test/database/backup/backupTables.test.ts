import { readPhotoFiles } from '../../../src/database/backup/backupTables';
import { createFakeDependencies } from '../../fakes';

test("readPhotoFiles does not retain the driver's buffer", async () => {
  const { database } = await createFakeDependencies();
  const row = { name: 'a.full.jpg', md5: '', content: new Uint8Array([1, 2, 3]) };
  const getAll = jest.fn().mockResolvedValue([row]);

  const [file] = await database.read((sql) => readPhotoFiles({ ...sql, getAll }, [row.name]));

  expect(file).toEqual(row);
  expect(file.content.buffer).not.toBe(row.content.buffer);
});
