import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  findControl,
  flushUpdates,
  pressControl,
  renderApp,
  restartApp,
} from '../support';
import { createPartnerDependencies, readAllDoses } from '../support/doseBuilders';

const QUESTION = 'もう一度、投与を記録しますか？';

test('a second tap within 60 seconds asks, and cancelling keeps the count', async () => {
  const dependencies = await renderApp({ dependencies: await createPartnerDependencies() });
  await pressControl('投与を記録');
  await advanceTime(dependencies, 59_000);

  await pressControl('投与を記録');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  await pressControl('キャンセル');

  expect(screen.getByLabelText('今日の投与 1回')).toBeOnTheScreen();
});

test('confirming the question logs a second dose', async () => {
  await renderApp({ dependencies: await createPartnerDependencies() });
  await pressControl('投与を記録');
  await pressControl('投与を記録');

  await pressControl('記録する');

  expect(screen.getByLabelText('今日の投与 2回')).toBeOnTheScreen();
});

test('two taps in one frame log one dose', async () => {
  const dependencies = await renderApp({ dependencies: await createPartnerDependencies() });
  const button = await findControl('投与を記録');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();

  expect(await readAllDoses(dependencies)).toHaveLength(1);
});

test('a duplicate is detected after a restart', async () => {
  const dependencies = await renderApp({ dependencies: await createPartnerDependencies() });
  await pressControl('投与を記録');
  await advanceTime(dependencies, 30_000);
  await restartApp(dependencies);

  await pressControl('投与を記録');

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});
