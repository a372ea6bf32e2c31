export const createSyncTables = `
-- The last transaction that changed or deleted each poster.
CREATE TABLE poster_changes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  poster_id uuid NOT NULL,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  changed_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, poster_id)
);
CREATE INDEX poster_changes_transaction_id
  ON poster_changes (user_id, transaction_id);

-- Selects from users, because a deletion can cascade from there.
CREATE FUNCTION record_poster_change(owner_id uuid, changed_id uuid)
RETURNS void LANGUAGE plpgsql AS $body$ BEGIN
  INSERT INTO poster_changes (user_id, poster_id)
  SELECT id, changed_id FROM users WHERE id = owner_id
  ON CONFLICT (user_id, poster_id)
    DO UPDATE SET transaction_id = DEFAULT, changed_at = DEFAULT
    WHERE poster_changes.transaction_id <> excluded.transaction_id;
END $body$;

CREATE FUNCTION track_poster() RETURNS trigger LANGUAGE plpgsql AS $body$ BEGIN
  PERFORM record_poster_change(
    coalesce(NEW.user_id, OLD.user_id), coalesce(NEW.id, OLD.id));
  RETURN NULL;
END $body$;

-- For any table with a poster_id column whose rows appear in a poster's reply.
CREATE FUNCTION track_poster_child() RETURNS trigger LANGUAGE plpgsql AS $body$ BEGIN
  PERFORM record_poster_change(user_id, id) FROM posters
  WHERE id IN (NEW.poster_id, OLD.poster_id);
  RETURN NULL;
END $body$;

CREATE TRIGGER track_change AFTER INSERT OR UPDATE OR DELETE ON posters
  FOR EACH ROW EXECUTE FUNCTION track_poster();
CREATE TRIGGER track_change AFTER INSERT OR DELETE ON value_estimates
  FOR EACH ROW EXECUTE FUNCTION track_poster_child();
-- The nightly job moves every computed_at. A sync sends that once, as valuedAt.
CREATE TRIGGER track_update AFTER UPDATE ON value_estimates FOR EACH ROW
  WHEN (to_jsonb(OLD) - 'computed_at' <> to_jsonb(NEW) - 'computed_at')
  EXECUTE FUNCTION track_poster_child();

-- Tells a deleted account's other phones to erase their copy of its records.
CREATE TABLE deleted_account_tokens (
  token_hash text PRIMARY KEY,
  deleted_at timestamptz NOT NULL
);

-- The size of all variants. Null until the clean-up job has measured the files.
ALTER TABLE images ADD byte_count integer;
`;
