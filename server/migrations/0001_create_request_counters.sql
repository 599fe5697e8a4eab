-- Unlogged: an increment waits for no disk flush and reaches no WAL archive.
-- A crash resets the day's counts, which only bound abuse.
CREATE UNLOGGED TABLE request_counters (
    day date NOT NULL,
    client_hash integer NOT NULL,
    request_count bigint NOT NULL,
    PRIMARY KEY (day, client_hash)
);
