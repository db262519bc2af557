import { createCallAudio } from '../../desktop/modules/callAudio';
import { createLinkQueue } from '../../src/native/incomingLinks';
import type { LocalNotification } from '../../src/native/notifications';
import { touchShortcuts } from '../../src/native/shortcuts';
import { createFakeCallAudio, type FakeCallAudio } from '../fakes/callAudio';
import { createFakeForegroundService } from '../fakes/foregroundService';
import { createFakeHaptics } from '../fakes/haptics';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakePermissions } from '../fakes/permissions';
import { createFakeShareTarget } from '../fakes/shareTarget';
import { createBannerRenderer } from './notificationBanner';
import type { DeviceSettings, LaunchIntent } from './previewDevice';
import { injectShare, listenForDrops } from './shareInjection';
import { createSimulatedCamera } from './simulatedCamera';
import { DEVICE_SETTINGS_KEY, LAUNCH_INTENT_KEY, NOTIFICATIONS_KEY } from './storageKeys';

function readStoredValue<Value>(key: string): Value | null {
  return JSON.parse(sessionStorage.getItem(key) ?? 'null');
}

/** Makes the tones of `callAudio` audible. */
function addTones(callAudio: FakeCallAudio): FakeCallAudio {
  const audibleAudio = { ...callAudio };
  const tones = createCallAudio();
  for (const name of ['startRingtone', 'stopRingtone', 'startRingback', 'stopRingback'] as const) {
    audibleAudio[name] = () => {
      callAudio[name]();
      tones[name]();
    };
  }
  return audibleAudio;
}

/** Creates the fakes of what only a phone has, and exposes them as `window.previewDevice`. */
export async function createSimulatedModules() {
  let settings = readStoredValue<DeviceSettings>(DEVICE_SETTINGS_KEY) ?? {};
  const renderBanner = settings.hidesBanners ? undefined : createBannerRenderer();
  const permissions = createFakePermissions();
  const callAudio = addTones(createFakeCallAudio());
  const shareTarget = createFakeShareTarget();
  const incomingLinks = createLinkQueue();
  const { camera, QrScanner } = createSimulatedCamera(!settings.hidesBanners);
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
    await injectShare(shareTarget, launchIntent.share);
  }
  if (launchIntent?.url) {
    incomingLinks.receive(launchIntent.url);
  }
  listenForDrops(shareTarget);

  window.previewDevice = {
    permissions,
    notifications,
    callAudio,
    camera,
    incomingLinks,
    updateSettings,
    injectShare: share => injectShare(shareTarget, share),
  };
  return {
    permissions,
    notifications,
    callAudio,
    shareTarget,
    incomingLinks,
    QrScanner,
    shortcuts: touchShortcuts,
    haptics: createFakeHaptics(),
    foregroundService: createFakeForegroundService(),
  };
}
