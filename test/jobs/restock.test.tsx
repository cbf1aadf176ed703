import { createFakeDependencies } from '../fakes';
import { findControl, pressControl, pressControls, queryControl, renderApp } from '../support';
import { addDressingType } from '../support/recordBuilders';

it('restocks a low type from the notice on Home, by control names only', async () => {
  const dependencies = await createFakeDependencies();
  await addDressingType(dependencies, { name: 'ガーゼ', stock: 2, lowStockAt: 5, unitsPerBox: 12 });
  await renderApp({ dependencies });

  await pressControls('残りが少ない被覆材', 'ガーゼ', '1箱追加', '1箱追加');

  expect(await findControl('ガーゼ')).toHaveTextContent(/在庫26枚/);
  await pressControl('ホーム');
  expect(queryControl('残りが少ない被覆材')).toBeNull();
});
