// Notes, names and doses are stored in append-only text tables. Deleting or resizing a row makes
// SQLite rebalance its pages, which leaves copies of neighbouring rows that secure_delete misses.
// A text row is therefore erased in place: its columns become zero-filled blobs of the same size.
// An index would copy the text, and a foreign key would disable SQLite's truncate optimization,
// so the text tables have neither. See docs/storage.md.
const TEXT_TABLES = `
  CREATE TABLE notes (
    notes_id INTEGER PRIMARY KEY,
    search_key ANY NOT NULL,
    notes ANY NOT NULL CHECK (typeof(notes) = 'blob' OR length(notes) BETWEEN 1 AND 2000)
  ) STRICT;

  CREATE TABLE names (
    name_id INTEGER PRIMARY KEY,
    name ANY NOT NULL CHECK (typeof(name) = 'blob' OR length(name) BETWEEN 1 AND 40),
    name_key ANY NOT NULL,
    search_key ANY NOT NULL
  ) STRICT;

  CREATE TABLE doses (
    dose_id INTEGER PRIMARY KEY,
    dose ANY NOT NULL CHECK (typeof(dose) = 'blob' OR length(dose) BETWEEN 1 AND 40)
  ) STRICT;`;

const ERASE_NOTES = `
    UPDATE notes SET notes = zeroblob(octet_length(notes)),
      search_key = zeroblob(octet_length(search_key))
    WHERE notes_id = old.notes_id;`;

const ERASE_NAME = `
    UPDATE names SET name = zeroblob(octet_length(name)),
      name_key = zeroblob(octet_length(name_key)),
      search_key = zeroblob(octet_length(search_key))
    WHERE name_id = old.name_id;`;

const ERASE_DOSE = `
    UPDATE doses SET dose = zeroblob(octet_length(dose)) WHERE dose_id = old.dose_id;`;

/** Builds triggers that run `eraseSql` when a row of `table` is deleted or `textIdColumn` changes. */
const buildErasureTriggers = (table: string, textIdColumn: string, eraseSql: string): string => `
  CREATE TRIGGER ${table}_erase_on_delete AFTER DELETE ON ${table}
  BEGIN${eraseSql}
  END;
  CREATE TRIGGER ${table}_erase_on_update AFTER UPDATE OF ${textIdColumn} ON ${table}
  WHEN old.${textIdColumn} IS NOT new.${textIdColumn}
  BEGIN${eraseSql}
  END;`;

const ATTACK_TABLES = `
  CREATE TABLE attacks (
    entry INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    start_at INTEGER NOT NULL,
    end_at INTEGER CHECK (end_at > start_at),
    severity INTEGER NOT NULL CHECK (severity BETWEEN 1 AND 10),
    locations TEXT NOT NULL CHECK (json_valid(locations)),
    notes_id INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX attacks_by_start ON attacks (start_at);
  CREATE INDEX attacks_by_duration ON attacks (end_at - start_at);
  CREATE UNIQUE INDEX one_ongoing_attack ON attacks (end_at IS NULL) WHERE end_at IS NULL;
  ${buildErasureTriggers('attacks', 'notes_id', ERASE_NOTES)}

  CREATE TABLE just_ended (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE
  ) STRICT;`;

const ITEM_COLUMNS = `
    id TEXT PRIMARY KEY,
    name_id INTEGER NOT NULL UNIQUE,
    hidden INTEGER NOT NULL DEFAULT 0 CHECK (hidden IN (0, 1)),
    use_count INTEGER NOT NULL DEFAULT 0 CHECK (use_count >= 0),
    created_at INTEGER NOT NULL`;

/** Builds triggers that keep `name_key` unique among the items of `kind`, without an index. */
function buildUniqueNameTriggers(kind: string): string {
  const rejectDuplicate = `WHEN EXISTS (
    SELECT 1 FROM ${kind}s other CROSS JOIN names USING (name_id)
    WHERE other.id <> new.id
      AND name_key = (SELECT name_key FROM names WHERE name_id = new.name_id))
  BEGIN
    SELECT RAISE(ABORT, 'UNIQUE constraint failed: name_key');
  END`;
  return `
  CREATE TRIGGER ${kind}s_unique_name_on_insert BEFORE INSERT ON ${kind}s
  ${rejectDuplicate};
  CREATE TRIGGER ${kind}s_unique_name_on_update BEFORE UPDATE OF name_id ON ${kind}s
  ${rejectDuplicate};`;
}

/** Builds triggers that keep `use_count` equal to the link count of each item of `kind`. */
const buildUseCountTriggers = (kind: string): string => `
  CREATE TRIGGER attack_${kind}s_count_on_insert AFTER INSERT ON attack_${kind}s
  BEGIN
    UPDATE ${kind}s SET use_count = use_count + 1 WHERE id = new.${kind}_id;
  END;
  CREATE TRIGGER attack_${kind}s_count_on_delete AFTER DELETE ON attack_${kind}s
  BEGIN
    UPDATE ${kind}s SET use_count = use_count - 1 WHERE id = old.${kind}_id;
  END;
  CREATE TRIGGER attack_${kind}s_count_on_update AFTER UPDATE OF ${kind}_id ON attack_${kind}s
  BEGIN
    UPDATE ${kind}s SET use_count = use_count - 1 WHERE id = old.${kind}_id;
    UPDATE ${kind}s SET use_count = use_count + 1 WHERE id = new.${kind}_id;
  END;`;

const buildTagTables = (kind: string): string => `
  CREATE TABLE ${kind}s (${ITEM_COLUMNS}
  ) STRICT, WITHOUT ROWID;
  ${buildUniqueNameTriggers(kind)}
  ${buildErasureTriggers(`${kind}s`, 'name_id', ERASE_NAME)}

  CREATE TABLE attack_${kind}s (
    attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE,
    ${kind}_id TEXT NOT NULL REFERENCES ${kind}s (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (attack_id, ${kind}_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX attack_${kind}s_by_item ON attack_${kind}s (${kind}_id);
  ${buildUseCountTriggers(kind)}`;

// dated_at is coalesce(taken_at, attacks.start_at), stored so that it can be indexed.
const TREATMENT_TABLES = `
  CREATE TABLE treatments (${ITEM_COLUMNS},
    type TEXT CHECK (type IN ('simple_painkiller', 'combination_painkiller', 'triptan', 'ergot',
      'opioid', 'other_medicine', 'not_medicine'))
  ) STRICT, WITHOUT ROWID;
  ${buildUniqueNameTriggers('treatment')}
  ${buildErasureTriggers('treatments', 'name_id', ERASE_NAME)}

  CREATE TABLE attack_treatments (
    attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL UNIQUE,
    treatment_id TEXT NOT NULL REFERENCES treatments (id) ON DELETE CASCADE,
    dose_id INTEGER,
    taken_at INTEGER,
    dated_at INTEGER NOT NULL CHECK (taken_at IS NULL OR dated_at = taken_at),
    helped TEXT NOT NULL CHECK (helped IN ('yes', 'partly', 'no', 'unknown')),
    PRIMARY KEY (attack_id, position)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX attack_treatments_by_item
    ON attack_treatments (treatment_id, dose_id IS NULL, dated_at);
  CREATE INDEX attack_treatments_by_date ON attack_treatments (dated_at);
  CREATE TRIGGER attacks_sync_dated_at AFTER UPDATE OF start_at ON attacks
  WHEN old.start_at <> new.start_at
  BEGIN
    UPDATE attack_treatments SET dated_at = new.start_at
    WHERE attack_id = new.id AND taken_at IS NULL;
  END;
  ${buildUseCountTriggers('treatment')}
  ${buildErasureTriggers('attack_treatments', 'dose_id', ERASE_DOSE)}`;

export const SCHEMA_1 = [
  TEXT_TABLES,
  ATTACK_TABLES,
  buildTagTables('trigger'),
  buildTagTables('symptom'),
  TREATMENT_TABLES,
].join('\n');
