// There are no foreign keys, because a pull can deliver a record one page before its client.
export default `
CREATE TABLE clients (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL,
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

CREATE INDEX clients_by_name ON clients (sortName, searchText, ownerId, city) WHERE deleted = 0;
CREATE INDEX deleted_clients ON clients (id) WHERE deleted = 1;

CREATE TABLE dependents (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL,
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
  clientId TEXT NOT NULL,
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
  clientId TEXT NOT NULL,
  ownerId TEXT NOT NULL,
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
  proposalNo TEXT,
  signedAt TEXT,
  repName TEXT,
  contentHash TEXT,
  reviewFlags TEXT,
  decidedAt TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  version INTEGER NOT NULL,
  snapshot TEXT
) STRICT;

CREATE INDEX sales_by_client ON sales (clientId, createdAt);
CREATE INDEX sales_by_date ON sales (coalesce(signedAt, createdAt), ownerId, clientId, proposalNo);
CREATE INDEX sales_by_status_and_date
  ON sales (status, coalesce(signedAt, createdAt), ownerId, clientId, proposalNo,
    beneficiaryCount, monthlyTotalCents);
CREATE INDEX proposals_by_update ON sales (status, updatedAt, clientId, id) WHERE status = 'proposal';
CREATE INDEX sales_by_decision ON sales (ownerId, decidedAt) WHERE decidedAt IS NOT NULL;

CREATE VIEW visible_sales AS
SELECT * FROM sales WHERE clientId NOT IN (SELECT id FROM clients WHERE deleted = 1);

CREATE TABLE sale_documents (
  contentHash TEXT PRIMARY KEY,
  snapshot TEXT NOT NULL,
  signature TEXT NOT NULL
) STRICT;

CREATE TABLE seen_decisions (
  saleId TEXT PRIMARY KEY,
  decidedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE history_entries (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL,
  saleId TEXT,
  type TEXT NOT NULL,
  outcome TEXT,
  followUpAt TEXT,
  at TEXT NOT NULL,
  authorId TEXT NOT NULL,
  authorName TEXT NOT NULL,
  version INTEGER NOT NULL,
  text TEXT NOT NULL
) STRICT;

CREATE INDEX history_entries_by_client ON history_entries (clientId, at);
CREATE INDEX history_entries_by_author ON history_entries (authorId, type, at, outcome);

-- Each client's latest contact, so that listing open follow-ups does not scan completed ones.
CREATE TABLE latest_contacts (
  clientId TEXT PRIMARY KEY,
  entryId TEXT NOT NULL,
  authorId TEXT NOT NULL,
  at TEXT NOT NULL,
  followUpAt TEXT
) STRICT, WITHOUT ROWID;

CREATE INDEX open_follow_ups ON latest_contacts (followUpAt, authorId) WHERE followUpAt IS NOT NULL;

CREATE TRIGGER after_contact_insert AFTER INSERT ON history_entries
WHEN new.type IN ('visit', 'call', 'message')
BEGIN
  INSERT INTO latest_contacts VALUES (new.clientId, new.id, new.authorId, new.at, new.followUpAt)
  ON CONFLICT DO UPDATE
  SET entryId = new.id, authorId = new.authorId, at = new.at, followUpAt = new.followUpAt
  WHERE new.at >= latest_contacts.at;
END;

CREATE TRIGGER after_contact_delete AFTER DELETE ON history_entries
WHEN old.id = (SELECT entryId FROM latest_contacts WHERE clientId = old.clientId)
BEGIN
  DELETE FROM latest_contacts WHERE clientId = old.clientId;
  INSERT INTO latest_contacts
  SELECT clientId, id, authorId, at, followUpAt FROM history_entries
  WHERE clientId = old.clientId AND type IN ('visit', 'call', 'message')
  ORDER BY at DESC, rowid DESC LIMIT 1;
END;

CREATE TABLE form_drafts (
  key TEXT PRIMARY KEY,
  clientId TEXT,
  content TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;
`;
