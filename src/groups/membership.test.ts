import { createMember, createRoom } from '../../dev/testing/fixtures';
import { getLeaveMessageKey, sortMembers } from './membership';

const ownAdmin = createMember({ userId: 'me', role: 'admin' });

test('lists the current user, then admins, then members', () => {
  const members = [
    createMember({ userId: 'member' }),
    createMember({ userId: 'admin', role: 'admin' }),
    createMember({ userId: 'me' }),
  ];
  expect(sortMembers(members, 'me').map(member => member.userId)).toEqual([
    'me',
    'admin',
    'member',
  ]);
});

test.each([
  ['groups.leave.lastMemberMessage', [ownAdmin]],
  ['groups.leave.lastAdminMessage', [ownAdmin, createMember()]],
  ['groups.leave.message', [ownAdmin, createMember({ role: 'admin' })]],
])('explains leaving with %s', (expectedKey, members) => {
  const room = createRoom({ memberCount: members.length });
  expect(getLeaveMessageKey(room, members)).toBe(expectedKey);
});
