-- +goose Up
ALTER TABLE messages ADD COLUMN voice TEXT;
ALTER TABLE messages ADD COLUMN reactions TEXT;
ALTER TABLE messages ADD COLUMN edited_at INTEGER;
-- The messages that the purge of another user may have to rewrite, and that can be an unread mention.
CREATE INDEX messages_naming_users ON messages (room_id, seq) WHERE mentions IS NOT NULL OR reactions IS NOT NULL;

-- The normalized text and file names of each message, one to a line, clustered by room.
CREATE TABLE message_texts (
  room_id    TEXT NOT NULL,
  seq        INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  text       TEXT NOT NULL,
  PRIMARY KEY (room_id, seq)
) STRICT, WITHOUT ROWID;

-- Consecutive ranges of message_texts, each with a Bloom filter of its n-grams.
CREATE TABLE message_segments (
  room_id   TEXT NOT NULL,
  first_seq INTEGER NOT NULL,
  last_seq  INTEGER NOT NULL,
  oldest_at INTEGER NOT NULL,
  newest_at INTEGER NOT NULL,
  bits      BLOB NOT NULL,
  PRIMARY KEY (room_id, last_seq)
) STRICT;
CREATE INDEX message_segments_by_time ON message_segments (room_id, newest_at, oldest_at);
