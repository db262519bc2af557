import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../components/ListSkeleton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useCloseScreen } from '../components/useCloseScreen';
import { MemberPicker } from '../groups/MemberPicker';
import { getErrorMessage } from '../i18n/errors';
import type { RootScreenProps } from '../navigation/routes';
import { RoomErrorState } from '../rooms/RoomErrorState';
import { useAddMembers } from '../rooms/useRoomMutations';
import { useMembers } from '../rooms/useRooms';

export function AddMembersScreen({ navigation, route }: RootScreenProps<'AddMembers'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const { data: members, error, refetch } = useMembers(roomId);
  const closeScreen = useCloseScreen();
  const addMembers = useAddMembers(roomId);
  const title = t('groups.picker.addMembers');

  if (!members) {
    return (
      <Screen>
        <ScreenHeader title={title} onBack={navigation.goBack} />
        {error ? <RoomErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen>
      <MemberPicker
        title={title}
        memberIds={members.map(member => member.userId)}
        submitLabel={t('groups.picker.add')}
        isSubmitting={addMembers.isPending}
        errorMessage={addMembers.error ? getErrorMessage(addMembers.error, t) : undefined}
        onSubmit={userIds => addMembers.mutate(userIds, { onSuccess: closeScreen })}
      />
    </Screen>
  );
}
