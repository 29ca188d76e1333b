CREATE TABLE catalog_versions (
  catalogVersion INTEGER PRIMARY KEY,
  publishedAt TEXT NOT NULL,
  -- NULL for the command line.
  publishedBy TEXT REFERENCES users (id),
  planCount INTEGER NOT NULL,
  regionCount INTEGER NOT NULL,
  -- The JSON body of GET /catalog.
  content TEXT NOT NULL
) STRICT;

CREATE TRIGGER catalog_versions_reject_update BEFORE UPDATE ON catalog_versions
BEGIN
  SELECT RAISE(ABORT, 'catalog_versions rows are immutable');
END;

CREATE TRIGGER catalog_versions_reject_delete BEFORE DELETE ON catalog_versions
BEGIN
  SELECT RAISE(ABORT, 'catalog_versions rows are immutable');
END;

-- The draft is the current version with these changes applied, in rowid order.
CREATE TABLE catalog_draft_changes (
  -- Identifies one plan, region or price table.
  key TEXT PRIMARY KEY,
  -- JSON of the published entry when it was first changed; JSON null for an addition.
  baseValue TEXT NOT NULL,
  -- JSON of the entry in the draft; JSON null for a removal.
  value TEXT NOT NULL,
  -- JSON array of user ids, with null for the command line.
  editorIds TEXT NOT NULL
) STRICT;
