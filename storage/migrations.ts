/**
 * Entry n brings a database from version n to n + 1. A released entry never
 * changes: what a player stored must open, whole, in every later release.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE takes (
      id TEXT PRIMARY KEY,
      createdAt TEXT NOT NULL,
      source TEXT NOT NULL,
      setup TEXT NOT NULL,
      a4Hz REAL NOT NULL,
      toleranceCents REAL NOT NULL,
      temperament TEXT NOT NULL,
      status TEXT NOT NULL,
      quickNotes INTEGER NOT NULL,
      noteCount INTEGER NOT NULL,
      meanCents REAL,
      strip TEXT NOT NULL,
      pitchTotals TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX takesByTime ON takes (createdAt, id)',
    "CREATE INDEX takesBySetup ON takes (setup ->> 'id', createdAt, id)",
    `CREATE TABLE takeNotes (
      takeId TEXT NOT NULL REFERENCES takes ON DELETE CASCADE,
      "index" INTEGER NOT NULL,
      round INTEGER NOT NULL,
      outcome TEXT NOT NULL,
      targetMidi INTEGER NOT NULL,
      targetHz REAL NOT NULL,
      spelling TEXT NOT NULL,
      startMs REAL NOT NULL,
      durationMs REAL NOT NULL,
      measuredHz REAL,
      cents REAL,
      clarity REAL NOT NULL,
      landingCents REAL,
      settleMs REAL,
      vibratoCents REAL,
      vibratoHz REAL,
      contour TEXT NOT NULL,
      PRIMARY KEY (takeId, "index")
    ) STRICT`,
    `CREATE TABLE earSessions (
      id TEXT PRIMARY KEY,
      startedAt TEXT NOT NULL,
      questions TEXT NOT NULL,
      score INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX earSessionsByTime ON earSessions (startedAt)',
    'CREATE TABLE records (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  ],
];
