//! Differences between postcodes as people type them and as GeoNames stores them.

use std::sync::LazyLock;

use regex::Regex;

/// Country, pattern of a full code's search key, and the shorter key that GeoNames has for it.
const SHORT_FORMS: [(&str, &str, &str); 8] = [
    ("GB", r"^([a-z]{1,2}[0-9][a-z0-9]?)[0-9][a-z]{2}$", "${1}"),
    ("CA", r"^([a-z][0-9][a-z])[0-9][a-z][0-9]$", "${1}"),
    ("NL", r"^([0-9]{4})[a-z]{2}$", "${1}"),
    ("US", r"^([0-9]{5})[0-9]{4}$", "${1}"),
    ("IE", r"^([a-z][0-9][0-9w])[a-z0-9]{4}$", "${1}"),
    ("MT", r"^([a-z]{3})[0-9]{4}$", "${1}"),
    ("AR", r"^[a-z]([0-9]{4})(?:[a-z]{3})?$", "${1}"),
    ("BR", r"^([0-9]{5})[0-9]{3}$", "${1}000"),
];

static SHORT_FORM_PATTERNS: LazyLock<[Regex; 8]> = LazyLock::new(|| {
    SHORT_FORMS.map(|(_, pattern, _)| Regex::new(pattern).expect("the pattern is valid"))
});

/// Returns the country and short key for each country whose full code `search_key` could be.
pub fn list_short_forms(search_key: &str) -> Vec<(&'static str, String)> {
    SHORT_FORMS
        .iter()
        .zip(SHORT_FORM_PATTERNS.iter())
        .filter(|(_, pattern)| pattern.is_match(search_key))
        .map(|((country_code, _, replacement), pattern)| {
            (*country_code, pattern.replace(search_key, *replacement).into_owned())
        })
        .collect()
}

/// Removes what people leave out of a stored code: the prefix of "L-4906", or " CEDEX 1".
pub fn remove_affixes(stored_code: &str) -> &str {
    let code = stored_code.split_once(" CEDEX").map_or(stored_code, |(code, _)| code);
    match code.split_once('-') {
        Some((prefix, digits)) if prefix.chars().all(char::is_alphabetic) => digits,
        _ => code,
    }
}
