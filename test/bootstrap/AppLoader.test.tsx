import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppLoader } from '../../src/bootstrap/AppLoader';
import { NewerSchemaError } from '../../src/domain/errors';
import { createFakeDependencies } from '../fakes';
import { pressControl } from '../support';

beforeEach(() => jest.useFakeTimers());

function renderLoader(createDependencies) {
  render(
    <AppLoader createDependencies={createDependencies}>
      <Text>first screen</Text>
    </AppLoader>,
  );
}

test('a database that fails to open shows the error screen', async () => {
  renderLoader(() => Promise.reject(new Error('file is not a database')));

  expect(await screen.findByText('データを開けませんでした')).toBeVisible();
});

test('a newer database asks the user to update the app', async () => {
  renderLoader(() => Promise.reject(new NewerSchemaError('user_version 2')));

  expect(await screen.findByText('アプリの更新が必要です')).toBeVisible();
});

test('もう一度試す starts the app once the database opens', async () => {
  const dependencies = await createFakeDependencies();
  renderLoader(
    jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(dependencies),
  );

  await pressControl('もう一度試す');

  expect(await screen.findByText('first screen')).toBeOnTheScreen();
});
