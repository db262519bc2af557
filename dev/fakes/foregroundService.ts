import type { ForegroundService, ServiceNotice } from '../../src/native/foregroundService';

export interface FakeForegroundService extends ForegroundService {
  /** Null while the service is stopped. */
  notice: ServiceNotice | null;
}

export function createFakeForegroundService(): FakeForegroundService {
  const service: FakeForegroundService = {
    notice: null,
    async start(notice) {
      service.notice = notice;
    },
    async stop() {
      service.notice = null;
    },
  };
  return service;
}
