import { createProfile } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useProfile, useProfiles } from './useProfiles';

jest.useFakeTimers();

test('a deleted account is named "Deleted user"', async () => {
  const { result } = await renderHookWithApp(
    () => [useProfile('u2')?.displayName, useProfiles().u2?.displayName],
    { contacts: [createProfile({ displayName: '', deleted: true })] }
  );
  await flushUpdates();

  expect(result.current).toEqual(['Deleted user', 'Deleted user']);
});
