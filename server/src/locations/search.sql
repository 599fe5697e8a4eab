-- $1 search key, $2 exclusive end of its prefix range, $3 countries of the area (null: no area),
-- $4 region key of the area, $5 region ids of the area, $6 preferred country, $7 result count.
WITH candidates AS (
    -- The score is ln(population) plus bonuses, so a bonus of 5 outweighs 150 times the population.
    -- A small town's other names are mostly historic, so they rank last.
    SELECT *, CASE WHEN is_primary_name THEN 5 WHEN is_prefix_indexed THEN 2 ELSE -10 END AS match_bonus
    FROM location_names
    WHERE search_key = $1
    UNION ALL
    SELECT *, CASE WHEN is_primary_name THEN 0 ELSE -3 END
    FROM location_names
    WHERE is_prefix_indexed AND search_key > $1 AND search_key < $2
),
best_candidates AS (
    SELECT
        *,
        ln((population + 1)::float8) + match_bonus
            + CASE WHEN country_code = $6 THEN 5 ELSE 0 END AS score
    FROM candidates
    WHERE $3::text[] IS NULL
        OR country_code = ANY($3)
        OR region_code = upper($4)
        OR country_code || '.' || region_code = ANY($5)
        OR (country_code, region_code) IN (
            SELECT country_code, region_code
            FROM regions
            -- One or two letters are a code, not the start of a name.
            WHERE length($4) > 2 AND search_key >= $4 AND search_key < $4 || '~'
        )
    ORDER BY score DESC, location_id
    -- A location can match under many of its names.
    LIMIT $7 * 20
),
best_locations AS (
    SELECT DISTINCT ON (location_id) * FROM best_candidates ORDER BY location_id, score DESC
)
SELECT
    best_locations.name,
    region_code,
    coalesce(region_name, (
        SELECT name FROM regions
        WHERE (country_code, region_code) = (best_locations.country_code, best_locations.region_code)
    )) AS region_name,
    country_code,
    lat,
    lon
FROM best_locations
ORDER BY score DESC, location_id
LIMIT $7
