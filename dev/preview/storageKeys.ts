/** The sessionStorage key of the session token. */
export const TOKEN_KEY = 'token';

/** The prefix of the sessionStorage keys that back the app's KeyValueStorage. */
export const STORAGE_KEY_PREFIX = 'storage:';

/** The sessionStorage key of the simulated device's `DeviceSettings`. */
export const DEVICE_SETTINGS_KEY = 'deviceSettings';

/** The sessionStorage key of the `LaunchIntent` that the next page load consumes. */
export const LAUNCH_INTENT_KEY = 'launchIntent';

/** The sessionStorage key of the notifications that are displayed. */
export const NOTIFICATIONS_KEY = 'notifications';

/** The sessionStorage key of the name of this tab's IndexedDB database. */
export const DATABASE_NAME_KEY = 'databaseName';
