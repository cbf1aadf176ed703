import { screen } from '@testing-library/react-native';

import { readSettings } from '../../src/database/settings';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, pressControl, queryControl, renderApp, restartApp } from '../support';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  dependencies.reminderScheduler.permissionStatus = 'undetermined';
  await renderApp({ dependencies, skipOnboarding: false });
});

async function completeOnboarding(partnerProductAnswer: string): Promise<void> {
  await pressControl('次へ');
  await pressControl('あとで');
  await pressControl(partnerProductAnswer);
}

it('starts by saying that data stays on the device', () => {
  expect(screen.getByRole('heading', { name: '記録は、この端末の中だけに。' })).toBeOnTheScreen();
  expect(queryControl('新しい記録')).toBeNull();
});

it('leads to Home with the dose button after はい', async () => {
  await completeOnboarding('はい');

  expect(await findControl('投与を記録')).toBeOnTheScreen();
});

it('leads to Home without the dose button after いいえ', async () => {
  await completeOnboarding('いいえ');

  expect(await findControl('新しい記録')).toBeOnTheScreen();
  expect(queryControl('投与を記録')).toBeNull();
});

it('shows no system prompt after あとで', async () => {
  await completeOnboarding('いいえ');

  expect(dependencies.reminderScheduler.permissionStatus).toBe('undetermined');
});

it.each([
  ['granted', true],
  ['denied', false],
] as const)('stores the answer and continues when permission is %s', async (answer, isAllowed) => {
  dependencies.reminderScheduler.promptAnswer = answer;
  await pressControl('次へ');

  await pressControl('通知を許可する');

  expect((await dependencies.database.read(readSettings)).notificationsAllowed).toBe(isAllowed);
  expect(await findControl('はい')).toBeOnTheScreen();
});

it('returns to the previous step', async () => {
  await pressControl('次へ');

  await pressControl('戻る');

  expect(await findControl('バックアップから復元')).toBeOnTheScreen();
});

it('opens the restore screen', async () => {
  await pressControl('バックアップから復元');

  expect(screen).toHavePathname('/restore');
});

it('is not shown again after a restart', async () => {
  await completeOnboarding('いいえ');

  await restartApp(dependencies);

  expect(await findControl('新しい記録')).toBeOnTheScreen();
});
