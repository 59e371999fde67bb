import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

const SERVER_ENVIRONMENT = {
  BROWSER: 'none',
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export interface DevServer {
  url: string;
  stopServer: () => void;
}

/** Runs `npm run dev` on a free port, unless IBID_DEV_URL names a server that is already running. */
export async function startDevServer(extraArguments: string[] = []): Promise<DevServer> {
  if (process.env.IBID_DEV_URL) return { url: process.env.IBID_DEV_URL, stopServer: () => {} };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const server = spawn(
    'npm',
    ['run', 'dev', '--', '--localhost', '--port', String(port), ...extraArguments],
    {
      env: { ...process.env, ...SERVER_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
      // Its own process group, so that one signal stops npm, the shell and Metro.
      detached: true,
    },
  );
  const stopServer = (): void => void (server.pid && process.kill(-server.pid));

  while (!(await isReachable(url))) {
    if (server.exitCode !== null)
      throw new Error(`npm run dev exited with code ${server.exitCode}`);
    await delay(POLL_INTERVAL_MS);
  }
  return { url, stopServer };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isReachable(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
