import type { Message } from '../api/types';

export type Importance = NonNullable<Message['importance']>;
export type ConfirmationProgress = Importance['progress'];
