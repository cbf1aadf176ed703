import { createFakeDependencies } from '../fakes';
import { findControl, pressControls, renderApp } from '../support';

it('goes from the first launch to a listed record, by control names only', async () => {
  const dependencies = await createFakeDependencies();
  dependencies.reminderScheduler.permissionStatus = 'undetermined';
  await renderApp({ dependencies, skipOnboarding: false });

  await pressControls('次へ', 'あとで', 'いいえ');
  await pressControls('新しい記録', '左ひざ', '痛み3', '保存');

  const row = await findControl('1月10日 20:15');
  expect(row).toHaveTextContent(/左ひざ/);
  expect(row).toHaveTextContent(/痛み3/);
});
