import { createFakeDependencies } from '../fakes';
import { pressControls, renderApp } from '../support';
import { addRecord } from '../support/recordBuilders';
import { readAllRecords } from '../support/recordForm';

// `pressControls` finds a control only by its exact, unique accessibility label.
it('check 12: the three names 新しい記録, 痛み3 and 保存 create a record', async () => {
  const dependencies = await createFakeDependencies();
  await addRecord(dependencies, { bodySites: ['left_knee', 'right_elbow'], painLevel: 1 });
  await renderApp({ dependencies });

  await pressControls('新しい記録', '痛み3', '保存');

  expect(await readAllRecords(dependencies)).toMatchObject([
    { painLevel: 1 },
    { painLevel: 3, bodySites: ['left_knee', 'right_elbow'] },
  ]);
});

it('check 12: the very first record needs one more name, the site', async () => {
  const dependencies = await renderApp();

  await pressControls('新しい記録', '左手', '痛み3', '保存');

  expect(await readAllRecords(dependencies)).toMatchObject([
    { painLevel: 3, bodySites: ['left_hand'] },
  ]);
});
