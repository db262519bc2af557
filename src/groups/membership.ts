import type { Member, Room } from '../api/types';

export function canManageGroup(room: Room): boolean {
  return room.type === 'group' && room.role === 'admin';
}

/** Returns the current user, then the admins, then the rest, each in their order of joining. */
export function sortMembers(members: Member[], currentUserId: string): Member[] {
  const others = members.filter(member => member.userId !== currentUserId);
  return [
    ...members.filter(member => member.userId === currentUserId),
    ...others.filter(member => member.role === 'admin'),
    ...others.filter(member => member.role !== 'admin'),
  ];
}

/** Returns the translation key that explains what happens when the current user leaves `room`. */
export function getLeaveMessageKey(room: Room, members: Member[]) {
  if (room.memberCount === 1) return 'groups.leave.lastMemberMessage';
  const adminCount = members.filter(member => member.role === 'admin').length;
  return room.role === 'admin' && adminCount === 1
    ? 'groups.leave.lastAdminMessage'
    : 'groups.leave.message';
}
