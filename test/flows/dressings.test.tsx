import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/time';
import { removeDressingType } from '../../src/services/dressingTypes';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  advanceTime,
  findControl,
  pressControl,
  queryControl,
  readHint,
  renderApp,
  typeText,
} from '../support';
import { addDressingType, addDressingUse, readStock } from '../support/recordBuilders';

let dependencies: FakeDependencies;
let gauzeId: number;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  gauzeId = await addDressingType(dependencies, { name: 'ガーゼ', stock: 10, unitsPerBox: 12 });
});

async function openApp(initialUrl = '/dressings'): Promise<void> {
  await renderApp({ dependencies, initialUrl });
}

async function archiveGauze(): Promise<void> {
  await addDressingUse(dependencies, gauzeId, 1);
  await removeDressingType(dependencies, gauzeId);
}

describe('the list', () => {
  it('shows days remaining, stock and both totals', async () => {
    await addDressingUse(dependencies, gauzeId, 3, '2027-01-01');
    await addDressingUse(dependencies, gauzeId, 1, '2027-01-10');

    await openApp();

    expect(await readHint('ガーゼ')).toBe('あと約15日 在庫 6枚 7日間の使用 1枚 30日間の使用 4枚');
  });

  it('moves the totals to the new day while it is open', async () => {
    await addDressingUse(dependencies, gauzeId, 3, '2027-01-04');
    await openApp();

    await advanceTime(dependencies, DAY_MS);

    expect(await readHint('ガーゼ')).toContain('7日間の使用 0枚');
  });

  it('expands one row at a time', async () => {
    await addDressingType(dependencies, { name: '包帯' });
    await openApp();

    await pressControl('ガーゼ');
    await pressControl('包帯');

    expect(await findControl('ガーゼ')).toBeCollapsed();
    expect(await findControl('包帯')).toBeExpanded();
  });
});

describe('1箱追加', () => {
  it('adds one box to the stock shown', async () => {
    await openApp();
    await pressControl('ガーゼ');

    await pressControl('1箱追加');

    expect(await readHint('ガーゼ')).toContain('在庫 22枚');
  });

  it('can be undone after its row is collapsed', async () => {
    await openApp();
    await pressControl('ガーゼ');
    await pressControl('1箱追加');
    await pressControl('ガーゼ');

    await pressControl('元に戻す');

    expect(await readHint('ガーゼ')).toContain('在庫 10枚');
  });
});

describe('数え直す', () => {
  it('sets the stock from full-width digits', async () => {
    await openApp();
    await pressControl('ガーゼ');
    await pressControl('数え直す');

    await typeText('在庫', '２５');
    await pressControl('保存');

    expect(await readHint('ガーゼ')).toContain('在庫 25枚');
  });

  it('refuses a fraction and names the allowed values', async () => {
    await openApp(`/dressings?recount=${gauzeId}`);

    await typeText('在庫', '1.5');
    await pressControl('保存');

    expect(screen.getByRole('alert')).toHaveTextContent(/在庫は0から9,999までの整数/);
    expect(await readStock(dependencies, gauzeId)).toBe(10);
  });

  it('shows a full disk in the dialog and saves on a retry', async () => {
    await openApp(`/dressings?recount=${gauzeId}`);
    await typeText('在庫', '4');
    dependencies.sqliteDriver.isDiskFull = true;
    await pressControl('保存');
    expect(screen.getByText('端末の空き容量が足りません')).toBeOnTheScreen();

    dependencies.sqliteDriver.isDiskFull = false;
    await pressControl('保存');

    expect(await readStock(dependencies, gauzeId)).toBe(4);
  });

  it('stays closed after a cancel when the user returns to the tab', async () => {
    await openApp(`/dressings?recount=${gauzeId}`);

    await pressControl('キャンセル');
    await pressControl('ホーム');
    await pressControl('被覆材');

    expect(queryControl('キャンセル')).toBeNull();
  });

  it('does not open for an unknown id', async () => {
    await openApp('/dressings?recount=99');

    expect(await findControl('ガーゼ')).toBeOnTheScreen();
  });
});

describe('an archived type', () => {
  it('returns to the active list', async () => {
    await archiveGauze();
    await openApp();
    await pressControl('ガーゼ');

    await pressControl('また使う');

    expect(await findControl('1箱追加')).toBeOnTheScreen();
  });

  it('explains that an active type has its name', async () => {
    await archiveGauze();
    await addDressingType(dependencies, { name: 'ガーゼ' });
    await openApp();
    await pressControl('ガーゼ (2)');

    await pressControl('また使う');

    expect(screen.getByText('同じ被覆材がすでにあります')).toBeOnTheScreen();
  });
});
