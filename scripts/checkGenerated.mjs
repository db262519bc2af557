// Regenerates the API code and fails if that changes any file. It compares contents, not Git
// status, so uncommitted but up-to-date code passes.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function readGeneratedFiles() {
  const patterns = ['*.gen.go', 'src/api/schema.d.ts'];
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', '--', ...patterns];
  const paths = execFileSync('git', args, { encoding: 'utf8' }).split('\n').filter(existsSync);
  return new Map(paths.map(path => [path, readFileSync(path, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const stalePaths = [...readGeneratedFiles()]
  .filter(([path, content]) => previousFiles.get(path) !== content)
  .map(([path]) => path);

if (stalePaths.length > 0) {
  console.error(`These files did not match openapi.yaml and were regenerated; commit them:`);
  console.error(stalePaths.join('\n'));
  process.exitCode = 1;
}
