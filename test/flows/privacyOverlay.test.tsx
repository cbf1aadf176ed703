import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support';

async function renderAfterStatuses(...statuses) {
  const { appState } = await renderApp({ initialUrl: '/records' });
  for (const status of statuses) await act(async () => appState.setStatus(status));
}

test('the overlay stays after iOS moves the inactive app to the background', async () => {
  await renderAfterStatuses('inactive', 'background');

  expect(screen.getByText('てあて日和')).toBeVisible();
});

test('the overlay is removed when the app is active again', async () => {
  await renderAfterStatuses('inactive', 'background', 'active');

  expect(screen.queryByText('てあて日和')).toBeNull();
});
