CREATE TABLE catalog_versions (
  catalogVersion INTEGER PRIMARY KEY,
  publishedAt TEXT NOT NULL,
  -- NULL for the command line.
  publishedBy TEXT REFERENCES users (id),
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
