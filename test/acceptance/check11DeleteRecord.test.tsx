import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { pressControl, renderApp } from '../support';
import { addDressingType, addPhoto, addRecord, readStock } from '../support/recordBuilders';

test('check 11: deleting a record returns its 2 dressings to stock and removes its photo files', async () => {
  const dependencies = await createFakeDependencies();
  const dressingTypeId = await addDressingType(dependencies, { stock: 10 });
  await addRecord(dependencies, {
    photos: [await addPhoto(dependencies)],
    dressingUses: [{ dressingTypeId, count: 2 }],
  });
  const stockBefore = await readStock(dependencies, dressingTypeId);
  await renderApp({ dependencies, initialUrl: '/records' });

  await pressControl('1月10日 20:15');
  await pressControl('削除');
  await pressControl('削除する');

  expect(await screen.findByText('まだ記録がありません')).toBeVisible();
  expect(await readStock(dependencies, dressingTypeId)).toBe(stockBefore + 2);
  expect(await dependencies.fileStore.listFileNames('photos')).toEqual([]);
});
