import { AccessibilityInfo } from 'react-native';

import { createFakeDependencies } from '../fakes';
import { pressControl, renderApp, typeText } from '../support';
import { addDressingType } from '../support/recordBuilders';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

async function renderDressings() {
  const dependencies = await createFakeDependencies();
  await addDressingType(dependencies);
  await renderApp({ dependencies, initialUrl: '/dressings' });
  await pressControl('ガーゼ');
  return dependencies;
}

test('a save is announced', async () => {
  await renderApp({ initialUrl: '/record-form' });
  await pressControl('左手');
  await pressControl('痛み3');

  await pressControl('保存');

  expect(announce).toHaveBeenLastCalledWith('記録を保存しました');
});

test('only the first error of a form is announced', async () => {
  await renderApp({ initialUrl: '/record-form' });

  await pressControl('保存');

  expect(announce.mock.calls).toEqual([['部位を1つ以上選んでください。']]);
});

test('a change that can be undone is announced with the name of the undo button', async () => {
  await renderDressings();

  await pressControl('1箱追加');

  expect(announce).toHaveBeenLastCalledWith('在庫に10枚追加しました 元に戻す');
});

test('a failure inside a dialog is announced', async () => {
  const dependencies = await renderDressings();
  await pressControl('数え直す');
  await typeText('在庫', '5');
  dependencies.sqliteDriver.isDiskFull = true;

  await pressControl('保存');

  expect(announce).toHaveBeenLastCalledWith('端末の空き容量が足りません');
});
