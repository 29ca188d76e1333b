CREATE TABLE clients (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL REFERENCES users (id),
  name TEXT NOT NULL,
  taxId TEXT NOT NULL,
  birthDate TEXT NOT NULL,
  sex TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT,
  street TEXT NOT NULL,
  number TEXT NOT NULL,
  complement TEXT,
  district TEXT NOT NULL,
  city TEXT NOT NULL,
  state TEXT NOT NULL,
  postalCode TEXT NOT NULL,
  lat REAL,
  lng REAL,
  sortName TEXT NOT NULL,
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  version INTEGER NOT NULL,
  notes TEXT
) STRICT;

CREATE INDEX clients_by_owner ON clients (ownerId);
CREATE INDEX clients_by_tax_id ON clients (taxId) WHERE deleted = 0;

CREATE TABLE dependents (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients (id),
  name TEXT NOT NULL,
  birthDate TEXT NOT NULL,
  relationship TEXT NOT NULL,
  taxId TEXT,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  version INTEGER NOT NULL
) STRICT;

CREATE INDEX dependents_by_client ON dependents (clientId);

CREATE TABLE simulations (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients (id),
  region TEXT NOT NULL,
  planIds TEXT NOT NULL,
  beneficiaryIds TEXT NOT NULL,
  beneficiaryAges TEXT NOT NULL,
  totals TEXT NOT NULL,
  catalogVersion INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  version INTEGER NOT NULL
) STRICT;

CREATE INDEX simulations_by_client ON simulations (clientId);

CREATE TABLE sales (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients (id),
  ownerId TEXT NOT NULL REFERENCES users (id),
  simulationId TEXT,
  previousSaleId TEXT,
  planId TEXT NOT NULL,
  planName TEXT NOT NULL,
  region TEXT NOT NULL,
  beneficiaryIds TEXT NOT NULL,
  beneficiaryCount INTEGER NOT NULL,
  monthlyTotalCents INTEGER NOT NULL,
  startDate TEXT NOT NULL,
  paymentDay INTEGER NOT NULL,
  status TEXT NOT NULL,
  rejectReason TEXT,
  proposalNo TEXT UNIQUE,
  signedAt TEXT,
  repName TEXT,
  contentHash TEXT,
  reviewFlags TEXT NOT NULL,
  decidedAt TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  version INTEGER NOT NULL,
  -- Set only while status is 'proposal'. Signing moves it to sale_documents.
  snapshot TEXT
) STRICT;

CREATE INDEX sales_by_client ON sales (clientId);

CREATE TABLE sale_documents (
  saleId TEXT PRIMARY KEY REFERENCES sales (id),
  snapshot TEXT NOT NULL,
  signature TEXT NOT NULL
) STRICT;

CREATE TABLE history_entries (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients (id),
  saleId TEXT,
  type TEXT NOT NULL,
  outcome TEXT,
  followUpAt TEXT,
  at TEXT NOT NULL,
  authorId TEXT NOT NULL REFERENCES users (id),
  authorName TEXT NOT NULL,
  version INTEGER NOT NULL,
  text TEXT NOT NULL
) STRICT;

CREATE INDEX history_entries_by_client ON history_entries (clientId);

-- One row for each record, under the owner of its client. A write replaces the row, which gives it
-- the next sequence number. A row whose entity is 'removal' marks a former owner of a client.
CREATE TABLE change_feed (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  ownerId TEXT NOT NULL,
  clientId TEXT NOT NULL,
  entity TEXT NOT NULL,
  entityId TEXT NOT NULL,
  UNIQUE (clientId, entity, entityId, ownerId)
) STRICT;

CREATE INDEX change_feed_by_owner ON change_feed (ownerId, sequence, entity);

CREATE TABLE receipts (
  userId TEXT NOT NULL,
  operationId TEXT NOT NULL,
  result TEXT NOT NULL,
  PRIMARY KEY (userId, operationId)
) STRICT, WITHOUT ROWID;

-- The owners whose clients a user has ever pulled, and may therefore still have offline.
CREATE TABLE scope_history (
  userId TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  PRIMARY KEY (userId, ownerId)
) STRICT, WITHOUT ROWID;
