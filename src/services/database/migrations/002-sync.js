export default `
CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  entity TEXT NOT NULL,
  entityId TEXT NOT NULL,
  clientId TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('create', 'update', 'delete', 'sign')),
  baseVersion INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  -- 'failed' never got the server's answer; 'refused' got an error from the server.
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'failed', 'refused', 'conflict')),
  attempts INTEGER NOT NULL DEFAULT 0,
  -- Unix milliseconds; 0 when the operation is not backing off.
  nextAttemptAt INTEGER NOT NULL DEFAULT 0,
  isSentAlone INTEGER NOT NULL DEFAULT 0,
  isReplay INTEGER NOT NULL DEFAULT 0,
  lastError TEXT,
  proposalNo TEXT,
  payload TEXT NOT NULL
) STRICT;

CREATE INDEX outbox_by_record ON outbox (entityId);

-- Kept for replay after the server is restored from a backup.
CREATE TABLE acknowledged_operations (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  entity TEXT NOT NULL,
  entityId TEXT NOT NULL,
  clientId TEXT NOT NULL,
  kind TEXT NOT NULL,
  baseVersion INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  -- Unix milliseconds on the server's clock; null until the next pull reports that clock.
  expiresAt INTEGER,
  proposalNo TEXT,
  payload TEXT NOT NULL
) STRICT;

CREATE INDEX acknowledged_operations_by_expiry ON acknowledged_operations (expiresAt);

-- The latest known server state of each record that has an operation in the outbox.
CREATE TABLE server_copies (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL,
  version INTEGER NOT NULL,
  record TEXT NOT NULL
) STRICT;

-- The records that a full pull has not delivered yet.
CREATE TABLE unconfirmed_records (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

-- The user's signed sales that had no operation left to replay when the server was restored.
CREATE TABLE unconfirmed_contracts (
  contentHash TEXT PRIMARY KEY,
  sale TEXT NOT NULL
) STRICT;
`;
