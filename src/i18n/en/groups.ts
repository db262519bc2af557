export const groups = {
  newGroup: 'New group',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  members: 'Members',
  admin: 'Admin',
  mute: 'Mute notifications',
  name: {
    label: 'Group name',
    hint: 'For example, the site, floor or trade.',
    required: 'Enter a group name.',
    create: 'Create group',
    inviteHint: 'Next you get a QR code that your crew scans to join.',
    rename: 'Rename group',
  },
  picker: {
    selectedCount: '{{count}} selected · up to {{limit}}',
    deselect: 'Deselect {{name}}',
    alreadyMember: 'Already in the group',
    full: 'The group is full. It holds {{limit}} members.',
    next: 'Next',
    skip: 'Invite by QR code instead',
    addMembers: 'Add members',
    add: 'Add to group',
  },
  promote: {
    action: 'Make admin',
    title: 'Make {{name}} an admin?',
    message: 'Admins can add and remove members, change roles and rename the group.',
  },
  demote: {
    action: 'Remove as admin',
    title: 'Remove {{name}} as admin?',
    message: 'They stay in the group as a member.',
  },
  remove: {
    action: 'Remove from group',
    title: 'Remove {{name}} from the group?',
    message:
      'They lose access to this chat and its messages straight away. The group’s invite link and QR code change too, so the old ones stop working.',
  },
  leave: {
    action: 'Leave group',
    title: 'Leave “{{name}}”?',
    message: 'You lose access to this chat and its messages until an admin adds you again.',
    lastAdminMessage:
      'You lose access to this chat. You are its only admin, so the longest-standing member takes over.',
    lastMemberMessage: 'You are the last member, so nobody can open this chat again.',
    confirm: 'Leave',
  },
};
