import { createLeaseFiles } from '@/test/fixtures/lease';

import { renderApp, type AppSetup } from './render-app';
import { openNewThread } from './user-actions';

/** Launches the app and opens a new thread. The library holds the lease unless `files` is given. */
export async function renderChat(setup: AppSetup = {}) {
  const app = await renderApp({ files: await createLeaseFiles(), ...setup });
  await openNewThread();
  return app;
}
