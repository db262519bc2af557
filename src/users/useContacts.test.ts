import { act } from '@testing-library/react-native';

import { createProfile } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useAddContact, useContacts } from './useContacts';

jest.useFakeTimers();

test('an added contact shows without a socket event', async () => {
  const { backend, result } = await renderHookWithApp(() => ({
    contacts: useContacts(),
    add: useAddContact(),
  }));
  await flushUpdates();
  const profile = createProfile();
  backend.setRoute(
    'PUT /contacts/u2',
    () => backend.data.addUserChange({ type: 'contact:update', entityId: 'u2', profile }).profile
  );

  await act(() => result.current.add.mutateAsync('u2'));
  await flushUpdates();

  expect(result.current.contacts.data).toEqual([profile]);
});

test("a contact's new name shows live", async () => {
  const { backend, result } = await renderHookWithApp(useContacts, { contacts: [createProfile()] });
  await flushUpdates();
  const profile = createProfile({ displayName: 'ช่างเล็ก', version: 2 });

  backend.emit(backend.data.addUserChange({ type: 'profile:update', entityId: 'u2', profile }));
  await flushUpdates();

  expect(result.current.data).toEqual([profile]);
});
