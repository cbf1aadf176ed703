export { findControl, pressControl, queryControl, typeText } from './controls';
export { renderApp, restartApp } from './renderApp';
export { advanceTime, flushUpdates } from './timers';
