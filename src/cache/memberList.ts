import type { RoomChange, Schemas } from '../api/types';

/** A room's members, longest-standing first. */
export type MemberList = Omit<Schemas['MemberList'], 'users'>;

export function applyMemberChange(list: MemberList, change: RoomChange): MemberList {
  if (change.type !== 'member:update') {
    return list;
  }
  const { entityId, member } = change;
  if (!member) {
    return { ...list, members: list.members.filter(({ userId }) => userId !== entityId) };
  }
  const members = list.members.map(other => (other.userId === entityId ? member : other));
  if (!members.includes(member)) {
    members.push(member);
  }
  members.sort((first, second) => Date.parse(first.joinedAt) - Date.parse(second.joinedAt));
  return { ...list, members };
}
