CREATE TABLE teams (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE COLLATE NOCASE
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  email TEXT NOT NULL UNIQUE COLLATE NOCASE,
  role TEXT NOT NULL CHECK (role IN ('rep', 'supervisor', 'admin')),
  teamId TEXT REFERENCES teams (id) CHECK (teamId IS NOT NULL OR role = 'admin'),
  -- NULL until an invited user sets a password.
  passwordHash TEXT,
  active INTEGER NOT NULL DEFAULT 1,
  lastSyncAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;

CREATE INDEX users_by_team ON users (teamId);

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  expiresAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_user ON sessions (userId);

-- Single-use links for a password reset or an invitation.
CREATE TABLE password_tokens (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  expiresAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE audit_entries (
  id INTEGER PRIMARY KEY,
  at TEXT NOT NULL,
  -- NULL for the command line.
  actorId TEXT REFERENCES users (id),
  action TEXT NOT NULL,
  details TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;
