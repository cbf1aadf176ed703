import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { AppDependencies } from '../services/dependencies';
import { AppLoader } from './AppLoader';

/** Starts the app on the dependencies that the entry point supplies. */
export function registerApp(createDependencies: () => Promise<AppDependencies>): void {
  const routes = require.context('../../app');

  function App(): ReactElement {
    return (
      <AppLoader createDependencies={createDependencies}>
        <ExpoRoot context={routes} />
      </AppLoader>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
