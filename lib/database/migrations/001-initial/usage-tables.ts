export const USAGE_TABLES = `
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    plan TEXT NOT NULL,
    valid_until TEXT,
    verified_at TEXT NOT NULL
  );

  -- Holds no text, no time of day and no reference to a message.
  CREATE TABLE telemetry_runs (
    local_date TEXT NOT NULL,
    route TEXT NOT NULL,
    retrieve_ms INTEGER NOT NULL,
    generate_ms INTEGER NOT NULL,
    verify_ms INTEGER NOT NULL
  );
`;
