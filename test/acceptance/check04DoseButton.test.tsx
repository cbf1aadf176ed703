import { screen } from '@testing-library/react-native';

import { findControl, pressControl, queryControl, renderApp } from '../support';

test('Home has no dose button while the partner switch is off', async () => {
  await renderApp();

  await findControl('新しい記録');
  expect(queryControl('投与を記録')).toBeNull();
});

test('with the switch turned on, one tap shows a count of 1 and an undo toast', async () => {
  await renderApp();
  await pressControl('設定');
  await pressControl('提携企業の治療薬を使用中');
  await pressControl('ホーム');

  await pressControl('投与を記録');

  expect(screen.getByLabelText('今日の投与 1回')).toBeOnTheScreen();
  expect(screen.getByText('投与を記録しました')).toBeOnTheScreen();
  expect(queryControl('元に戻す')).toBeOnTheScreen();
});
