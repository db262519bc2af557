import type { Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { connectDirectCall, test as base, waitForAudio } from '../flows/calls';
import { expect } from '../support';
import { findFreePort, LOOPBACK_HOST } from './ports';

/** Replaces `server` with one that issues relay-only credentials for a coturn on loopback. */
const test = base.extend({
  server: async ({ server }, provideServer, testInfo) => {
    const port = await findFreePort();
    const secret = randomUUID();
    const coturn = spawn(
      'turnserver',
      [
        '-n',
        `--listening-ip=${LOOPBACK_HOST}`,
        `--relay-ip=${LOOPBACK_HOST}`,
        `--listening-port=${port}`,
        '--allow-loopback-peers',
        '--use-auth-secret',
        `--static-auth-secret=${secret}`,
        '--realm=nangan.test',
        '--no-cli',
        '--no-tls',
        '--no-dtls',
        `--userdb=${testInfo.outputPath('turn.sqlite')}`,
        `--pidfile=${testInfo.outputPath('turn.pid')}`,
        '--log-file=stdout',
      ],
      { stdio: 'ignore' }
    );
    await once(coturn, 'spawn');
    try {
      await server.kill();
      await server.start({
        NANGAN_TURN_URLS: `turn:${LOOPBACK_HOST}:${port}?transport=udp`,
        NANGAN_TURN_SECRET: secret,
        NANGAN_ICE_RELAY_ONLY: 'true',
      });
      await provideServer(server);
    } finally {
      if (coturn.kill('SIGKILL')) await once(coturn, 'exit');
    }
  },
});

function getSelectedCandidateTypes(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const stats = await window.observedMedia.connections[0]!.getStats();
    const transport = [...stats.values()].find(({ type }) => type === 'transport');
    const pair = stats.get(transport.selectedCandidatePairId);
    return [pair.localCandidateId, pair.remoteCandidateId].map(id => stats.get(id).candidateType);
  });
}

test('coturn accepts the issued credentials and relays audio both ways', async ({
  direct: { caller },
  callee,
  t,
}) => {
  await connectDirectCall(caller, callee, t);
  for (const page of [caller, callee]) {
    await waitForAudio(page, 1);
    expect(await getSelectedCandidateTypes(page)).toEqual(['relay', 'relay']);
  }
});
