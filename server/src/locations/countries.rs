//! English country names by ISO 3166 code, after the Unicode CLDR.

use std::sync::LazyLock;

use super::search_key::create_search_key;

const MIN_NAME_PREFIX_LENGTH: usize = 4;
/// Search key and country code.
const ALIASES: [(&str, &str); 3] = [("uk", "GB"), ("usa", "US"), ("turkey", "TR")];

struct Country {
    code: &'static str,
    name: &'static str,
    search_key: String,
}

static COUNTRIES: LazyLock<Vec<Country>> = LazyLock::new(|| {
    let rows = include_str!("countries.tsv").lines().filter_map(|line| line.split_once('\t'));
    rows.map(|(code, name)| Country { code, name, search_key: create_search_key(name) }).collect()
});

/// Returns the code itself for a country that the table lacks.
pub fn get_country_name(code: &str) -> &str {
    COUNTRIES.iter().find(|country| country.code == code).map_or(code, |country| country.name)
}

/// Returns the countries whose code or alias is `search_key`, or whose name starts with it.
pub fn find_country_codes(search_key: &str) -> Vec<&'static str> {
    let is_prefix = search_key.len() >= MIN_NAME_PREFIX_LENGTH;
    let is_match = |country: &&Country| {
        country.code.eq_ignore_ascii_case(search_key)
            || ALIASES.contains(&(search_key, country.code))
            || (is_prefix && country.search_key.starts_with(search_key))
    };
    COUNTRIES.iter().filter(is_match).map(|country| country.code).collect()
}
