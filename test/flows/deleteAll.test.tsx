import { act, screen } from '@testing-library/react-native';

import { deleteAllRows } from '../../src/database/deleteAllRows';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  advanceTime,
  findControl,
  pressControl,
  queryControl,
  renderApp,
  restartApp,
  typeText,
} from '../support';
import { addDataOfEveryKind, hasPrivateText, listRemainingData } from '../support/deletionFixtures';

/** Long enough for the photo cleanup, which runs on a timer after launch. */
const LAUNCH_CLEANUP_MS = 10_000;

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  await renderApp({ dependencies, initialUrl: '/settings' });
  await act(() => addDataOfEveryKind(dependencies));
  await pressControl('すべてのデータを削除');
});

async function confirmDeletion(typedText = '削除'): Promise<void> {
  await typeText('確認のことば', typedText);
  await pressControl('削除する');
}

it('deletes nothing and says what to type when the word is wrong', async () => {
  await confirmDeletion('さくじょ');

  expect(screen.getByText('漢字で「削除」と入力してください。')).toBeOnTheScreen();
  expect(hasPrivateText(dependencies)).toBe(true);
});

it('starts empty on Home after onboarding again', async () => {
  await confirmDeletion();
  await pressControl('閉じる');

  await pressControl('次へ');
  await pressControl('あとで');
  await pressControl('いいえ');

  expect(screen.getByText('受診や交換の予定を追加できます')).toBeOnTheScreen();
  expect(queryControl('戻る')).toBeNull();
});

it('reports an incomplete deletion when files remain', async () => {
  jest.spyOn(dependencies.fileStore, 'clearDirectory').mockRejectedValueOnce(new Error('EIO'));

  await confirmDeletion();

  expect(screen.getByText('一部のファイルが残っています')).toBeOnTheScreen();
});

it('finishes at the next launch if the process died after deleting the rows', async () => {
  await dependencies.database.write(deleteAllRows);
  dependencies.clock.advanceTime(60_000);

  const relaunched = await restartApp(dependencies);
  await advanceTime(relaunched, LAUNCH_CLEANUP_MS);

  expect(await findControl('次へ')).toBeOnTheScreen();
  expect(await listRemainingData(relaunched)).toEqual([]);
});
