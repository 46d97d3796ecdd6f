import { sql } from 'drizzle-orm';

import { getEditIndex } from './edit-log';

/** Makes the test database record every version of every note, starting from an empty history. */
export async function startNoteHistory(database) {
  await database.reader.execute(sql`
    CREATE TABLE IF NOT EXISTS note_versions (id uuid, updated_at timestamptz, body text);
    DELETE FROM note_versions;
    CREATE OR REPLACE FUNCTION record_note_version() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO note_versions VALUES (NEW.id, NEW.updated_at, left(NEW.body, 10));
      RETURN NULL;
    END $$;
    CREATE OR REPLACE TRIGGER record_note_version AFTER INSERT OR UPDATE ON notes
    FOR EACH ROW EXECUTE FUNCTION record_note_version();
  `);
}

/** Maps each note id to the edit indexes of its versions, oldest first. */
export async function readNoteHistories(database) {
  const { rows } = await database.reader.execute(
    sql`SELECT id, array_agg(body ORDER BY updated_at) AS bodies FROM note_versions GROUP BY id`,
  );
  return new Map(rows.map(({ id, bodies }) => [id, bodies.map((body) => getEditIndex({ body }))]));
}
