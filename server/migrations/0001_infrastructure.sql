-- Holds the socket events that exceed NOTIFY's payload limit, for @socket.io/postgres-adapter.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);

-- One row per counted attempt. key_hash is a keyed digest, since keys contain addresses.
CREATE TABLE attempts (
  key_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON attempts (key_hash, expires_at);

-- id is a digest of the uploaded bytes. Each size is WebP.
CREATE TABLE images (
  id text PRIMARY KEY,
  width integer NOT NULL,
  height integer NOT NULL,
  full_bytes bytea NOT NULL,
  medium_bytes bytea NOT NULL,
  thumbnail_bytes bytea NOT NULL
);
