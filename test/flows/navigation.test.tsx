import { screen } from '@testing-library/react-native';

import { findControl, renderApp } from '../support';

it('explains an unknown route and offers the way home', async () => {
  await renderApp({ initialUrl: '/no-such-route' });

  expect(screen.getByText('ページが見つかりません')).toBeOnTheScreen();
  expect(await findControl('ホームへ')).toBeEnabled();
});
