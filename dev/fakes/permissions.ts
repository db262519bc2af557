import type { PermissionName, Permissions, PermissionStatus } from '../../src/native/permissions';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface FakePermissions extends Permissions {
  statuses: PermissionStatuses;
  /** The user's answer to the prompt for a `denied` permission. */
  promptResult: PermissionStatus;
  openedSettings: PermissionName[];
}

/** Creates permissions that are granted unless `initialStatuses` says otherwise. */
export function createFakePermissions(
  initialStatuses: Partial<PermissionStatuses> = {}
): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      notifications: 'granted',
      camera: 'granted',
      microphone: 'granted',
      photos: 'granted',
      background: 'granted',
      ...initialStatuses,
    },
    promptResult: 'granted',
    openedSettings: [],
    async check(name) {
      return permissions.statuses[name];
    },
    async request(name) {
      if (permissions.statuses[name] === 'denied') {
        permissions.statuses[name] = permissions.promptResult;
      }
      return permissions.statuses[name];
    },
    async openSettings(name) {
      permissions.openedSettings.push(name);
    },
  };
  return permissions;
}
