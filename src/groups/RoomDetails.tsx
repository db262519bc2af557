import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member, Room } from '../api/types';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import { SectionLabel } from '../components/SectionLabel';
import { VirtualList } from '../components/VirtualList';
import { getRoomTitle } from '../rooms/roomTitle';
import { useMembers } from '../rooms/useRooms';
import { spacing } from '../theme';
import { IdentitySummary } from '../users/IdentitySummary';
import { PERSON_AVATAR_SIZE, PersonRow } from '../users/PersonRow';
import { useUserNames } from '../users/useUserNames';
import { MemberSheet } from './MemberSheet';
import { sortMembers } from './membership';
import { RoomActions } from './RoomActions';
import { RoomPhoto } from './RoomPhoto';
import { RoomTools } from './RoomTools';

interface RoomDetailsProps {
  room: Room;
}

/** A room's identity, actions and members. */
export function RoomDetails({ room }: RoomDetailsProps) {
  const { t } = useTranslation();
  const userNames = useUserNames();
  const { data: members = [], error, refetch } = useMembers(room.id);
  const [selectedMember, setSelectedMember] = useState<Member>();
  const title = getRoomTitle(room, userNames);
  const isGroup = room.type === 'group';

  function renderMember(member: Member) {
    const isSelf = member.userId === userNames.currentUserId;
    return (
      <PersonRow
        userId={member.userId}
        subtitle={isSelf ? t('chat.you') : undefined}
        value={isGroup && member.role === 'admin' ? t('groups.admin') : undefined}
        chevron={!isSelf}
        onPress={isSelf ? undefined : () => setSelectedMember(member)}
      />
    );
  }

  return (
    <>
      <VirtualList
        data={sortMembers(members, userNames.currentUserId)}
        keyExtractor={member => member.userId}
        renderItem={({ item }) => renderMember(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <IdentitySummary
              avatar={<RoomPhoto room={room} title={title} />}
              name={title}
              caption={isGroup ? t('groups.memberCount', { count: room.memberCount }) : undefined}
            />
            <RoomTools roomId={room.id} />
            <RoomActions room={room} members={members} />
            <SectionLabel style={styles.label}>{t('groups.members')}</SectionLabel>
          </>
        }
        ListEmptyComponent={
          error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <ListSkeleton avatarSize={PERSON_AVATAR_SIZE} />
          )
        }
      />
      <MemberSheet
        room={room}
        member={selectedMember}
        onClose={() => setSelectedMember(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xl, marginBottom: spacing.xs, marginHorizontal: spacing.lg },
});
