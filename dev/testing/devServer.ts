import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createApi } from '../../src/api/api';
import type { Credentials } from '../../src/session/session';
import { ServerProcess } from './serverProcess';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Builds the Go dev server and runs it on a free loopback port with a new database. */
export async function startDevServer() {
  const directory = await mkdtemp(join(tmpdir(), 'nangan-'));
  const binaryPath = join(directory, 'dev-server');
  await promisify(execFile)('go', ['-C', 'server', 'build', '-o', binaryPath, './dev']);
  const accounts = JSON.parse(await readFile('server/dev/accounts.json', 'utf8')) as Credentials[];
  const dataDirectory = join(directory, 'data');
  const backupDirectory = join(directory, 'backup');
  const serverProcess = new ServerProcess(binaryPath, ['-data-dir', dataDirectory]);
  await serverProcess.start();
  const serverUrl = serverProcess.url;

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
      await serverProcess.kill();
      await serverProcess.start();
    },
    /** Runs the production binary's `backup` command while the server is serving. */
    async createBackup() {
      await promisify(execFile)(
        'go',
        ['-C', 'server', 'run', './cmd/nangan', 'backup', backupDirectory],
        { env: { ...process.env, NANGAN_DATA_DIRECTORY: dataDirectory } }
      );
    },
    async restoreBackup() {
      await serverProcess.kill();
      await rm(dataDirectory, { recursive: true });
      await cp(backupDirectory, dataDirectory, { recursive: true });
      await serverProcess.start();
    },
    async stop() {
      await serverProcess.kill();
      await rm(directory, { recursive: true });
    },
  };
}
