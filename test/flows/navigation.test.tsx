import { screen } from '@testing-library/react-native';

import { findControl, renderApp } from '../support';

it('an unknown route shows the not-found state with a button to Home', async () => {
  await renderApp({ initialUrl: '/no-such-route' });

  expect(screen.getByText('ページが見つかりません')).toBeOnTheScreen();
  expect(await findControl('ホームへ')).toBeEnabled();
});
