-- Up Migration

-- One client's request must not replace the code that another client waits for.
ALTER TABLE sign_in_codes
  ADD client_hash text NOT NULL DEFAULT '',
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD PRIMARY KEY (email, client_hash);
