import { expect } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import type { components } from '../../src/api/schema';
import { getBuildPaths } from './paths';
import { LOOPBACK_HOST } from './ports';

const STARTUP_TIMEOUT_MS = 60_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  link: string;
}

export interface Sms {
  to: string;
  text: string;
  code: string;
}

/** A notification that the server passed to its push gateway. */
export type Push = components['schemas']['Notification'] & { userId: string; bypassMute: boolean };

/** What the dev server has sent, oldest first. */
export interface Inbox {
  mails: Mail[];
  sms: Sms[];
  pushes: Push[];
}

/** A dev server process. It keeps its port and its data across `kill` and `start`. */
export class DevServer {
  readonly url: string;
  /** Everything that the server has written to stdout and stderr. */
  log = '';
  private child?: ChildProcess;

  constructor(
    readonly port: number,
    readonly dataDirectory: string
  ) {
    this.url = `http://${LOOPBACK_HOST}:${port}`;
  }

  /** `environment` adds settings to those of this process. */
  async start(environment: Record<string, string> = {}): Promise<void> {
    const { serverExecutable, desktopDirectory } = getBuildPaths();
    const args = ['-addr', `${LOOPBACK_HOST}:${this.port}`, '-data-dir', this.dataDirectory];
    const child = spawn(serverExecutable, [...args, '-desktop-dir', desktopDirectory], {
      env: { ...process.env, ...environment },
    });
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.log += text));
    }
    this.child = child;

    await expect
      .poll(() => this.isHealthy(), { timeout: STARTUP_TIMEOUT_MS, intervals: [50] })
      .toBe(true);
  }

  /** Ends the process with SIGKILL, which gives it no chance to flush or shut down. */
  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) {
      await once(this.child, 'exit');
    }
    this.child = undefined;
  }

  async getInbox(): Promise<Inbox> {
    const response = await this.sendRequest('/dev/inbox.json');
    return (await response.json()) as Inbox;
  }

  /** Waits until `email` has `count` mails, and returns the last of them. */
  waitForMail(email: string, count = 1): Promise<Mail> {
    return waitForDelivery(async () => (await this.getInbox()).mails, email, count);
  }

  /** Waits until `phone`, in E.164 form, has `count` messages, and returns the last of them. */
  waitForSms(phone: string, count = 1): Promise<Sms> {
    return waitForDelivery(async () => (await this.getInbox()).sms, phone, count);
  }

  /** Returns the pushes to `userId`, oldest first, including withdrawals. */
  async getPushes(userId: string): Promise<Push[]> {
    return (await this.getInbox()).pushes.filter(push => push.userId === userId);
  }

  async advanceClock(seconds: number): Promise<void> {
    await this.postJson('/dev/clock/advance', { seconds });
  }

  async setSummarizerMode(mode: 'working' | 'slow' | 'failing' | 'timeout'): Promise<void> {
    await this.postJson('/dev/summarizer', { mode });
  }

  private postJson(path: string, body: object): Promise<Response> {
    return this.sendRequest(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  private async isHealthy(): Promise<boolean> {
    if (this.child?.exitCode != null) {
      throw new Error(`dev server exited with code ${this.child.exitCode}:\n${this.log}`);
    }
    return this.sendRequest('/healthz').then(
      () => true,
      () => false
    );
  }

  private async sendRequest(path: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(this.url + path, init);
    if (!response.ok) {
      throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}

async function waitForDelivery<Item extends { to: string }>(
  listItems: () => Promise<Item[]>,
  recipient: string,
  count: number
): Promise<Item> {
  const findItem = async () => (await listItems()).filter(item => item.to === recipient)[count - 1];
  await expect.poll(findItem, `delivery ${count} to ${recipient}`).toBeDefined();
  return (await findItem())!;
}
