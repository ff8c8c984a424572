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

CREATE TABLE sessions (
    id           BLOB PRIMARY KEY,
    user_id      BLOB NOT NULL REFERENCES users (id),
    secret_hash  TEXT NOT NULL,
    last_used_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_user ON sessions (user_id);

-- The newest row of an email and scope is the valid code. Older rows stay for a day, for the daily limits.
CREATE TABLE verification_codes (
    id             INTEGER PRIMARY KEY AUTOINCREMENT,
    email          TEXT NOT NULL,
    scope          TEXT NOT NULL,
    code_hash      TEXT NOT NULL,
    language       TEXT NOT NULL,
    client_address TEXT NOT NULL,
    created_at     TEXT NOT NULL,
    attempt_count  INTEGER NOT NULL DEFAULT 0,
    -- Identifies the request that used the code.
    purpose_digest TEXT
) STRICT;

CREATE INDEX verification_codes_by_email ON verification_codes (email, scope);
