import { createAttachment, createMessage } from '../../dev/testing/fixtures';
import type { Message, RoomChange } from '../api/types';
import { isInCategory, lacksEditedLink } from './mediaList';

const LINK = { url: 'https://example.org' } as Message['links'][number];
const EDITED_MESSAGE = createMessage({
  id: 'm1',
  seq: 1,
  links: [LINK],
  editedAt: '2027-01-09T03:00:00Z',
});
const EDIT: RoomChange = {
  log: 'room',
  type: 'message:update',
  roomId: 'r1',
  seq: 2,
  entityId: 'm1',
  message: EDITED_MESSAGE,
  users: [],
};

test('a voice message is not among the files', () => {
  const message = createMessage({
    kind: 'voice',
    attachments: [createAttachment({ kind: 'file' })],
  });

  expect(isInCategory(message, 'files')).toBe(false);
});

test.each([
  { name: 'an unlisted message outdates', messages: [], seq: 1, expected: true },
  {
    name: 'a listed message does not outdate',
    messages: [EDITED_MESSAGE],
    seq: 1,
    expected: false,
  },
  { name: 'a message before the snapshot does not outdate', messages: [], seq: 2, expected: false },
])('an edit of $name the links', ({ messages, seq, expected }) => {
  expect(lacksEditedLink({ messages, seq, hasMore: false }, [EDIT])).toBe(expected);
});
