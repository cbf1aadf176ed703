import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { findControl, pressControl, pressControls } from '../support';
import { addDressingType } from '../support/recordBuilders';
import { openNewRecordForm, readAllRecords } from '../support/recordForm';

it('check 2: a record with a hand, pain 4, a photo and 3 of 10 dressings is listed and leaves 7', async () => {
  const dependencies = await createFakeDependencies();
  await addDressingType(dependencies, { name: 'ガーゼ', stock: 10 });
  await openNewRecordForm(dependencies);

  await pressControls('左手', '痛み4', 'カメラで撮る', 'ガーゼ', '増やす', '増やす', '増やす');
  await pressControl('保存');

  expect(screen).toHavePathname('/records');
  const row = await findControl('1月10日 20:15');
  expect(row).toHaveTextContent(/左手/);
  expect(row).toHaveTextContent(/痛み4/);
  expect((await readAllRecords(dependencies))[0].photos).toHaveLength(1);
  await pressControl('被覆材');
  expect(await findControl('ガーゼ')).toHaveTextContent(/(?<!\d)7枚/);
});
