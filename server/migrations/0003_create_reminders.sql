-- One row for each due-date reminder that was queued, so that none is queued twice.
CREATE TABLE reminders (
    agreement_id BLOB NOT NULL REFERENCES agreements (id) ON DELETE CASCADE,
    user_id      BLOB NOT NULL REFERENCES users (id),
    due_date     TEXT NOT NULL,
    days_before  INTEGER NOT NULL,
    PRIMARY KEY (agreement_id, user_id, due_date, days_before)
) STRICT, WITHOUT ROWID;
