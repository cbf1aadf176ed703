import type { AppStateMonitor, AppStatus } from '../../src/device/appState';
import { createListeners } from './listeners';

export interface FakeAppState extends AppStateMonitor {
  /** Notifies the listeners. `active` is a return to the foreground. */
  setStatus: (status: AppStatus) => void;
}

export function createFakeAppState(): FakeAppState {
  const { addListener, emit } = createListeners<AppStatus>();
  return { addStatusListener: addListener, setStatus: emit };
}
