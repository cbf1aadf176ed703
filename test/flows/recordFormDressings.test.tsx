import { screen } from '@testing-library/react-native';

import { updateDressingArchived } from '../../src/database/dressingTypes';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, pressControls, queryControl, typeText } from '../support';
import { addDressingType, addDressingUse, addRecord, readStock } from '../support/recordBuilders';
import { openEditRecordForm, openNewRecordForm, readAllRecords } from '../support/recordForm';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

it('steps from a count that was typed in full-width digits', async () => {
  const dressingTypeId = await addDressingType(dependencies, { stock: 20 });
  await openNewRecordForm(dependencies);
  await pressControls('左手', '痛み1', 'ガーゼ');

  await typeText('使った数', '１２');
  await pressControls('減らす', '保存');

  expect(await readStock(dependencies, dressingTypeId)).toBe(9);
});

it('copies the counts of the previous record', async () => {
  const dressingTypeId = await addDressingType(dependencies, { stock: 10 });
  await addRecord(dependencies, { dressingUses: [{ dressingTypeId, count: 3 }] });
  await openNewRecordForm(dependencies);

  await pressControls('痛み1', '前回と同じ数', '保存');

  expect(await readStock(dependencies, dressingTypeId)).toBe(4);
});

it('copies the counts from before an edited record, not those of a later one', async () => {
  const dressingTypeId = await addDressingType(dependencies, { stock: 20 });
  await addDressingUse(dependencies, dressingTypeId, 2, '2027-01-01');
  const recordId = await addDressingUse(dependencies, dressingTypeId, 1, '2027-01-02');
  await addDressingUse(dependencies, dressingTypeId, 7, '2027-01-03');
  await openEditRecordForm(dependencies, recordId);

  await pressControls('前回と同じ数', '保存');

  expect((await readAllRecords(dependencies))[1].dressingUses).toMatchObject([{ count: 2 }]);
});

it('offers an archived type only in the edit of a record that uses it', async () => {
  const dressingTypeId = await addDressingType(dependencies, { name: 'ガーゼ' });
  await addDressingType(dependencies, { name: '包帯', isArchived: true });
  const recordId = await addRecord(dependencies, { dressingUses: [{ dressingTypeId, count: 3 }] });
  await dependencies.database.write((sql) => updateDressingArchived(sql, dressingTypeId, true));
  await openEditRecordForm(dependencies, recordId);
  expect(queryControl('包帯')).toBeNull();

  await pressControls('ガーゼ', '減らす', '保存');

  expect(await readAllRecords(dependencies)).toMatchObject([{ dressingUses: [{ count: 2 }] }]);
});

it('adds the first type and returns to the form as it was', async () => {
  await openNewRecordForm(dependencies);
  await pressControls('痛み4', '被覆材を追加');

  await typeText('名前', '包帯');
  await typeText('在庫', '5');
  await pressControls('保存');

  expect(await findControl('包帯')).toHaveTextContent(/在庫 5枚/);
  expect(await findControl('痛み4')).toBeSelected();
});

it('warns of a shortage and opens the recount of that type', async () => {
  await addDressingType(dependencies, { stock: 2 });
  await openNewRecordForm(dependencies);
  await pressControls('左手', '痛み1', 'ガーゼ');
  await typeText('使った数', '5');

  await pressControls('保存');
  expect(screen.getByText(/ガーゼ：3枚不足/)).toBeOnTheScreen();
  await pressControls('数え直す');

  expect(screen).toHavePathname('/dressings');
  expect(await findControl('キャンセル')).toBeOnTheScreen();
});
