import { screen } from '@testing-library/react-native';

import { readDressingTypes } from '../../src/database/dressingTypes';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, pressControl, queryControl, renderApp, typeText } from '../support';
import { addDressingType, addDressingUse, readStock } from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

async function openNewForm(): Promise<void> {
  await renderApp({ dependencies, initialUrl: '/dressings' });
  await pressControl('被覆材を追加');
}

async function openEditForm(name: string): Promise<void> {
  await renderApp({ dependencies, initialUrl: '/dressings' });
  await pressControl(name);
  await pressControl('編集');
}

describe('adding a type', () => {
  it('stores every field and lists the type', async () => {
    await openNewForm();
    await typeText('名前', '包帯');
    await typeText('サイズ', '5cm');
    await pressControl('巻');
    await typeText('在庫', '1,000');
    await typeText('1箱の数', '6');
    await typeText('補充の目安', '3');

    await pressControl('保存');

    expect(await findControl('包帯 5cm')).toBeOnTheScreen();
    expect(await dependencies.database.read(readDressingTypes)).toMatchObject([
      { name: '包帯', size: '5cm', unit: 'roll', stock: 1000, unitsPerBox: 6, lowStockAt: 3 },
    ]);
  });

  it('shows an error for each missing field', async () => {
    await openNewForm();

    await pressControl('保存');

    expect(screen.getByText('名前を入力してください。')).toBeOnTheScreen();
    expect(screen.getByText(/在庫は0から9,999までの整数/)).toBeOnTheScreen();
  });

  it('refuses a duplicate name', async () => {
    await addDressingType(dependencies, { name: 'ガーゼ' });
    await openNewForm();
    await typeText('名前', 'ガーゼ');
    await typeText('在庫', '5');

    await pressControl('保存');

    expect(screen.getByRole('alert')).toHaveTextContent(/同じ名前とサイズの被覆材がすでにあります/);
  });

  it('clears the duplicate error when the size changes', async () => {
    await addDressingType(dependencies, { name: 'ガーゼ' });
    await openNewForm();
    await typeText('名前', 'ガーゼ');
    await typeText('在庫', '5');
    await pressControl('保存');

    await typeText('サイズ', '5cm');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the input through a full disk', async () => {
    await openNewForm();
    await typeText('名前', 'ガーゼ');
    await typeText('在庫', '5');
    dependencies.sqliteDriver.isDiskFull = true;
    await pressControl('保存');
    await pressControl('閉じる');

    dependencies.sqliteDriver.isDiskFull = false;
    await pressControl('保存');

    expect(await findControl('ガーゼ')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await openNewForm();
    await typeText('名前', 'ガーゼ');

    await pressControl('戻る');

    expect(await findControl('入力を続ける')).toBeOnTheScreen();
  });
});

describe('editing a type', () => {
  it('keeps a stock that a record changed while the form was open', async () => {
    const id = await addDressingType(dependencies, { name: 'ガーゼ', stock: 10 });
    await openEditForm('ガーゼ');
    await addDressingUse(dependencies, id, 3);

    await typeText('サイズ', '5cm');
    await pressControl('保存');

    expect(await findControl('ガーゼ 5cm')).toBeOnTheScreen();
    expect(await readStock(dependencies, id)).toBe(7);
  });

  it('stores a changed stock', async () => {
    const id = await addDressingType(dependencies, { name: 'ガーゼ', stock: 10 });
    await openEditForm('ガーゼ');

    await typeText('在庫', '25');
    await pressControl('保存');

    expect(await readStock(dependencies, id)).toBe(25);
  });

  it.each(['99', 'abc'])('explains the unknown id %s', async (id) => {
    await renderApp({ dependencies, initialUrl: `/dressing-form?id=${id}` });

    expect(screen.getByText('この被覆材は見つかりません')).toBeOnTheScreen();
    expect(queryControl('保存')).toBeNull();
  });
});

describe('削除', () => {
  it('deletes the only, unused type and shows the empty state', async () => {
    await addDressingType(dependencies, { name: 'ガーゼ' });
    await openEditForm('ガーゼ');

    await pressControl('削除');
    await pressControl('削除する');

    expect(screen.getByText('被覆材を登録しましょう')).toBeOnTheScreen();
    expect(queryControl('ガーゼ')).toBeNull();
  });

  it('archives a used type', async () => {
    await addDressingUse(dependencies, await addDressingType(dependencies, { name: 'ガーゼ' }), 1);
    await openEditForm('ガーゼ');

    await pressControl('削除');
    await pressControl('削除する');

    expect(screen.getByRole('heading', { name: '使わなくなった被覆材' })).toBeOnTheScreen();
  });

  it('keeps the type after a cancel', async () => {
    await addDressingType(dependencies, { name: 'ガーゼ' });
    await openEditForm('ガーゼ');

    await pressControl('削除');
    await pressControl('キャンセル');

    expect(await dependencies.database.read(readDressingTypes)).toHaveLength(1);
  });
});
