import { screen } from '@testing-library/react-native';

import type { FakeDependencies } from '../fakes';
import { advanceTime, pressControl, queryControl, renderApp, typeText } from '../support';
import { addDose, createPartnerDependencies, readAllDoses } from '../support/doseBuilders';

let dependencies: FakeDependencies;

describe('the one-tap dose', () => {
  beforeEach(async () => {
    dependencies = await renderApp({ dependencies: await createPartnerDependencies() });
  });

  test('plays haptics once', async () => {
    await pressControl('投与を記録');

    expect(dependencies.haptics.successCount).toBe(1);
  });

  test('元に戻す removes only the dose that was just logged', async () => {
    await pressControl('投与を記録');
    await advanceTime(dependencies, 120_000);
    await pressControl('投与を記録');

    await pressControl('元に戻す');

    expect(queryControl('20:15の投与')).toBeOnTheScreen();
    expect(queryControl('20:17の投与')).toBeNull();
  });

  test('元に戻す lasts five seconds', async () => {
    await pressControl('投与を記録');

    await advanceTime(dependencies, 4800);
    expect(queryControl('元に戻す')).toBeOnTheScreen();
    await advanceTime(dependencies, 200);

    expect(queryControl('元に戻す')).toBeNull();
  });

  test('a full disk is reported, with no sign of success', async () => {
    dependencies.sqliteDriver.isDiskFull = true;

    await pressControl('投与を記録');

    expect(screen.getByText('端末の空き容量が足りません')).toBeOnTheScreen();
    expect(screen.queryByText('投与を記録しました')).toBeNull();
    expect(dependencies.haptics.successCount).toBe(0);
  });
});

describe('the form of a stored dose', () => {
  beforeEach(async () => {
    dependencies = await createPartnerDependencies();
    await addDose(dependencies, '2027-01-10', '09:40');
    await renderApp({ dependencies });
    await pressControl('9:40の投与');
  });

  async function stepDate(stepLabel: string): Promise<void> {
    await pressControl('日時を変える');
    await pressControl(stepLabel);
    await pressControl('決定');
  }

  test('a saved note shows on Home', async () => {
    await typeText('メモ', '左ひざに使用');

    await pressControl('保存');

    expect(queryControl('9:40の投与')).toHaveTextContent(/左ひざに使用/);
  });

  test('back-dating moves the dose out of today', async () => {
    await stepDate('前の日');

    await pressControl('保存');

    expect(screen.getByLabelText('今日の投与 0回')).toBeOnTheScreen();
    expect(queryControl('投与を記録')).toHaveTextContent(/前回：昨日 9:40/);
  });

  test('a future time is refused', async () => {
    await stepDate('次の日');

    await pressControl('保存');

    expect(screen.getByRole('alert')).toHaveTextContent(/これから先の日時は記録できません/);
    expect(await readAllDoses(dependencies)).toMatchObject([
      { givenAt: { localDate: '2027-01-10' } },
    ]);
  });

  test('削除する removes the dose and returns to Home', async () => {
    await pressControl('削除');

    await pressControl('削除する');

    expect(screen.getByLabelText('今日の投与 0回')).toBeOnTheScreen();
  });

  test('cancelling the deletion keeps the dose', async () => {
    await pressControl('削除');

    await pressControl('キャンセル');

    expect(await readAllDoses(dependencies)).toHaveLength(1);
  });

  test('戻る asks before it discards a typed note', async () => {
    await typeText('メモ', '左ひざに使用');

    await pressControl('戻る');

    expect(screen.getByText('入力した内容を破棄しますか？')).toBeOnTheScreen();
  });

  test('a note survives a failed save and is stored by the next', async () => {
    await typeText('メモ', '左ひざに使用');
    dependencies.sqliteDriver.isDiskFull = true;
    await pressControl('保存');
    await pressControl('閉じる');
    dependencies.sqliteDriver.isDiskFull = false;

    await pressControl('保存');

    expect(await readAllDoses(dependencies)).toMatchObject([{ note: '左ひざに使用' }]);
  });
});

test.each(['?id=99', '?id=abc', '?date=tomorrow', '?date=2027-02-31', ''])(
  '/dose-form%s shows a not-found state',
  async (query) => {
    await renderApp({
      dependencies: await createPartnerDependencies(),
      initialUrl: `/dose-form${query}`,
    });

    expect(screen.getByText(/見つかりません/)).toBeOnTheScreen();
  },
);

test('a link cannot add a dose while the partner switch is off', async () => {
  await renderApp({ initialUrl: '/dose-form?date=2027-01-09' });

  expect(screen.getByText(/見つかりません/)).toBeOnTheScreen();
});
