import { fireEvent, screen } from '@testing-library/react-native';

import { createMember, createProfile, createRoom } from '../../dev/testing/fixtures';
import { pressButton, renderChatApp, renderRoom } from '../../dev/testing/renderChatApp';

const contacts = [createProfile(), createProfile({ id: 'u3', displayName: 'Pim' })];

async function selectContact(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function openGroupNameForm() {
  await pressButton('New chat');
  await pressButton('New group');
  await selectContact('Lek');
  await pressButton('Next');
}

// On real timers, lists and animations update at an arbitrary point outside `act`.
jest.useFakeTimers();

test('the selection survives a search', async () => {
  await renderChatApp({ contacts });
  await pressButton('New chat');
  await pressButton('New group');
  await selectContact('Lek');

  fireEvent.changeText(screen.getByLabelText('Search contacts'), 'pim');
  await selectContact('Pim');

  expect(screen.getByText('2 selected · up to 199')).toBeVisible();
});

test('choosing members can be skipped in favour of the QR code', async () => {
  await renderChatApp({ contacts });
  await pressButton('New chat');
  await pressButton('New group');

  await pressButton('Invite by QR code instead');

  expect(await screen.findByText(/QR code that your crew scans/)).toBeVisible();
});

test('a group needs a name', async () => {
  await renderChatApp();
  await openGroupNameForm();

  fireEvent.changeText(screen.getByLabelText('Group name'), '  ');
  await pressButton('Create group');

  expect(await screen.findByText('Enter a group name.')).toBeVisible();
});

test('creating a group offline gives the cause and keeps the name', async () => {
  const app = await renderChatApp();
  await openGroupNameForm();
  await app.setOnline(false);

  fireEvent.changeText(screen.getByLabelText('Group name'), 'ชั้น ๒');
  await pressButton('Create group');

  expect(await screen.findByText('No connection. Check your signal and try again.')).toBeVisible();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('ชั้น ๒');
});

test('the selection stops at 200 members', async () => {
  const members = Array.from({ length: 199 }, (_, index) => createMember({ userId: `m${index}` }));
  await renderRoom({ contacts, members: { r1: members } });
  await pressButton('Chat info');
  await pressButton('Add members');

  await selectContact('Lek');

  expect(screen.getByText('The group is full. It holds 200 members.')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Pim' })).toBeDisabled();
});

test('a member is offered no admin action', async () => {
  await renderRoom({
    rooms: [createRoom({ role: 'member' })],
    members: { r1: [createMember({ role: 'admin' })] },
  });
  await pressButton('Chat info');
  await pressButton('Lek, Admin');

  await screen.findByRole('button', { name: 'Send a message' });
  expect(
    screen.queryByText(/Add members|Rename group|Remove as admin|Remove from group/)
  ).toBeNull();
});

test('leaving offline gives the cause in the dialog', async () => {
  const app = await renderRoom();
  await pressButton('Chat info');
  await app.setOnline(false);

  await pressButton('Leave group');
  await pressButton('Leave');

  expect(await screen.findByText('Leave “Tower B”?')).toBeOnTheScreen();
  expect(await screen.findAllByText('No connection. Check your signal and try again.')).not.toEqual(
    []
  );
});
