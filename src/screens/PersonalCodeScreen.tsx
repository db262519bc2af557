import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { ShareCodeView } from '../invites/ShareCodeView';
import type { RootScreenProps } from '../navigation/routes';
import { useScanAction } from '../scanner/useScanAction';
import { useCurrentUser } from '../state/useSession';
import { Avatar } from '../users/Avatar';
import { PERSON_AVATAR_SIZE } from '../users/PersonRow';
import { useContactCode, useResetContactCode } from '../users/useContactCode';

export function PersonalCodeScreen({ navigation }: RootScreenProps<'PersonalCode'>) {
  const { t } = useTranslation();
  const { id, displayName, avatarId } = useCurrentUser();
  const contactCode = useContactCode();
  const reset = useResetContactCode();
  const scanAction = useScanAction();
  return (
    <Screen>
      <ScreenHeader
        title={t('invites.personal.title')}
        onBack={navigation.goBack}
        actions={scanAction && <IconButton {...scanAction} />}
      />
      <ConnectionBanners />
      <ShareCodeView
        kind="personal"
        name={displayName}
        avatar={<Avatar id={id} name={displayName} photoId={avatarId} size={PERSON_AVATAR_SIZE} />}
        query={contactCode}
        onReset={reset.mutateAsync}
      />
    </Screen>
  );
}
