import { useEffect, type PropsWithChildren } from 'react';

import { usePreferences } from '../../src/account/usePreferences';
import { updatePermission } from '../../src/push/notificationPermission';
import { useAppSelector } from '../../src/state/hooks';
import { useServices } from '../../src/state/ServicesContext';
import { useSessionStatus } from '../../src/state/useSession';
import { storeLastPreferences } from '../lastPreferences';
import { permissions, subscribeToPermissionChanges } from '../modules/permissions';
import { PageFrame } from './PageFrame';
import { SiteSettingsDialog } from './SiteSettingsDialog';

export function AppFrame({ children }: PropsWithChildren) {
  const { language, theme } = usePreferences();
  const { store } = useServices();
  const isSignedOut = useSessionStatus() === 'signedOut';
  const callId = useAppSelector(state => state.call.current?.callId);
  useEffect(() => storeLastPreferences({ language, theme }), [language, theme]);
  // Unlike a phone's, a browser's settings change while the app stays in the foreground.
  useEffect(
    () => subscribeToPermissionChanges(() => updatePermission(permissions, store, 'check')),
    [store]
  );

  return (
    <PageFrame layout={isSignedOut ? 'full' : 'column'}>
      {children}
      {/* It is outside the navigator, so the key closes it when a call arrives. */}
      <SiteSettingsDialog key={callId} />
    </PageFrame>
  );
}
