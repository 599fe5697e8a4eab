import { DOUBLE_TAP_INTERVAL_MS } from '../components/profile/ui/DoubleTapGuard';
import { advanceTime, press, renderApp } from './renderApp';

/** Like `press`, then waits until a question that it opened accepts touches. */
export async function pressAndWait(app, name, role) {
  await press(app, name, role);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

/** Like `renderApp`, then waits until the question at `route` accepts touches. */
export async function renderQuestion(route, options) {
  const app = await renderApp({ route, ...options });
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  return app;
}
