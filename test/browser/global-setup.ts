import { startDevServer } from '@/scripts/support/dev-server';

/** Workers load the config after this has run, and read the server's URL from the environment. */
export default async function startServerForFlows() {
  const { url, stopServer } = await startDevServer();
  process.env.IBID_DEV_URL = url;
  return stopServer;
}
