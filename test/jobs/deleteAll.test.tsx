import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { pressControl, renderApp, typeText } from '../support';
import { addDataOfEveryKind, listRemainingData } from '../support/deletionFixtures';

test('all data is deleted by control names alone, and onboarding shows', async () => {
  const dependencies = await createFakeDependencies();
  await renderApp({ dependencies });
  // Added after the launch, whose cleanup would delete the temporary and cached files.
  await addDataOfEveryKind(dependencies);

  await pressControl('設定');
  await pressControl('すべてのデータを削除');
  await typeText('確認のことば', ' 削除\u3000');
  await pressControl('削除する');
  await pressControl('閉じる');

  expect(screen.getByText('てあて日和へようこそ')).toBeOnTheScreen();
  expect(await listRemainingData(dependencies)).toEqual([]);
});
