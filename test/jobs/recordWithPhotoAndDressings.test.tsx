import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { findControl, pressControl, pressControls, renderApp } from '../support';
import { addDressingType } from '../support/recordBuilders';

it('saves a record with a photo and two dressing types, by control names only', async () => {
  const dependencies = await createFakeDependencies();
  await addDressingType(dependencies, { name: 'ガーゼ' });
  await addDressingType(dependencies, { name: '包帯', size: '5cm', unit: 'roll' });
  await renderApp({ dependencies });

  await pressControls('新しい記録', '右手', '痛み2', 'カメラで撮る');
  await pressControls('ガーゼ', '増やす', '増やす');
  await pressControls('包帯 5cm', '増やす');
  await pressControl('保存');

  await pressControl('1月10日 20:15');
  expect(await findControl('写真1')).toBeOnTheScreen();
  expect(screen.getByText('2枚')).toBeOnTheScreen();
  expect(screen.getByText('1巻')).toBeOnTheScreen();
});
