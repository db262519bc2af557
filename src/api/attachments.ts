import type { ApiClient } from './client';
import { getErrorCode } from './errors';
import type { Attachment } from './types';

export function createAttachmentsApi({ http, send }: ApiClient) {
  return {
    /** Returns the content with this digest, if the server has it and the user can read it. */
    async findByHash(sha256: string, name: string): Promise<Attachment | undefined> {
      const form = new FormData();
      form.append('sha256', sha256);
      form.append('name', name);
      try {
        return await send(signal =>
          http.POST('/attachments', { body: { sha256, name }, bodySerializer: () => form, signal })
        );
      } catch (error) {
        if (getErrorCode(error) === 'attachment_not_found') {
          return undefined;
        }
        throw error;
      }
    },
  };
}
