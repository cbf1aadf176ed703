import { screen } from '@testing-library/react-native';

import { findControl, pressControl, renderApp } from '../support';

test('check 1: on a fresh install, Record List shows the empty state and 新しい記録', async () => {
  await renderApp();

  await pressControl('記録');

  expect(await screen.findByText('まだ記録がありません')).toBeVisible();
  expect(await findControl('新しい記録')).toBeVisible();
});
