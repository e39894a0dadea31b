const ITEM_COLUMNS = `
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    name_key TEXT NOT NULL UNIQUE,
    search_key TEXT NOT NULL,
    hidden INTEGER NOT NULL DEFAULT 0 CHECK (hidden IN (0, 1)),
    use_count INTEGER NOT NULL DEFAULT 0 CHECK (use_count >= 0),
    created_at INTEGER NOT NULL`;

const tagTables = (tag: string): string => `
  CREATE TABLE ${tag}s (${ITEM_COLUMNS}
  ) STRICT;

  CREATE TABLE attack_${tag}s (
    id TEXT PRIMARY KEY,
    attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE,
    ${tag}_id TEXT NOT NULL REFERENCES ${tag}s (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    UNIQUE (attack_id, ${tag}_id)
  ) STRICT;
  CREATE INDEX attack_${tag}s_by_item ON attack_${tag}s (${tag}_id, attack_id);`;

export const SCHEMA_1 = `
  CREATE TABLE attacks (
    entry INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    start_at INTEGER NOT NULL,
    end_at INTEGER CHECK (end_at > start_at),
    severity INTEGER NOT NULL CHECK (severity BETWEEN 1 AND 10),
    locations TEXT NOT NULL CHECK (json_valid(locations)),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    notes TEXT NOT NULL CHECK (length(notes) <= 2000)
  ) STRICT;
  CREATE INDEX attacks_by_start ON attacks (start_at, entry, id);
  CREATE INDEX attacks_by_end ON attacks (end_at, start_at, id);
  CREATE UNIQUE INDEX one_ongoing_attack ON attacks (end_at IS NULL) WHERE end_at IS NULL;

  CREATE TABLE searchable_notes (
    entry INTEGER PRIMARY KEY REFERENCES attacks (entry) ON DELETE CASCADE,
    search_key TEXT NOT NULL
  ) STRICT;

  CREATE TABLE just_ended (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE
  ) STRICT;
  ${tagTables('trigger')}
  ${tagTables('symptom')}

  CREATE TABLE treatments (${ITEM_COLUMNS},
    type TEXT CHECK (type IN ('simple_painkiller', 'combination_painkiller', 'triptan', 'ergot',
      'opioid', 'other_medicine', 'not_medicine'))
  ) STRICT;

  CREATE TABLE attack_treatments (
    id TEXT PRIMARY KEY,
    attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE,
    treatment_id TEXT NOT NULL REFERENCES treatments (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    dose TEXT CHECK (length(dose) BETWEEN 1 AND 40),
    taken_at INTEGER,
    dated_at INTEGER NOT NULL CHECK (dated_at = taken_at),
    helped TEXT NOT NULL CHECK (helped IN ('yes', 'partly', 'no', 'unknown'))
  ) STRICT;
  CREATE INDEX attack_treatments_by_attack ON attack_treatments (attack_id, position);
  CREATE INDEX attack_treatments_by_item ON attack_treatments (treatment_id, attack_id);
  CREATE INDEX attack_treatments_by_date ON attack_treatments (dated_at);
  CREATE INDEX doses_by_date ON attack_treatments (treatment_id, dated_at, position, dose)
    WHERE dose IS NOT NULL;
`;
