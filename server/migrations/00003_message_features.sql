-- +goose Up
ALTER TABLE devices ADD COLUMN push_token TEXT NOT NULL DEFAULT '';
CREATE INDEX devices_by_push_token ON devices (push_token) WHERE push_token <> '';
ALTER TABLE rooms ADD COLUMN pinned_message_id TEXT REFERENCES messages (id);

ALTER TABLE messages ADD COLUMN mentions TEXT;
ALTER TABLE messages ADD COLUMN links TEXT;
ALTER TABLE messages ADD COLUMN reply_to_id TEXT REFERENCES messages (id);
ALTER TABLE messages ADD COLUMN marked_by TEXT REFERENCES users (id);
ALTER TABLE messages ADD COLUMN marked_at INTEGER;
ALTER TABLE messages ADD COLUMN deleted_for_all INTEGER NOT NULL DEFAULT 0;
ALTER TABLE messages ADD COLUMN is_forwarded INTEGER NOT NULL DEFAULT 0;
CREATE INDEX messages_by_reply_target ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;

CREATE TABLE hidden_messages (
  message_id TEXT NOT NULL REFERENCES messages (id),
  user_id    TEXT NOT NULL REFERENCES users (id),
  -- Set when a block withheld the message, which then gives the user no task either.
  is_withheld INTEGER NOT NULL,
  PRIMARY KEY (message_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX hidden_messages_by_user ON hidden_messages (user_id);

CREATE TABLE important_acks (
  message_id     TEXT NOT NULL REFERENCES messages (id),
  user_id        TEXT NOT NULL REFERENCES users (id),
  room_id        TEXT NOT NULL REFERENCES rooms (id),
  confirmed_at   INTEGER,
  received_at    INTEGER,
  notified_at    INTEGER NOT NULL,
  reminder_count INTEGER NOT NULL,
  remind_at      INTEGER,
  PRIMARY KEY (message_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX important_acks_by_recipient ON important_acks (user_id, room_id, received_at);
CREATE INDEX important_acks_by_due_time ON important_acks (remind_at) WHERE remind_at IS NOT NULL;

-- Every unread message of a member, for counts and notifications.
CREATE VIEW unread_messages AS
SELECT memberships.user_id, messages.room_id, messages.id, messages.seq, messages.created_at,
  messages.mentions IS NOT NULL AND NOT messages.is_forwarded AND EXISTS (
    SELECT 1 FROM json_each(messages.mentions)
    WHERE value ->> 'userId' IN (memberships.user_id, 'everyone')
  ) AS is_mention
FROM memberships
JOIN messages ON messages.room_id = memberships.room_id AND messages.seq > memberships.last_read_seq
WHERE messages.sender_id <> memberships.user_id AND messages.kind <> 'system' AND NOT messages.deleted_for_all
  AND NOT EXISTS (SELECT 1 FROM hidden_messages WHERE message_id = messages.id AND user_id = memberships.user_id);
