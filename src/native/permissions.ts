/** `background` is Android's battery-optimisation exemption. Other platforms always grant it. */
export type PermissionName = 'notifications' | 'camera' | 'microphone' | 'photos' | 'background';

/**
 * `denied` can still be requested, and only the system settings change `blocked`. Android's `check`
 * never reports `blocked`, so decide from the result of `request`.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  /**
   * Shows the system prompt, unless the permission is granted or blocked. For `background` it opens
   * a settings screen and resolves at once, so check again when the app returns to the foreground.
   */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
}
