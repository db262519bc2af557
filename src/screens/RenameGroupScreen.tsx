import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { GroupNameForm } from '../groups/GroupNameForm';
import type { RootScreenProps } from '../navigation/routes';
import { useRenameRoom } from '../rooms/useRoomMutations';

export function RenameGroupScreen({ navigation, route }: RootScreenProps<'RenameGroup'>) {
  const { t } = useTranslation();
  const renameRoom = useRenameRoom(route.params.roomId);
  return (
    <Screen>
      <ScreenHeader title={t('groups.name.rename')} onBack={navigation.goBack} />
      <GroupNameForm
        initialName={route.params.name}
        submitLabel={t('common.save')}
        onSubmit={name => renameRoom.mutateAsync(name)}
      />
    </Screen>
  );
}
