import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { pressControls } from '../support';
import { openNewRecordForm, readAllRecords } from '../support/recordForm';

it('check 3: saving with no body site shows an error and stores nothing', async () => {
  const dependencies = await createFakeDependencies();
  await openNewRecordForm(dependencies);

  await pressControls('痛み2', '保存');

  expect(screen.getByRole('alert')).toHaveTextContent('部位を1つ以上選んでください。');
  expect(await readAllRecords(dependencies)).toEqual([]);
});
