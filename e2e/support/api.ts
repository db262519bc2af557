import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../src/api/schema';
import type { Account } from './accounts';

type Schemas = components['schemas'];

export type Credentials = Pick<Account, 'email' | 'password'>;

const DEVICE = { deviceName: 'End-to-end test', platform: 'web' };

/** Returns the body of a successful response, and throws the error of any other. */
export async function getResponseData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

/** One signed-in device that arranges test data over HTTP. `client` reaches every route. */
export class ApiSession {
  readonly client: Client<paths>;
  readonly token: string;
  readonly user: Schemas['User'];

  constructor(baseUrl: string, { token, user }: Schemas['Session']) {
    this.client = createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${token}` } });
    this.token = token;
    this.user = user;
  }

  createDirectRoom(peer: ApiSession) {
    const memberIds = [peer.user.id];
    return getResponseData(this.client.POST('/rooms', { body: { type: 'direct', memberIds } }));
  }

  createGroup(name: string, members: ApiSession[]) {
    const memberIds = members.map(member => member.user.id);
    return getResponseData(
      this.client.POST('/rooms', { body: { type: 'group', name, memberIds } })
    );
  }

  sendMessage(roomId: string, text: string) {
    return getResponseData(
      this.client.POST('/rooms/{roomId}/messages', {
        params: { path: { roomId } },
        body: { clientMessageId: randomUUID(), text },
      })
    );
  }

  async listMessages(roomId: string) {
    const { messages } = await getResponseData(
      this.client.GET('/rooms/{roomId}/messages', { params: { path: { roomId } } })
    );
    return messages;
  }
}

/** Creates sessions on the server at `baseUrl`. */
export class Api {
  readonly client: Client<paths>;

  constructor(private readonly baseUrl: string) {
    this.client = createClient<paths>({ baseUrl });
  }

  signIn(credentials: Credentials): Promise<ApiSession> {
    return this.createSession('/auth/login', credentials);
  }

  /** Creates an account whose email is not yet verified. */
  signUp(credentials: Credentials): Promise<ApiSession> {
    return this.createSession('/auth/signup', credentials);
  }

  private async createSession(
    path: '/auth/login' | '/auth/signup',
    { email, password }: Credentials
  ) {
    const request = this.client.POST(path, { body: { email, password, ...DEVICE } });
    return new ApiSession(this.baseUrl, await getResponseData(request));
  }
}
