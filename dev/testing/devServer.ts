import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createApi } from '../../src/api/api';
import type { Credentials } from '../../src/session/session';
import { waitUntil } from './waitUntil';

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Builds the Go dev server and runs it on a free loopback port with a new database. */
export async function startDevServer() {
  const directory = await mkdtemp(join(tmpdir(), 'nangan-'));
  const binaryPath = join(directory, 'dev-server');
  await promisify(execFile)('go', ['-C', 'server', 'build', '-o', binaryPath, './dev']);
  const accounts = JSON.parse(await readFile('server/dev/accounts.json', 'utf8')) as Credentials[];
  const address = `127.0.0.1:${await findFreePort()}`;
  const serverUrl = `http://${address}`;
  let child: ChildProcess;

  async function start() {
    child = spawn(binaryPath, ['-addr', address, '-data-dir', join(directory, 'data')], {
      stdio: 'ignore',
    });
    await waitUntil(() => fetch(`${serverUrl}/healthz`));
  }

  async function kill() {
    if (child.kill('SIGKILL')) {
      await once(child, 'exit');
    }
  }

  await start();
  return {
    serverUrl,
    /** Creates a session for one of the seeded accounts. */
    signIn(accountIndex: number) {
      const { email = '', password = '' } = accounts[accountIndex] ?? {};
      return createApi({ serverUrl, fetch }).auth.signIn({
        email,
        password,
        deviceName: 'Test phone',
        platform: 'android',
      });
    },
    async restart() {
      await kill();
      await start();
    },
    async stop() {
      await kill();
      await rm(directory, { recursive: true });
    },
  };
}
