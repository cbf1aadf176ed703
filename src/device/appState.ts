export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  /** Returns a function that removes the listener. */
  addStatusListener: (listener: (status: AppStatus) => void) => () => void;
}
