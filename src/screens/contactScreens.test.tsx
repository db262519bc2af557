import { fireEvent, screen } from '@testing-library/react-native';

import { createApiError, createProfile, createRoom } from '../../dev/testing/fixtures';
import { pressButton, renderChatApp } from '../../dev/testing/renderChatApp';

const LOOK_UP_ROUTE = 'POST /contacts/lookup';
const pim = createProfile({ id: 'u3', displayName: 'Pim' });

async function lookUpPhone(phone: string) {
  await pressButton('New chat');
  await pressButton('Add contact');
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  await pressButton('Find');
}

test('a look-up previews the person before adding them', async () => {
  const app = await renderChatApp({ routes: { [LOOK_UP_ROUTE]: () => pim } });

  await lookUpPhone('๐๘๑-๒๓๔-๕๖๗๙');

  expect(await screen.findByRole('heading', { name: 'Pim' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add to contacts' })).toBeEnabled();
  expect(app.backend.getRequests(LOOK_UP_ROUTE)).toMatchObject([
    { body: { phone: '+66812345679' } },
  ]);
});

test('editing the number hides the previous result', async () => {
  await renderChatApp({ routes: { [LOOK_UP_ROUTE]: () => pim } });
  await lookUpPhone('0812345679');
  await screen.findByRole('heading', { name: 'Pim' });

  fireEvent.changeText(screen.getByLabelText('Phone number'), '0812345670');

  expect(await screen.findByRole('button', { name: 'Find' })).toBeVisible();
  expect(screen.queryByText('Pim')).toBeNull();
});

test('an unknown number is explained', async () => {
  await renderChatApp({
    routes: { [LOOK_UP_ROUTE]: () => Promise.reject(createApiError('user_not_found')) },
  });

  await lookUpPhone('0812345679');

  expect(await screen.findByText('We couldn’t find this person on Nangan.')).toBeVisible();
});

test('an existing direct room opens offline', async () => {
  const app = await renderChatApp({ rooms: [createRoom({ type: 'direct', peerId: 'u2' })] });
  await pressButton('New chat');
  await screen.findByRole('button', { name: 'Lek' });
  await app.setOnline(false);

  await pressButton('Lek');

  expect(await screen.findByLabelText('Message')).toBeVisible();
});
