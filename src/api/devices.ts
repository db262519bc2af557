import type { ApiClient } from './client';

export function createDevicesApi({ http, send }: ApiClient) {
  return {
    list: () => send(signal => http.GET('/devices', { signal })),
    revoke: (deviceId: string) =>
      send(signal =>
        http.DELETE('/devices/{deviceId}', { params: { path: { deviceId } }, signal })
      ),
  };
}
