-- +goose Up
CREATE TABLE users (
  id             TEXT PRIMARY KEY,
  email          TEXT NOT NULL UNIQUE,
  email_verified INTEGER NOT NULL,
  password_hash  TEXT NOT NULL,
  phone          TEXT UNIQUE,
  display_name   TEXT NOT NULL,
  status         TEXT NOT NULL,
  language       TEXT NOT NULL,
  version        INTEGER NOT NULL,
  created_at     INTEGER NOT NULL
) STRICT;

CREATE TABLE devices (
  id             TEXT PRIMARY KEY,
  user_id        TEXT NOT NULL REFERENCES users (id),
  token_hash     TEXT NOT NULL UNIQUE,
  name           TEXT NOT NULL,
  platform       TEXT NOT NULL,
  last_active_at INTEGER NOT NULL
) STRICT;
CREATE INDEX devices_by_user ON devices (user_id);

CREATE TABLE email_tokens (
  token_hash TEXT PRIMARY KEY,
  user_id    TEXT NOT NULL REFERENCES users (id),
  purpose    TEXT NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX email_tokens_by_user ON email_tokens (user_id);

CREATE TABLE phone_challenges (
  user_id              TEXT PRIMARY KEY REFERENCES users (id),
  phone                TEXT NOT NULL,
  code                 TEXT NOT NULL,
  failed_attempt_count INTEGER NOT NULL,
  expires_at           INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
