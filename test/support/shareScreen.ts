import type { FakeDependencies } from '../fakes';
import { pressControl } from './controls';
import { renderApp } from './renderApp';

/** Launches the app on Share Records and sends the default report by mail. */
export async function sendMail(dependencies: FakeDependencies): Promise<void> {
  await renderApp({ dependencies, initialUrl: '/share' });
  await pressControl('メールで送る');
}
