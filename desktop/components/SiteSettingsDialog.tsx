import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { subscribeToSettingsRequests } from '../modules/permissions';

/** A page cannot open the browser's site settings, so this says where they are. */
export function SiteSettingsDialog() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const closeDialog = () => setIsVisible(false);
  useEffect(() => subscribeToSettingsRequests(() => setIsVisible(true)), []);

  return (
    <Dialog
      visible={isVisible}
      title={t('computer.siteSettings.title')}
      message={t('computer.siteSettings.message')}
      onClose={closeDialog}
    >
      <Button label={t('common.close')} onPress={closeDialog} />
    </Dialog>
  );
}
