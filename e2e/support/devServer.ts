import { expect } from '@playwright/test';

import { ServerProcess } from '../../dev/testing/serverProcess';
import type { components } from '../../src/api/schema';
import { getBuildPaths } from './paths';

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

/** The dev server of one test, with its inbox, clock and summarizer. */
export class DevServer extends ServerProcess {
  constructor(readonly dataDirectory: string) {
    const { serverExecutable, desktopDirectory } = getBuildPaths();
    super(serverExecutable, ['-data-dir', dataDirectory, '-desktop-dir', desktopDirectory]);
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
