export {
  findControl,
  pressControl,
  pressControls,
  queryControl,
  readHint,
  typeText,
} from './controls';
export { renderApp, restartApp } from './renderApp';
export { advanceTime, flushUpdates } from './timers';
