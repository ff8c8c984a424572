-- The newest event that the party may see. Activity reads it to skip agreements that cannot reach its page.
ALTER TABLE listings ADD COLUMN last_event_id INTEGER NOT NULL DEFAULT 0;

UPDATE listings SET last_event_id = (
    SELECT max(id) FROM events WHERE agreement_id = listings.agreement_id AND version <= listings.last_version
);

-- Agreements whose listings the server rewrites at its next start, for a change that SQL cannot compute.
CREATE TABLE outdated_listings (agreement_id BLOB PRIMARY KEY) STRICT, WITHOUT ROWID;

-- Payments now follow someone who was removed and added again.
INSERT INTO outdated_listings
SELECT agreement_id FROM participants WHERE last_version IS NOT NULL
INTERSECT
SELECT agreement_id FROM payments;
