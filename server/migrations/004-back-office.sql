-- The time by which the back office sorts and filters sales.
ALTER TABLE sales ADD COLUMN listedAt TEXT GENERATED ALWAYS AS (coalesce(signedAt, createdAt));

CREATE INDEX sales_by_time ON sales (listedAt);
CREATE INDEX sales_by_status_and_time ON sales (status, listedAt);
CREATE INDEX sales_by_owner_and_time ON sales (ownerId, listedAt);
CREATE INDEX sales_by_content_hash ON sales (contentHash) WHERE contentHash IS NOT NULL;

-- Covers the overview's totals, which therefore read no table rows.
CREATE INDEX sales_closed
  ON sales (signedAt, ownerId, planId, planName, beneficiaryCount, monthlyTotalCents)
  WHERE status IN ('submitted', 'approved');

-- Covers the search, which scans this index in name order until a page is full.
CREATE INDEX clients_by_name ON clients (sortName, searchText) WHERE deleted = 0;

CREATE INDEX audit_entries_by_time ON audit_entries (at);
CREATE INDEX audit_entries_by_action_and_time ON audit_entries (action, at);
CREATE INDEX audit_entries_by_actor_and_time ON audit_entries (actorId, at, action);
