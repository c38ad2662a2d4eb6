-- Up Migration

-- What the phone sent, the app's predictions included. A row is never updated.
CREATE TABLE contributions (
  serial_number integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id uuid NOT NULL UNIQUE,
  install_id uuid NOT NULL,
  archive_consent boolean NOT NULL,
  recorded_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  contributor_name text,
  confirmed_species_id text,
  lat double precision,
  lon double precision,
  analysis jsonb,
  has_speech boolean NOT NULL
    GENERATED ALWAYS AS ((analysis -> 'hasSpeech' = 'true') IS TRUE) STORED,
  -- The contributor's confirmation, or else the app's confident top match.
  suggested_species_id text,
  audio_format text NOT NULL CHECK (audio_format IN ('m4a', 'wav')),
  duration_sec real NOT NULL,
  CHECK ((lat IS NULL) = (lon IS NULL)),
  UNIQUE (serial_number, archive_consent)
);
CREATE INDEX ON contributions (install_id, serial_number);
CREATE INDEX ON contributions (suggested_species_id, serial_number);

CREATE TABLE contribution_audio (
  serial_number integer PRIMARY KEY REFERENCES contributions ON DELETE CASCADE,
  content bytea NOT NULL
);
-- Audio does not compress, so PostgreSQL need not try.
ALTER TABLE contribution_audio ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE reviews (
  serial_number integer PRIMARY KEY REFERENCES contributions ON DELETE CASCADE,
  decision text NOT NULL CHECK (decision IN ('approved', 'rejected')),
  approved_species_id text,
  reviewed_by text NOT NULL,
  reviewed_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((decision = 'approved') = (approved_species_id IS NOT NULL))
);
CREATE INDEX ON reviews (decision, serial_number);
CREATE INDEX ON reviews (approved_species_id, serial_number);

-- The foreign key makes a selection without the contributor's consent impossible.
CREATE TABLE archive_selections (
  serial_number integer PRIMARY KEY,
  has_consent boolean NOT NULL DEFAULT true CHECK (has_consent),
  selected_by text NOT NULL,
  selected_at timestamptz NOT NULL DEFAULT now(),
  archive_number text UNIQUE,
  FOREIGN KEY (serial_number, has_consent)
    REFERENCES contributions (serial_number, archive_consent) ON DELETE CASCADE
);

CREATE TABLE accounts (
  username text PRIMARY KEY,
  password_hash text NOT NULL
);

CREATE TABLE sessions (
  token_digest text PRIMARY KEY,
  username text NOT NULL,
  -- A session is valid only while its account has the password hash with this digest.
  password_hash_digest text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible requires. A crash may reset the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, sessions, accounts, archive_selections, reviews, contribution_audio,
  contributions;
