import { act, screen } from '@testing-library/react-native';

import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { advanceTime, flushUpdates, pressControl, queryControl, renderApp } from '../support';
import { addDose, createPartnerDependencies } from '../support/doseBuilders';
import { addRecord, buildZonedTime } from '../support/recordBuilders';

/** Opens Home at 23:59 on a day with one record and one dose. */
async function renderBeforeMidnight(): Promise<FakeDependencies> {
  const dependencies = await createPartnerDependencies();
  dependencies.clock.setTime('2027-01-10T23:59:00+09:00');
  await addRecord(dependencies);
  await addDose(dependencies, '2027-01-10');
  return renderApp({ dependencies });
}

test("the figures count today's records, highest pain and distinct sites", async () => {
  const dependencies = await createFakeDependencies();
  await addRecord(dependencies, { painLevel: 3, bodySites: ['left_knee', 'back'] });
  await addRecord(dependencies, { painLevel: 1, bodySites: ['back', 'neck'] });
  await addRecord(dependencies, {
    painLevel: 5,
    recordedAt: buildZonedTime(dependencies, '2027-01-09'),
  });

  await renderApp({ dependencies });

  expect(screen.getByLabelText('今日の記録 2件')).toBeOnTheScreen();
  expect(screen.getByLabelText('最大の痛み 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('今日の部位 3か所')).toBeOnTheScreen();
});

test('a day without a record shows no pain figure, not 0', async () => {
  await renderApp();

  expect(screen.getByLabelText('最大の痛み まだありません')).toBeOnTheScreen();
});

test("today's records and dose count move to the new day at midnight", async () => {
  const dependencies = await renderBeforeMidnight();
  expect(screen.getByLabelText('今日の投与 1回')).toBeOnTheScreen();
  expect(queryControl('1月10日 23:59')).toBeOnTheScreen();

  await advanceTime(dependencies, 60_000);

  expect(screen.getByText('1月11日（月）')).toBeOnTheScreen();
  expect(screen.getByLabelText('今日の投与 0回')).toBeOnTheScreen();
  expect(queryControl('1月10日 23:59')).toBeNull();
});

test('a return to the foreground on the next day shows that day', async () => {
  const { clock, appState } = await renderBeforeMidnight();
  clock.setTime('2027-01-11T07:00:00+09:00');

  act(() => appState.setStatus('active'));
  await flushUpdates();

  expect(screen.getByLabelText('今日の記録 0件')).toBeOnTheScreen();
});

test('the dose button names the last dose of an earlier week', async () => {
  const dependencies = await createPartnerDependencies();
  await addDose(dependencies, '2027-01-03', '09:40');

  await renderApp({ dependencies });

  expect(queryControl('投与を記録')).toHaveTextContent(/前回：1月3日（日）\s?9:40/);
});

test('もう一度試す recovers every part of Home from a failed read', async () => {
  const dependencies = await createFakeDependencies();
  await addRecord(dependencies);
  const renameTable = (name: string, newName: string) =>
    dependencies.database.write((sql) => sql.execute(`ALTER TABLE ${name} RENAME TO ${newName}`));
  await renameTable('records', 'unavailable');
  await renderApp({ dependencies });
  await renameTable('unavailable', 'records');

  await pressControl('もう一度試す');

  expect(queryControl('1月10日 20:15')).toBeOnTheScreen();
  expect(queryControl('新しい記録')).toHaveTextContent(/前回の部位：左手/);
});
