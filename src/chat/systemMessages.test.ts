import { createMessage } from '../../dev/testing/fixtures';
import type { SystemEvent, SystemEventCode } from '../api/types';
import { createI18n } from '../i18n/createI18n';
import type { Language } from '../i18n/language';
import { formatSystemMessage } from './systemMessages';

function formatEvent(system: SystemEvent, language: Language = 'en') {
  const message = createMessage({ kind: 'system', senderId: 'Lek', system });
  const userNames = { currentUserId: 'me', profiles: {}, getName: (userId: string) => userId };
  return formatSystemMessage(message, userNames, createI18n(language).t);
}

test('names the current user first and counts the targets past three', () => {
  const userIds = ['Pim', 'Arun', 'Mali', 'Niran', 'me'];
  expect(formatEvent({ code: 'members_added', userIds })).toBe(
    'Lek added you, Pim, Arun and 2 others'
  );
});

test('writes the sentence in Thai', () => {
  expect(formatEvent({ code: 'member_removed', userIds: ['มะลิ'] }, 'th')).toBe(
    'Lek นำ มะลิ ออกจากกลุ่ม'
  );
});

test('writes the Thai pronoun without spaces', () => {
  expect(formatEvent({ code: 'members_added', userIds: ['me'] }, 'th')).toBe('Lek เพิ่มคุณเข้ากลุ่ม');
});

test('keeps translation syntax in a group name as text', () => {
  const name = 'M&E {{actor}} $t(chat.you)';
  expect(formatEvent({ code: 'group_renamed', name })).toBe(`Lek renamed the group to “${name}”`);
});

test('uses a generic sentence for an unknown code', () => {
  expect(formatEvent({ code: 'future_event' as SystemEventCode })).toBe('The group was updated');
});
