-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE archives (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL marks the archive for deletion by cleanup, since deleting its parts takes seconds per GiB.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL CHECK (status IN ('upload', 'backup', 'discarded')),
  sha256 text NOT NULL,
  byte_count bigint NOT NULL,
  snapshot_version integer NOT NULL,
  received_byte_count bigint NOT NULL DEFAULT 0,
  hash_state bytea,
  updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  expires_at timestamptz,
  CONSTRAINT backup_never_expires CHECK ((status = 'backup') = (expires_at IS NULL)),
  CONSTRAINT backup_is_complete CHECK (status <> 'backup' OR received_byte_count = byte_count)
);
CREATE INDEX ON archives (user_id);
CREATE INDEX ON archives (expires_at) WHERE expires_at IS NOT NULL;
CREATE UNIQUE INDEX one_backup_per_user ON archives (user_id) WHERE status = 'backup';

CREATE TABLE archive_parts (
  archive_id uuid NOT NULL REFERENCES archives ON DELETE CASCADE,
  start_offset bigint NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (archive_id, start_offset)
);
-- ZIP data is already compressed.
ALTER TABLE archive_parts ALTER COLUMN bytes SET STORAGE EXTERNAL;
