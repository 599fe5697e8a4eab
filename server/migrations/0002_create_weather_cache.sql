-- Unlogged: the content can be fetched again, and stays out of WAL archives.
CREATE UNLOGGED TABLE weather_cache (
    lat_tenths smallint NOT NULL,
    lon_tenths smallint NOT NULL,
    report jsonb NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (lat_tenths, lon_tenths)
);
