-- +goose Up
CREATE TABLE games (
  id            TEXT PRIMARY KEY REFERENCES messages (id),
  room_id       TEXT NOT NULL REFERENCES rooms (id),
  name          TEXT NOT NULL,
  variant       TEXT,
  status        TEXT NOT NULL,
  version       INTEGER NOT NULL,
  inviter_id    TEXT NOT NULL REFERENCES users (id),
  opponent_id   TEXT NOT NULL REFERENCES users (id),
  player_ids    TEXT NOT NULL,
  min_versions  TEXT NOT NULL,
  turn_user_ids TEXT,
  winner_id     TEXT REFERENCES users (id),
  end_reason    TEXT,
  rematch_id    TEXT REFERENCES games (id) ON DELETE SET NULL,
  changed_at    INTEGER NOT NULL,
  state         TEXT NOT NULL
) STRICT;
CREATE INDEX games_by_room ON games (room_id, status);
CREATE INDEX games_by_rematch ON games (rematch_id) WHERE rematch_id IS NOT NULL;
