-- +goose Up
CREATE TABLE handovers (
  message_id    TEXT PRIMARY KEY REFERENCES messages (id),
  title         TEXT NOT NULL,
  details       TEXT NOT NULL,
  details_links TEXT,
  assignee_id   TEXT NOT NULL REFERENCES users (id),
  due_at        INTEGER,
  state         TEXT NOT NULL
) STRICT;
CREATE INDEX handovers_by_assignee ON handovers (assignee_id, state);

CREATE TABLE handover_steps (
  id             TEXT PRIMARY KEY,
  message_id     TEXT NOT NULL REFERENCES handovers (message_id) ON DELETE CASCADE,
  seq            INTEGER NOT NULL,
  type           TEXT NOT NULL,
  user_id        TEXT NOT NULL REFERENCES users (id),
  client_step_id TEXT,
  assignee_id    TEXT REFERENCES users (id),
  note           TEXT,
  tapped_at      INTEGER NOT NULL,
  received_at    INTEGER NOT NULL,
  UNIQUE (message_id, user_id, client_step_id)
) STRICT;
CREATE INDEX handover_steps_by_user ON handover_steps (user_id);

CREATE TABLE approvals (
  message_id        TEXT PRIMARY KEY REFERENCES messages (id),
  subject           TEXT NOT NULL,
  description       TEXT NOT NULL,
  description_links TEXT,
  state             TEXT NOT NULL,
  closed_at         INTEGER
) STRICT;

CREATE TABLE approvers (
  message_id TEXT NOT NULL REFERENCES approvals (message_id) ON DELETE CASCADE,
  user_id    TEXT NOT NULL REFERENCES users (id),
  position   INTEGER NOT NULL,
  decision   TEXT,
  comment    TEXT,
  decided_at INTEGER,
  PRIMARY KEY (message_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX approvers_by_user ON approvers (user_id, decision);

CREATE INDEX important_messages_by_sender ON messages (sender_id) WHERE marked_by IS NOT NULL;
CREATE INDEX important_messages_by_marker ON messages (marked_by) WHERE marked_by IS NOT NULL;
CREATE INDEX important_messages_by_room ON messages (room_id, seq) WHERE marked_by IS NOT NULL;
-- A card keeps this flag after its deletion, so that a decided approval stays in the records.
ALTER TABLE messages ADD COLUMN is_card INTEGER NOT NULL DEFAULT 0;
CREATE INDEX card_messages_by_room ON messages (room_id, seq) WHERE is_card;
CREATE INDEX card_messages_by_sender ON messages (sender_id) WHERE is_card;

-- The first run of a room's checklist has the room's ID.
ALTER TABLE rooms ADD COLUMN checklist_run_id TEXT;

CREATE TABLE checklist_runs (
  id         TEXT PRIMARY KEY,
  room_id    TEXT NOT NULL REFERENCES rooms (id),
  seq        INTEGER NOT NULL,
  state      TEXT NOT NULL,
  reset_by   TEXT NOT NULL REFERENCES users (id),
  created_at INTEGER NOT NULL,
  UNIQUE (room_id, seq)
) STRICT;

CREATE TABLE checklist_items (
  id           TEXT PRIMARY KEY,
  room_id      TEXT NOT NULL REFERENCES rooms (id),
  ended_run_id TEXT REFERENCES checklist_runs (id),
  text         TEXT NOT NULL,
  position     INTEGER NOT NULL,
  done_by      TEXT REFERENCES users (id),
  done_at      INTEGER,
  received_at  INTEGER,
  photo_by     TEXT REFERENCES users (id)
) STRICT;
CREATE INDEX checklist_items_by_run ON checklist_items (ended_run_id, room_id, position);
CREATE INDEX checklist_items_by_photo_author ON checklist_items (photo_by) WHERE photo_by IS NOT NULL;

-- The applied requests that carried a client's ID, with the entity that each created or changed.
CREATE TABLE client_requests (
  user_id           TEXT NOT NULL REFERENCES users (id),
  client_request_id TEXT NOT NULL,
  entity_id         TEXT NOT NULL,
  PRIMARY KEY (user_id, client_request_id)
) STRICT, WITHOUT ROWID;

-- body comes last, so that a search does not read its overflow pages.
CREATE TABLE notes (
  id          TEXT PRIMARY KEY,
  room_id     TEXT NOT NULL REFERENCES rooms (id),
  author_id   TEXT NOT NULL REFERENCES users (id),
  version     INTEGER NOT NULL,
  updated_at  INTEGER NOT NULL,
  title       TEXT NOT NULL,
  excerpt     TEXT NOT NULL,
  search_text TEXT NOT NULL,
  body        TEXT NOT NULL
) STRICT;
CREATE INDEX notes_by_room ON notes (room_id, updated_at);
CREATE INDEX notes_by_author ON notes (author_id);

CREATE TABLE albums (
  id          TEXT PRIMARY KEY,
  room_id     TEXT NOT NULL REFERENCES rooms (id),
  author_id   TEXT NOT NULL REFERENCES users (id),
  version     INTEGER NOT NULL,
  updated_at  INTEGER NOT NULL,
  name        TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX albums_by_room ON albums (room_id, updated_at);
CREATE INDEX albums_by_author ON albums (author_id);

CREATE TABLE album_photos (
  id                TEXT PRIMARY KEY,
  album_id          TEXT NOT NULL REFERENCES albums (id),
  room_id           TEXT NOT NULL REFERENCES rooms (id),
  author_id         TEXT NOT NULL REFERENCES users (id),
  client_request_id TEXT NOT NULL DEFAULT '',
  attachment_id     TEXT NOT NULL,
  created_at        INTEGER NOT NULL,
  updated_at        INTEGER NOT NULL,
  caption           TEXT NOT NULL,
  search_text       TEXT NOT NULL
) STRICT;
CREATE INDEX album_photos_by_album ON album_photos (album_id, id);
CREATE INDEX album_photos_by_room ON album_photos (room_id, updated_at);
CREATE INDEX album_photos_by_author ON album_photos (author_id);

CREATE TABLE summaries (
  id              TEXT PRIMARY KEY,
  room_id         TEXT NOT NULL REFERENCES rooms (id),
  requested_by    TEXT NOT NULL REFERENCES users (id),
  message_range   TEXT NOT NULL,
  from_message_id TEXT NOT NULL REFERENCES messages (id),
  to_message_id   TEXT NOT NULL REFERENCES messages (id),
  from_seq        INTEGER NOT NULL,
  to_seq          INTEGER NOT NULL,
  message_count   INTEGER NOT NULL,
  is_erased       INTEGER NOT NULL,
  created_at      INTEGER NOT NULL,
  quota_until     INTEGER NOT NULL,
  text            TEXT NOT NULL
) STRICT;
CREATE INDEX summaries_by_requester ON summaries (requested_by, quota_until);
CREATE INDEX summaries_by_room ON summaries (room_id, to_seq);

-- Admins act for the sender of a handover while the sender is not a member.
CREATE VIEW inherited_handovers AS
SELECT admin.user_id, messages.room_id, message_id, state FROM memberships AS admin
JOIN messages ON messages.room_id = admin.room_id AND is_card JOIN handovers ON message_id = id
WHERE role = 'admin' AND NOT EXISTS (SELECT 1 FROM memberships WHERE room_id = messages.room_id AND user_id = sender_id);

-- Everything that waits for a member, even if they have hidden it, or that they wait for.
CREATE VIEW tasks AS
SELECT * FROM (
  SELECT user_id, room_id, message_id, 'important' AS type, 'for_me' AS task_group
  FROM important_acks WHERE received_at IS NULL
  UNION ALL
  SELECT sender_id, room_id, id, 'important', 'waiting' FROM messages WHERE marked_by IS NOT NULL
    AND EXISTS (SELECT 1 FROM important_acks WHERE message_id = messages.id AND received_at IS NULL)
  UNION ALL
  SELECT marked_by, room_id, id, 'important', 'waiting' FROM messages WHERE marked_by IS NOT NULL AND marked_by <> sender_id
    AND EXISTS (SELECT 1 FROM important_acks WHERE message_id = messages.id AND received_at IS NULL)
  UNION ALL
  SELECT assignee_id, room_id, id, 'handover', 'for_me' FROM handovers JOIN messages ON id = message_id
  WHERE state IN ('open', 'accepted') AND is_card
  UNION ALL
  SELECT sender_id, room_id, id, 'handover', CASE state WHEN 'declined' THEN 'for_me' ELSE 'waiting' END
  FROM messages JOIN handovers ON id = message_id
  WHERE state IN ('open', 'accepted', 'declined') AND is_card
  UNION ALL
  SELECT user_id, room_id, message_id, 'handover', 'for_me' FROM inherited_handovers WHERE state = 'declined'
  UNION ALL
  SELECT user_id, room_id, id, 'approval', 'for_me' FROM approvers JOIN approvals USING (message_id)
  JOIN messages ON id = message_id WHERE decision IS NULL AND state = 'pending' AND is_card
  UNION ALL
  SELECT sender_id, room_id, id, 'approval', 'waiting' FROM messages JOIN approvals ON id = message_id
  WHERE state = 'pending' AND is_card
) AS task
WHERE EXISTS (SELECT 1 FROM memberships WHERE room_id = task.room_id AND user_id = task.user_id)
  AND NOT EXISTS (SELECT 1 FROM hidden_messages WHERE message_id = task.message_id AND user_id = task.user_id
    AND (is_withheld OR task.task_group = 'waiting'));

-- A card that is also important gives two records, so sort_key has two values for each seq.
-- Ordered by seq, the branches are merged from their indexes. That needs each column to have the
-- same affinity in all branches, which the CAST provides. Without INDEXED BY, the planner would
-- read all of the room's messages through their unique index.
CREATE VIEW work_records AS
SELECT room_id, seq, 2 * seq AS sort_key, id AS entity_id, 'handover' AS type, state, sender_id AS author_id, created_at
FROM messages INDEXED BY card_messages_by_room JOIN handovers ON id = message_id WHERE is_card
UNION ALL
SELECT room_id, seq, 2 * seq, id, 'approval', state, sender_id, created_at
FROM messages INDEXED BY card_messages_by_room JOIN approvals ON id = message_id WHERE is_card
UNION ALL
SELECT room_id, seq, 2 * seq + 1, id, 'important',
  CAST(CASE WHEN (SELECT COUNT(*) > 0 AND COUNT(received_at) = COUNT(*) FROM important_acks WHERE message_id = messages.id)
    THEN 'confirmed' ELSE 'unconfirmed' END AS TEXT),
  sender_id, created_at
FROM messages INDEXED BY important_messages_by_room WHERE marked_by IS NOT NULL
UNION ALL
SELECT room_id, seq, 2 * seq, id, 'checklist', state, reset_by, created_at FROM checklist_runs;
