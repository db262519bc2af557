-- +goose Up
CREATE TABLE attachments (
  id             TEXT PRIMARY KEY,
  sha256         TEXT NOT NULL UNIQUE,
  kind           TEXT NOT NULL,
  mime           TEXT NOT NULL,
  bytes          INTEGER NOT NULL,
  width          INTEGER,
  height         INTEGER,
  duration_sec   INTEGER,
  purge_check_at INTEGER
) STRICT;
CREATE INDEX attachments_by_purge_check ON attachments (purge_check_at) WHERE purge_check_at IS NOT NULL;

CREATE TABLE uploads (
  attachment_id TEXT NOT NULL REFERENCES attachments (id),
  user_id       TEXT NOT NULL REFERENCES users (id),
  name          TEXT NOT NULL,
  expires_at    INTEGER NOT NULL,
  PRIMARY KEY (attachment_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX uploads_by_user ON uploads (user_id);

CREATE TABLE attachment_references (
  owner_id      TEXT NOT NULL,
  position      INTEGER NOT NULL,
  room_id       TEXT REFERENCES rooms (id),
  attachment_id TEXT NOT NULL REFERENCES attachments (id),
  poster_id     TEXT REFERENCES attachments (id),
  kind          TEXT NOT NULL,
  name          TEXT NOT NULL,
  PRIMARY KEY (owner_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX attachment_references_by_attachment ON attachment_references (attachment_id);
CREATE INDEX attachment_references_by_poster ON attachment_references (poster_id) WHERE poster_id IS NOT NULL;

-- The attachments that a deleted message had, whose copies its change tells devices to remove.
CREATE TABLE deleted_attachments (
  message_id    TEXT NOT NULL REFERENCES messages (id),
  attachment_id TEXT NOT NULL,
  PRIMARY KEY (message_id, attachment_id)
) STRICT, WITHOUT ROWID;

-- These repeat a row of attachment_references, so that loading a profile or a room needs no join.
ALTER TABLE users ADD COLUMN avatar_id TEXT;
ALTER TABLE rooms ADD COLUMN photo_id TEXT;

CREATE INDEX messages_with_attachments ON messages (room_id, seq) WHERE kind IN ('media', 'file');
CREATE INDEX messages_with_links ON messages (room_id, seq) WHERE links IS NOT NULL;
