//! ISO 3166-2 codes and names of the regions that people write after a town. GeoNames has numbers
//! in place of "NSW", "ON" and "SP", and its region names are an optional import.

use std::sync::LazyLock;

use super::search_key::create_search_key;

const MIN_NAME_PREFIX_LENGTH: usize = 3;

struct Region {
    /// The GeoNames country and admin1 code, such as "AU.02".
    id: &'static str,
    abbreviation: &'static str,
    search_key: String,
}

static REGIONS: LazyLock<Vec<Region>> = LazyLock::new(|| {
    let parse_line = |line: &'static str| match line.split('\t').collect::<Vec<_>>()[..] {
        [id, abbreviation, name] => {
            Region { id, abbreviation, search_key: create_search_key(name) }
        }
        _ => panic!("each row of regions.tsv has 3 columns"),
    };
    include_str!("regions.tsv").lines().map(parse_line).collect()
});

/// Returns the regions whose abbreviation is `search_key`, or whose name starts with it.
pub fn find_region_ids(search_key: &str) -> Vec<&'static str> {
    let is_prefix = search_key.len() >= MIN_NAME_PREFIX_LENGTH;
    let is_match = |region: &&Region| {
        region.abbreviation.eq_ignore_ascii_case(search_key)
            || (is_prefix && region.search_key.starts_with(search_key))
    };
    REGIONS.iter().filter(is_match).map(|region| region.id).collect()
}
