import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getBuildPaths, PROJECT_ROOT } from './paths';

async function runCommand(command: string, args: string[]): Promise<void> {
  await promisify(execFile)(command, args, { cwd: PROJECT_ROOT });
}

/** Builds both clients and the dev server into a directory of this run. Returns the teardown. */
export default async function buildTestTargets() {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'nangan-e2e-'));
  process.env.NANGAN_E2E_BUILD_DIR = buildDirectory;
  const { previewDirectory, desktopDirectory, serverExecutable } = getBuildPaths();

  await Promise.all([
    runCommand('npx', ['vite', 'build', '-c', 'dev/vite.config.mts', '--outDir', previewDirectory]),
    runCommand('npm', ['run', 'build:desktop', '--', '--outDir', desktopDirectory]),
    runCommand('go', ['-C', 'server', 'build', '-o', serverExecutable, './dev']),
  ]);

  return () => rm(buildDirectory, { recursive: true });
}
