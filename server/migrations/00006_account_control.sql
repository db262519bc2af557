-- +goose Up
ALTER TABLE users ADD COLUMN contact_code TEXT;
ALTER TABLE users ADD COLUMN is_suspended INTEGER NOT NULL DEFAULT 0;
ALTER TABLE users ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0;
CREATE UNIQUE INDEX users_by_contact_code ON users (contact_code) WHERE contact_code IS NOT NULL;

ALTER TABLE rooms ADD COLUMN invite_code TEXT;
CREATE UNIQUE INDEX rooms_by_invite_code ON rooms (invite_code) WHERE invite_code IS NOT NULL;

CREATE TABLE blocks (
  blocker_id TEXT NOT NULL REFERENCES users (id),
  blocked_id TEXT NOT NULL REFERENCES users (id),
  direct_key TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);
CREATE INDEX blocks_by_direct_key ON blocks (direct_key);

-- The direct rooms that a block hides from the blocker.
CREATE VIEW hidden_rooms AS
SELECT blocker_id AS user_id, rooms.id AS room_id FROM blocks JOIN rooms USING (direct_key);

CREATE TABLE reports (
  id             TEXT PRIMARY KEY,
  reporter_id    TEXT NOT NULL REFERENCES users (id),
  target_user_id TEXT NOT NULL REFERENCES users (id),
  message_id     TEXT REFERENCES messages (id),
  message_text   TEXT NOT NULL,
  reason         TEXT NOT NULL,
  note           TEXT NOT NULL,
  created_at     INTEGER NOT NULL,
  resolved_at    INTEGER
) STRICT;

-- Keeps the files of a reported message until the report is resolved. It grants no access.
CREATE TABLE report_attachments (
  report_id     TEXT NOT NULL REFERENCES reports (id),
  attachment_id TEXT NOT NULL REFERENCES attachments (id),
  PRIMARY KEY (attachment_id, report_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE desktop_links (
  token_hash         TEXT PRIMARY KEY,
  secret_hash        TEXT NOT NULL,
  device_name        TEXT NOT NULL,
  approver_device_id TEXT REFERENCES devices (id) ON DELETE CASCADE,
  expires_at         INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX desktop_links_by_approver ON desktop_links (approver_device_id);

-- Devices that an operator command has signed out, until the server has closed their sockets.
CREATE TABLE pending_disconnects (device_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

-- Deleted accounts whose content is not erased yet.
CREATE TABLE pending_purges (user_id TEXT PRIMARY KEY REFERENCES users (id)) STRICT, WITHOUT ROWID;
