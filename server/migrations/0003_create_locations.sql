-- One row per spelling of a city or postcode. The location's columns repeat in each row,
-- so that a search ranks its candidates without a join.
CREATE TABLE location_names (
    location_id text COLLATE "C" NOT NULL,
    search_key text COLLATE "C" NOT NULL,
    is_primary_name boolean NOT NULL,
    is_prefix_indexed boolean NOT NULL,
    name text NOT NULL,
    region_code text NOT NULL,
    region_name text,
    country_code text NOT NULL,
    population bigint NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    PRIMARY KEY (search_key, location_id)
);

CREATE INDEX location_names_location_id ON location_names (location_id);
CREATE INDEX location_names_prefix ON location_names (search_key) WHERE is_prefix_indexed;

-- First-level administrative divisions, such as states.
CREATE TABLE regions (
    country_code text NOT NULL,
    region_code text NOT NULL,
    name text NOT NULL,
    search_key text COLLATE "C" NOT NULL,
    PRIMARY KEY (country_code, region_code)
);

CREATE INDEX regions_search_key ON regions (search_key);
