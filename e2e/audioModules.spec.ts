import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import ts from 'typescript';

import type * as playerModule from '../desktop/modules/voicePlayer';
import type * as recorderModule from '../desktop/modules/voiceRecorder';
import type * as webRtcModule from '../desktop/modules/webRtc';
import type { PeerConnection } from '../src/native/webRtc';
import { expect, isMicrophoneLive, measureReceivedEnergy, readTestVoice } from './support';
import { test } from './support/computer';
import { PROJECT_ROOT } from './support/paths';

type AudioModules = typeof playerModule & typeof recorderModule & typeof webRtcModule;

/** Imports the modules into the computer client's page, under its Content-Security-Policy. */
async function importModules(page: Page) {
  await page.route('**/source/**', async route => {
    const modulePath = route.request().url().split('/source/')[1];
    const source = await readFile(path.join(PROJECT_ROOT, `${modulePath}.ts`), 'utf8');
    const body = ts.transpile(source, { target: ts.ScriptTarget.ESNext });
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  return page.evaluateHandle<AudioModules>(
    `Promise.all(
      ['voicePlayer', 'voiceRecorder', 'webRtc'].map(name => import('/source/desktop/modules/' + name))
    ).then(modules => Object.assign({}, ...modules))`
  );
}

type ModulesHandle = Awaited<ReturnType<typeof importModules>>;

function playBytes(modules: ModulesHandle, content: Buffer) {
  return modules.evaluate(
    ({ createVoicePlayer }, bytes) =>
      new Promise<{ reason: string; positions: number[] }>(resolve => {
        const positions: number[] = [];
        createVoicePlayer().play({
          uri: URL.createObjectURL(new Blob([new Uint8Array(bytes)])),
          positionMs: 500,
          speed: 2,
          onProgress: positionMs => positions.push(positionMs),
          onEnd: reason => resolve({ reason, positions }),
        });
      }),
    [...content]
  );
}

async function recordVoice(modules: ModulesHandle) {
  const result = await modules.evaluate(async ({ voiceRecorder }) => {
    const levels: number[] = [];
    let reportProgress = () => {};
    const recording = await voiceRecorder.start(({ level }) => {
      levels.push(level);
      reportProgress();
    });
    while (levels.length < 20) {
      await new Promise<void>(resolve => (reportProgress = resolve));
    }
    const file = await recording.stop();
    const content = await (await fetch(file.uri)).arrayBuffer();
    return { file, levels, bytes: [...new Uint8Array(content)] };
  });
  return { ...result, content: Buffer.from(result.bytes) };
}

/** Connects two peers of one microphone to each other. */
function connectPeers(modules: ModulesHandle) {
  return modules.evaluateHandle(async ({ webRtc }) => {
    const microphone = await webRtc.openMicrophone();
    const createPeer = (getOtherPeer: () => PeerConnection) =>
      microphone.createPeerConnection(
        { iceServers: [], iceTransportPolicy: 'all' },
        {
          onIceCandidate: candidate => void getOtherPeer().addIceCandidate(candidate),
          onStateChange: () => undefined,
        }
      );
    const caller: PeerConnection = createPeer(() => callee);
    const callee: PeerConnection = createPeer(() => caller);
    const offer = await caller.createOffer({ iceRestart: false });
    await callee.setRemoteDescription({ type: 'offer', sdp: offer });
    await caller.setRemoteDescription({ type: 'answer', sdp: await callee.createAnswer() });
    return { microphone, caller, offer };
  });
}

let page: Page;
let modules: ModulesHandle;

test.beforeEach(async ({ openComputer }) => {
  page = await openComputer();
  modules = await importModules(page);
});

async function countPeers(hasEnergy: (energy: number) => boolean) {
  return (await measureReceivedEnergy(page)).filter(hasEnergy).length;
}

test('plays the AAC recording of a phone from a position to its end', async () => {
  const { reason, positions } = await playBytes(modules, (await readTestVoice()).buffer);

  expect(reason).toBe('completed');
  expect(positions.at(-1)).toBeGreaterThan(500);
});

test('reports a file that is not audio', async () => {
  expect((await playBytes(modules, Buffer.from('text'))).reason).toBe('failed');
});

test('records a format that phones play', async () => {
  const { file, content } = await recordVoice(modules);

  const signatures: Record<string, RegExp> = {
    'audio/wav': /^RIFF.{4}WAVEfmt /s,
    'audio/mp4': /^.{4}ftyp.*mp4a/s,
  };
  expect(content.toString('latin1', 0, 1024)).toMatch(signatures[file.mime]!);
});

test('plays its own recording', async () => {
  const { content } = await recordVoice(modules);

  expect((await playBytes(modules, content)).reason).toBe('completed');
});

test('reports the loudness of a recording', async () => {
  expect(Math.max(...(await recordVoice(modules)).levels)).toBeGreaterThan(0.2);
});

test('releases the microphone after a recording', async () => {
  await recordVoice(modules);

  expect(await isMicrophoneLive(page)).toBe(false);
});

test('delivers audio to peers until the microphone is muted', async () => {
  const call = await connectPeers(modules);
  await expect.poll(() => countPeers(energy => energy > 0.001)).toBe(2);

  await call.evaluate(({ microphone }) => microphone.setMuted(true));

  await expect.poll(() => countPeers(energy => energy < 0.000001)).toBe(2);
});

test('offers new ICE credentials for a restart', async () => {
  const call = await connectPeers(modules);

  const offers = await call.evaluate(async ({ caller, offer }) => [
    offer,
    await caller.createOffer({ iceRestart: true }),
  ]);

  expect(new Set(offers.map(sdp => sdp.match(/a=ice-ufrag:\S+/)![0])).size).toBe(2);
});
