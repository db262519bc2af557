import { screen } from '@testing-library/react-native';

import { createAttachment } from '../../dev/testing/fixtures';
import { pressButton, renderRoom } from '../../dev/testing/renderChatApp';
import { createChecklistItem } from '../../dev/testing/workFixtures';

jest.useFakeTimers();

async function openItemSheet(doneBy: string) {
  const item = createChecklistItem({
    done: true,
    doneBy,
    doneAt: '2026-03-01T02:00:00Z',
    photo: createAttachment(),
  });
  await renderRoom({ checklists: { r1: [item] } });
  await pressButton('Chat info');
  await pressButton(/^Checklist/);
  await pressButton('Options for Item 1');
}

test('the member who ticked an item can remove its photo', async () => {
  await openItemSheet('me');

  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeVisible();
});

test('the photo of an item that another member ticked cannot be changed', async () => {
  await openItemSheet('u2');

  expect(await screen.findByText(/^Only the person who ticked/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
});

test('the photo of an item that another member ticked opens from its options', async () => {
  await openItemSheet('u2');

  await pressButton('View photo');

  expect(await screen.findByRole('heading', { name: 'Photo' })).toBeVisible();
});
