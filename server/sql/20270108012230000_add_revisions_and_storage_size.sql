-- Up Migration

-- Each write to an account is a revision with a random id. accounts.revision_id is the latest.
-- Revisions are kept for the life of the account, so that an unknown id always means that the
-- database was restored from a backup.
CREATE TABLE account_revisions (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  PRIMARY KEY (account_id, id)
);

ALTER TABLE accounts ADD revision_id text NOT NULL DEFAULT gen_random_uuid();
INSERT INTO account_revisions (account_id, id) SELECT id, revision_id FROM accounts;

-- The revision that wrote the plan.
ALTER TABLE plans ADD revision_id text;
UPDATE plans SET revision_id = accounts.revision_id FROM accounts WHERE accounts.id = account_id;
ALTER TABLE plans ALTER revision_id SET NOT NULL;

-- The size of the account's records, as text, and of its revisions. The profile and the plan are
-- not counted: an upload replaces them, so the limits on a request body bound their size.
ALTER TABLE accounts ADD stored_byte_count bigint NOT NULL DEFAULT 0;

-- Adds the size of changed_rows, multiplied by the trigger's argument, to stored_byte_count.
CREATE FUNCTION update_stored_byte_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE accounts SET stored_byte_count = stored_byte_count + TG_ARGV[0]::integer * byte_count
  FROM (
    SELECT account_id, sum(octet_length(changed_rows::text)) AS byte_count
    FROM changed_rows GROUP BY account_id
  ) AS sizes
  WHERE id = account_id;
  RETURN NULL;
END $$;

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['logs', 'activities', 'injuries', 'adjustments', 'proposals']
  LOOP
    EXECUTE format('
      CREATE TRIGGER add_inserted_bytes AFTER INSERT ON %1$I
        REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_stored_byte_count(''1'');
      CREATE TRIGGER add_updated_bytes AFTER UPDATE ON %1$I
        REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_stored_byte_count(''1'');
      CREATE TRIGGER subtract_replaced_bytes AFTER UPDATE ON %1$I
        REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_stored_byte_count(''-1'');
      UPDATE accounts SET stored_byte_count = stored_byte_count + (
        SELECT coalesce(sum(octet_length(%1$I::text)), 0) FROM %1$I WHERE account_id = accounts.id
      )', table_name);
  END LOOP;
END $$;
