-- Up Migration

CREATE TYPE strava_status AS ENUM ('connected', 'needsReconnect', 'disconnected');

-- The OAuth state of an authorization in progress.
CREATE TABLE strava_states (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  state_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The row outlives a disconnect, so that activities uploaded afterwards are erased as well.
CREATE TABLE strava_connections (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  status strava_status NOT NULL,
  encrypted_tokens text CHECK ((encrypted_tokens IS NOT NULL) = (status = 'connected'))
);
