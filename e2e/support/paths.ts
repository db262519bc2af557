import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the paths of what the global setup builds for this run. */
export function getBuildPaths() {
  const buildDirectory = process.env.NANGAN_E2E_BUILD_DIR;
  if (!buildDirectory) {
    throw new Error('NANGAN_E2E_BUILD_DIR is not set: the global setup has not run');
  }
  return {
    previewDirectory: path.join(buildDirectory, 'preview'),
    desktopDirectory: path.join(buildDirectory, 'desktop'),
    serverExecutable: path.join(buildDirectory, 'dev-server'),
  };
}
