// Starts the dev server, Metro, the browser preview and the build of the computer client. When one
// of them exits, the others stop.
import concurrently from 'concurrently';
import { mkdirSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_ADDRESS = '127.0.0.1:8080';
const SERVER_URL = `http://${SERVER_ADDRESS}`;
const PREVIEW_URL = 'http://127.0.0.1:5173';
const DESKTOP_URL = `${SERVER_URL}/app/`;
// Separate from the release build in build/desktop.
const DESKTOP_DIRECTORY = 'build/desktop-dev';
const METRO_URL = 'http://localhost:8081';
const POLL_INTERVAL_MS = 500;

async function waitUntilReady(url) {
  const isReady = () =>
    fetch(url).then(
      response => response.ok,
      () => false
    );
  while (!(await isReady())) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function printSummaryWhenReady() {
  await Promise.all([`${SERVER_URL}/healthz`, PREVIEW_URL, DESKTOP_URL].map(waitUntilReady));
  const accounts = JSON.parse(readFileSync('server/dev/accounts.json', 'utf8'));
  const loginLines = accounts.map(
    ({ email, password, phone, displayName }) =>
      `  ${email.padEnd(26)} ${password}  ${phone}  ${displayName}`
  );
  console.log(`
Nangan is running. Press Ctrl-C to stop.

  Preview        ${PREVIEW_URL}  (each tab is a separate phone)
  Computer       ${DESKTOP_URL}  (paste a screenshot of its code into the preview's scanner)
  Mail and SMS   ${SERVER_URL}/dev/inbox
  Server         ${SERVER_URL}
  Metro          ${METRO_URL}

Test logins:
${loginLines.join('\n')}
`);
}

const serverArgs = `-addr ${SERVER_ADDRESS} -data-dir data -desktop-dir ../${DESKTOP_DIRECTORY}`;
const desktopArgs = `--watch --mode development --outDir ../${DESKTOP_DIRECTORY}`;
mkdirSync(DESKTOP_DIRECTORY, { recursive: true });

const { result } = concurrently(
  [
    { name: 'server', command: `go -C server run ./dev ${serverArgs}` },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'npm run --silent preview' },
    {
      name: 'desktop',
      command: `npm run --silent build:desktop -- ${desktopArgs} --logLevel warn`,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: 'auto', padPrefix: true }
);

void printSummaryWhenReady();

await result.then(
  () => process.exit(0),
  () => process.exit(1)
);
