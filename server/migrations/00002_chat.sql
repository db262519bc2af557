-- +goose Up
CREATE TABLE contacts (
  owner_id   TEXT NOT NULL REFERENCES users (id),
  contact_id TEXT NOT NULL REFERENCES users (id),
  added_at   INTEGER NOT NULL,
  PRIMARY KEY (owner_id, contact_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX contacts_by_contact ON contacts (contact_id);

CREATE TABLE rooms (
  id         TEXT PRIMARY KEY,
  type       TEXT NOT NULL,
  name       TEXT,
  direct_key TEXT UNIQUE,
  created_by TEXT NOT NULL REFERENCES users (id),
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE memberships (
  room_id       TEXT NOT NULL REFERENCES rooms (id),
  user_id       TEXT NOT NULL REFERENCES users (id),
  role          TEXT NOT NULL,
  muted         INTEGER NOT NULL,
  last_read_seq INTEGER NOT NULL,
  joined_at     INTEGER NOT NULL,
  PRIMARY KEY (room_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX memberships_by_user ON memberships (user_id);

CREATE TABLE room_participants (
  user_id TEXT NOT NULL REFERENCES users (id),
  room_id TEXT NOT NULL REFERENCES rooms (id),
  PRIMARY KEY (user_id, room_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE messages (
  id                TEXT PRIMARY KEY,
  room_id           TEXT NOT NULL REFERENCES rooms (id),
  seq               INTEGER NOT NULL,
  sender_id         TEXT NOT NULL REFERENCES users (id),
  client_message_id TEXT,
  kind              TEXT NOT NULL,
  text              TEXT,
  system            TEXT,
  created_at        INTEGER NOT NULL,
  UNIQUE (room_id, seq),
  UNIQUE (sender_id, client_message_id)
) STRICT;

CREATE TABLE room_changes (
  room_id   TEXT NOT NULL REFERENCES rooms (id),
  seq       INTEGER NOT NULL,
  type      TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  PRIMARY KEY (room_id, seq)
) STRICT, WITHOUT ROWID;

CREATE TABLE user_changes (
  user_id   TEXT NOT NULL REFERENCES users (id),
  seq       INTEGER NOT NULL,
  type      TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  PRIMARY KEY (user_id, seq)
) STRICT, WITHOUT ROWID;
