import type { ErrorCode } from './types';

/** A code of the server, or one of the two that the app raises itself. */
export type ApiErrorCode = ErrorCode | 'network_unavailable' | 'device_storage_failed';

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  fields?: Partial<Record<string, ErrorCode>>;
  retryAfterSeconds?: number;
  status?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The cause for each refused request field. */
  readonly fields: Partial<Record<string, ErrorCode>>;
  readonly retryAfterSeconds?: number;
  /** The HTTP status, when the server answered. */
  readonly status?: number;
  readonly cause?: unknown;

  constructor({ code, message, fields = {}, retryAfterSeconds, status, cause }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
    this.status = status;
    this.cause = cause;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** Reports whether the same request can succeed later without the user changing anything. */
export function isTransientError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const isServerFailure = error.status !== undefined && error.status >= 500;
  return isServerFailure || error.code === 'network_unavailable' || error.code === 'rate_limited';
}

export function createRoomNotFoundError(roomId: string): ApiError {
  return new ApiError({
    code: 'room_not_found',
    message: `room ${roomId} is not in the user's room list`,
  });
}
