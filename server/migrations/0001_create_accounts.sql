-- Ids are 16-byte UUIDs. Times are RFC 3339 text in UTC.

-- One row per verified email address, whether it signed in to the app or only responded to a link.
-- Account deletion clears the personal columns and keeps the row, which responses and events reference.
CREATE TABLE users (
    id                BLOB PRIMARY KEY,
    email             TEXT UNIQUE,
    display_name      TEXT,
    language          TEXT NOT NULL DEFAULT 'system' CHECK (language IN ('system', 'en', 'es')),
    resolved_language TEXT NOT NULL DEFAULT 'en' CHECK (resolved_language IN ('en', 'es')),
    time_zone         TEXT NOT NULL DEFAULT 'UTC',
    default_handles   TEXT NOT NULL DEFAULT '{}',
    reminders_enabled INTEGER NOT NULL DEFAULT TRUE,
    created_at        TEXT NOT NULL
) STRICT, WITHOUT ROWID;
