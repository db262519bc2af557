/** The sessionStorage key of the session token. */
export const TOKEN_KEY = 'token';

/** The prefix of the sessionStorage keys that back the app's KeyValueStorage. */
export const STORAGE_KEY_PREFIX = 'storage:';
