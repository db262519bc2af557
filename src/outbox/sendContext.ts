import type { Api } from '../api/api';
import type { User } from '../api/types';
import type { Cache } from '../cache/cache';
import type { Sync } from '../realtime/sync';
import type { Uploader } from '../transfers/uploader';

export interface SendContext {
  api: Api;
  cache: Cache;
  sync: Sync;
  uploader: Uploader;
  signal: AbortSignal;
  onAccount(user: User): void;
}
