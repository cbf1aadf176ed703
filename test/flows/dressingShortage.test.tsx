import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, pressControl, queryControl, renderApp, typeText } from '../support';
import { addDressingType, addRecord, readStock } from '../support/recordBuilders';

let dependencies: FakeDependencies;
let gauzeId: number;

async function openRecountFromShortage(): Promise<void> {
  await pressControl('ホーム');
  await pressControl('新しい記録');
  await pressControl('痛み3');
  await pressControl('ガーゼ');
  await typeText('使った数', '5');
  await pressControl('保存');
  await pressControl('数え直す');
}

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  gauzeId = await addDressingType(dependencies, { name: 'ガーゼ', stock: 2 });
  await addRecord(dependencies);
  await renderApp({ dependencies });
});

it("recounts the short type from the record form's warning", async () => {
  await openRecountFromShortage();

  await typeText('在庫', '20');
  await pressControl('保存');

  expect(await readStock(dependencies, gauzeId)).toBe(20);
  expect(await findControl('被覆材を追加')).toBeOnTheScreen();
});

it('does not reopen a cancelled recount after a visit to another screen', async () => {
  await openRecountFromShortage();
  await pressControl('キャンセル');

  await pressControl('被覆材を追加');
  await pressControl('戻る');

  expect(queryControl('キャンセル')).toBeNull();
});

it('opens the recount again for a second shortage of the same type', async () => {
  await openRecountFromShortage();
  await pressControl('キャンセル');

  await openRecountFromShortage();

  expect(await findControl('キャンセル')).toBeOnTheScreen();
});
