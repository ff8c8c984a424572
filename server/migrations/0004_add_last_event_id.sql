-- The newest event that the party may see. Activity reads it to skip agreements that cannot reach its page.
ALTER TABLE listings ADD COLUMN last_event_id INTEGER NOT NULL DEFAULT 0;

UPDATE listings SET last_event_id = (
    SELECT max(id) FROM events WHERE agreement_id = listings.agreement_id AND version <= listings.last_version
);
