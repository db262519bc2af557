import { screen } from '@testing-library/react-native';

import { createMember, createMessage, createRoom } from '../../dev/testing/fixtures';
import { renderRoom } from '../../dev/testing/renderChatApp';
import { createHandover } from '../../dev/testing/workFixtures';
import type { Role } from '../api/types';
import { handovers } from '../i18n/en/handovers';

jest.useFakeTimers();

const reassignButton = { name: handovers.actions.reassign };

async function renderDeclinedHandover(role: Role, memberIds: string[]) {
  const handover = createHandover({ state: 'declined', assigneeId: 'u3', assigneeActions: [] });
  await renderRoom({
    rooms: [createRoom({ role, lastReadSeq: 1 })],
    messages: { r1: [createMessage({ kind: 'handover', handover })] },
    members: { r1: memberIds.map(userId => createMember({ userId })) },
  });
  await screen.findByText(handover.title);
}

test('an admin can reassign a handover whose sender has left', async () => {
  await renderDeclinedHandover('admin', ['me', 'u3']);

  expect(await screen.findByRole('button', reassignButton)).toBeVisible();
});

test.each([
  ['an admin while the sender is a member', 'admin', ['me', 'u2', 'u3']],
  ['a member after the sender has left', 'member', ['me', 'u3']],
] as const)('Reassign is not offered to %s', async (_description, role, memberIds) => {
  await renderDeclinedHandover(role, [...memberIds]);

  await expect(screen.findByRole('button', reassignButton)).rejects.toThrow('Unable to find');
});
