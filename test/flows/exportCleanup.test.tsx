import { act } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/time';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { flushUpdates, renderApp } from '../support';
import { listCachedFiles } from '../support/shareBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

function writeFile(directory: 'exports' | 'temporary'): Promise<void> {
  return dependencies.fileStore.writeBytes({ directory, name: 'a.pdf' }, new Uint8Array(1));
}

async function returnToForegroundAfter(milliseconds: number): Promise<void> {
  dependencies.clock.advanceTime(milliseconds);
  act(() => dependencies.appState.setStatus('active'));
  await flushUpdates();
}

test('a launch keeps an export that is not yet 24 hours old', async () => {
  await writeFile('exports');
  dependencies.clock.advanceTime(DAY_MS - 1);

  await renderApp({ dependencies });

  expect(listCachedFiles(dependencies)).toEqual(['exports/a.pdf']);
});

test('a launch deletes an export that is 24 hours old', async () => {
  await writeFile('exports');
  dependencies.clock.advanceTime(DAY_MS);

  await renderApp({ dependencies });

  expect(listCachedFiles(dependencies)).toEqual([]);
});

test('a return to the foreground deletes an export that is 24 hours old', async () => {
  await renderApp({ dependencies });
  await writeFile('exports');

  await returnToForegroundAfter(DAY_MS);

  expect(listCachedFiles(dependencies)).toEqual([]);
});

test('a launch deletes a temporary file of an earlier process', async () => {
  await writeFile('temporary');
  dependencies.clock.advanceTime(1000);

  await renderApp({ dependencies });

  expect(listCachedFiles(dependencies)).toEqual([]);
});

test('a return to the foreground keeps a temporary file, which may be in use', async () => {
  await renderApp({ dependencies });
  await writeFile('temporary');

  await returnToForegroundAfter(DAY_MS);

  expect(listCachedFiles(dependencies)).toEqual(['temporary/a.pdf']);
});
