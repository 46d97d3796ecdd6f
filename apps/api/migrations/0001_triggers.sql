-- updated_at is the optimistic concurrency version, so it strictly increases per record.
CREATE FUNCTION advance_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
  RETURN NEW;
END $$;
--> statement-breakpoint

-- Records the latest change of a replicated row. TG_ARGV[0] is its collection name.
CREATE FUNCTION record_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  owner_id uuid;
BEGIN
  IF TG_TABLE_NAME = 'todos' THEN
    owner_id := coalesce(NEW.agent_id, OLD.agent_id);
  END IF;
  INSERT INTO record_changes (collection, record_id, is_deleted, private_to_agent_id)
  VALUES (TG_ARGV[0], coalesce(NEW.id, OLD.id), TG_OP = 'DELETE', owner_id)
  ON CONFLICT (collection, record_id) DO UPDATE SET
    change_number = excluded.change_number,
    is_deleted = excluded.is_deleted,
    private_to_agent_id = excluded.private_to_agent_id;
  PERFORM pg_notify('record_changes', '');
  RETURN NULL;
END $$;
--> statement-breakpoint

-- A migration that adds a replicated table calls this once for it.
CREATE PROCEDURE replicate_table(table_name regclass, collection text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER advance_updated_at BEFORE UPDATE ON %s
     FOR EACH ROW EXECUTE FUNCTION advance_updated_at()', table_name);
  EXECUTE format(
    'CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON %s
     FOR EACH ROW EXECUTE FUNCTION record_change(%L)', table_name, collection);
END $$;
--> statement-breakpoint

CALL replicate_table('agents', 'agents');
CALL replicate_table('competitions', 'competitions');
CALL replicate_table('clubs', 'clubs');
CALL replicate_table('clients', 'clients');
CALL replicate_table('eligibilities', 'eligibilities');
CALL replicate_table('career_entries', 'careerEntries');
CALL replicate_table('contracts', 'contracts');
CALL replicate_table('contract_options', 'options');
CALL replicate_table('early_exits', 'exits');
CALL replicate_table('permits', 'permits');
CALL replicate_table('documents', 'documents');
CALL replicate_table('notes', 'notes');
CALL replicate_table('todos', 'todos');
CALL replicate_table('opportunities', 'opportunities');
CALL replicate_table('submissions', 'submissions');
CALL replicate_table('club_lists', 'lists');
CALL replicate_table('list_entries', 'entries');
--> statement-breakpoint

-- A changed option or exit advances its contract's version, so a stale editor cannot undo a decision.
CREATE FUNCTION advance_contract_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE contracts SET updated_at = clock_timestamp() WHERE id IN (OLD.contract_id, NEW.contract_id);
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER advance_contract_version AFTER INSERT OR UPDATE OR DELETE ON contract_options
FOR EACH ROW EXECUTE FUNCTION advance_contract_version();
CREATE TRIGGER advance_contract_version AFTER INSERT OR UPDATE OR DELETE ON early_exits
FOR EACH ROW EXECUTE FUNCTION advance_contract_version();
--> statement-breakpoint

-- feed_items.ref_id refers to one of three tables, so a trigger replaces ON DELETE CASCADE.
CREATE FUNCTION delete_feed_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM feed_items WHERE ref_id = OLD.id;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER delete_feed_items AFTER DELETE ON notes
FOR EACH ROW EXECUTE FUNCTION delete_feed_items();
CREATE TRIGGER delete_feed_items AFTER DELETE ON club_lists
FOR EACH ROW EXECUTE FUNCTION delete_feed_items();
CREATE TRIGGER delete_feed_items AFTER DELETE ON submissions
FOR EACH ROW EXECUTE FUNCTION delete_feed_items();
--> statement-breakpoint

-- Links are not replicated; devices learn of them through club_lists.link_expires_at.
CREATE FUNCTION refresh_link_expiry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE club_lists
  SET link_expires_at = (SELECT max(expires_at) FROM list_links WHERE list_id = club_lists.id)
  WHERE id = coalesce(NEW.list_id, OLD.list_id);
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER refresh_link_expiry AFTER INSERT OR DELETE ON list_links
FOR EACH ROW EXECUTE FUNCTION refresh_link_expiry();
