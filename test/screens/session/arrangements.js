import { renderApp, renderSignedInApp, terminateApp } from '../../support/renderApp';
import { startController } from '../../support/testSession';

/**
 * Starts an offline app at its lock screen, with what `addWork(store)` saved still in the outbox.
 * `work` is the result of `addWork`.
 */
export async function renderLockedAppWithWork(addWork) {
  const app = await renderSignedInApp();
  await app.setOnline(false);
  await terminateApp(app.services);
  const controller = await startController(app.services);
  const work = await addWork(controller.getState().store);
  await controller.close();
  await renderApp(app.services);
  return { ...app, work };
}
