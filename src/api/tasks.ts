import type { ApiClient } from './client';

export function createTasksApi({ http, send }: ApiClient) {
  return {
    list: () => send(signal => http.GET('/tasks', { signal })),
  };
}
