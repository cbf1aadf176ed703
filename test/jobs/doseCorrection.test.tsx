import { screen } from '@testing-library/react-native';

import { pressControl, queryControl, renderApp } from '../support';

test('a dose is logged and its time corrected by control names alone', async () => {
  await renderApp({ skipOnboarding: false });
  await pressControl('次へ');
  await pressControl('あとで');
  await pressControl('はい');

  await pressControl('投与を記録');
  await pressControl('20:15の投与');
  await pressControl('日時を変える');
  await pressControl('時刻');
  await pressControl('1時間戻す');
  await pressControl('決定');
  await pressControl('保存');

  expect(queryControl('19:15の投与')).toBeOnTheScreen();
  expect(screen.getByLabelText('今日の投与 1回')).toBeOnTheScreen();
});
