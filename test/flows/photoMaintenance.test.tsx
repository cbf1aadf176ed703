import { createFakeDependencies } from '../fakes';
import { advanceTime, findControl, pressControls, renderApp, restartApp } from '../support';
import { openNewRecordForm } from '../support/recordForm';

it('clears the copies that a picker left in the cache, at launch', async () => {
  const dependencies = await createFakeDependencies();
  dependencies.photoPicker.createPickedPhoto();

  await renderApp({ dependencies });

  expect(dependencies.fileStore.moduleCacheFiles.size).toBe(0);
});

it('can retry a failed import after a cache purge, an update and the launch cleanup', async () => {
  const dependencies = await createFakeDependencies();
  await openNewRecordForm(dependencies);
  dependencies.fileStore.availableBytes = 0;
  await pressControls('カメラで撮る');

  await dependencies.fileStore.clearModuleCaches();
  dependencies.fileStore.moveDocumentRoot();
  dependencies.fileStore.availableBytes = 1_000_000_000;
  await advanceTime(await restartApp(dependencies), 10_000);
  await pressControls('新しい記録', '続きから書く', 'もう一度試す');

  expect(await findControl('写真1')).toBeVisible();
});
