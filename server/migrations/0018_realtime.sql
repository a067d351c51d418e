-- Up Migration
-- The Socket.IO adapter stores here the messages that exceed the NOTIFY payload limit.
CREATE TABLE socket_io_attachments (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
