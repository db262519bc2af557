import type { LocalNotification } from '../../src/native/notifications';
import { createFakeForegroundService } from '../fakes/foregroundService';
import { createFakeHaptics } from '../fakes/haptics';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakePermissions } from '../fakes/permissions';
import { createFakeShareIntake } from '../fakes/shareIntake';
import { createBannerRenderer } from './notificationBanner';
import type { DeviceSettings, LaunchIntent } from './previewDevice';
import { injectShare, listenForDrops } from './shareInjection';
import { DEVICE_SETTINGS_KEY, LAUNCH_INTENT_KEY, NOTIFICATIONS_KEY } from './storageKeys';

function readStoredValue<Value>(key: string): Value | null {
  return JSON.parse(sessionStorage.getItem(key) ?? 'null');
}

/** Creates the fakes of what only a phone has, and exposes them as `window.previewDevice`. */
export async function createSimulatedModules() {
  let settings = readStoredValue<DeviceSettings>(DEVICE_SETTINGS_KEY) ?? {};
  const renderBanner = settings.hidesBanners ? undefined : createBannerRenderer();
  const permissions = createFakePermissions();
  const shareIntake = createFakeShareIntake();
  const notifications = createFakeNotifications(permissions, () => {
    sessionStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications.displayed));
    renderBanner?.(notifications);
  });
  notifications.displayed = readStoredValue<LocalNotification[]>(NOTIFICATIONS_KEY) ?? [];

  function updateSettings(changes: DeviceSettings) {
    Object.assign(permissions.statuses, changes.permissions);
    settings = { ...settings, ...changes, permissions: permissions.statuses };
    notifications.pushToken = settings.pushToken ?? null;
    sessionStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
  }
  updateSettings(settings);
  // Stores the answers to permission prompts too.
  window.addEventListener('pagehide', () => updateSettings({}));

  const launchIntent = readStoredValue<LaunchIntent>(LAUNCH_INTENT_KEY);
  sessionStorage.removeItem(LAUNCH_INTENT_KEY);
  if (launchIntent?.response) {
    void notifications.respond(launchIntent.response.action, launchIntent.response.target);
  }
  if (launchIntent?.share) {
    await injectShare(shareIntake, launchIntent.share);
  }
  listenForDrops(shareIntake);

  window.previewDevice = {
    permissions,
    notifications,
    updateSettings,
    injectShare: share => injectShare(shareIntake, share),
  };
  return {
    permissions,
    notifications,
    shareIntake,
    haptics: createFakeHaptics(),
    foregroundService: createFakeForegroundService(),
  };
}
