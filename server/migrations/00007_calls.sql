-- +goose Up
CREATE TABLE calls (
  id           TEXT PRIMARY KEY REFERENCES messages (id),
  room_id      TEXT NOT NULL REFERENCES rooms (id),
  state        TEXT NOT NULL,
  version      INTEGER NOT NULL,
  started_by   TEXT NOT NULL REFERENCES users (id),
  callee_id    TEXT REFERENCES users (id),
  started_at   INTEGER NOT NULL,
  answered_at  INTEGER,
  ended_at     INTEGER,
  participants TEXT,
  attendee_ids TEXT
) STRICT;
CREATE UNIQUE INDEX live_calls_by_room ON calls (room_id) WHERE ended_at IS NULL;

-- Changes with calls.participants in one transaction, so that loading a profile needs no join.
ALTER TABLE users ADD COLUMN is_on_call INTEGER NOT NULL DEFAULT 0;
