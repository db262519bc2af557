import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { GroupNameForm } from '../groups/GroupNameForm';
import type { RootScreenProps } from '../navigation/routes';
import { useCreateRoom } from '../rooms/useRoomMutations';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { useCurrentUser } from '../state/useSession';
import { PersonRow } from '../users/PersonRow';

export function NameGroupScreen({ navigation, route }: RootScreenProps<'NameGroup'>) {
  const { memberIds } = route.params;
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const createRoom = useCreateRoom();
  const { openRoom } = useRoomNavigation();
  const hasOtherMembers = memberIds.length > 0;

  function openGroup(roomId: string) {
    openRoom(roomId);
    if (!hasOtherMembers) navigation.navigate('GroupInvite', { roomId });
  }

  return (
    <Screen>
      <ScreenHeader title={t('groups.newGroup')} onBack={navigation.goBack} />
      <GroupNameForm
        submitLabel={t('groups.name.create')}
        onSubmit={name => createRoom.mutateAsync({ type: 'group', name, memberIds })}
        onSaved={room => openGroup(room.id)}
      >
        <Section title={t('groups.memberCount', { count: memberIds.length + 1 })}>
          <Card divided>
            <PersonRow userId={currentUser.id} subtitle={t('chat.you')} value={t('groups.admin')} />
            {memberIds.map(userId => (
              <PersonRow key={userId} userId={userId} />
            ))}
          </Card>
        </Section>
        {!hasOtherMembers && <Text color="textMuted">{t('groups.name.inviteHint')}</Text>}
      </GroupNameForm>
    </Screen>
  );
}
