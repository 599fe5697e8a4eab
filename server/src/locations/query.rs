use super::countries::find_country_codes;
use super::{create_search_key, postcode};

/// The longest region or country that may follow a name without a comma: "New South Wales".
const MAX_QUALIFIER_WORD_COUNT: usize = 3;
/// Shorter prefixes match too many names to be useful.
const MIN_PREFIX_LENGTH: usize = 3;

/// One reading of what the user typed.
#[derive(Debug, PartialEq)]
pub struct SearchTerm {
    pub search_key: String,
    /// Whether names that only start with the key match too.
    pub is_prefix: bool,
    pub area: Option<Area>,
}

/// Where a location must lie: in one of the countries, or in a region with this code or name.
#[derive(Clone, Debug, PartialEq)]
pub struct Area {
    pub region_key: Option<String>,
    pub country_codes: Vec<&'static str>,
}

/// Returns the readings of `query`, the strictest first.
pub fn parse_query(query: &str) -> Vec<SearchTerm> {
    let mut terms = list_terms(query, None);
    let splits = list_splits(query);
    for (name, qualifier) in &splits {
        terms.extend(list_terms(name, parse_area(qualifier)));
    }
    // A qualifier that the data does not know, such as "NSW", must not hide the city.
    for (name, _) in &splits {
        // Whole names only, or a misspelled "San Fransisco" would find Santiago.
        terms.extend(
            list_terms(name, None).into_iter().map(|term| SearchTerm { is_prefix: false, ..term }),
        );
    }
    terms
}

/// Splits into a name and a qualifier: at the first comma, or else before the last words.
fn list_splits(query: &str) -> Vec<(String, String)> {
    let mut parts = query.split([',', '，', '،', '、']);
    if let (Some(name), Some(qualifier)) = (parts.next(), parts.next()) {
        return vec![(name.to_owned(), qualifier.to_owned())];
    }
    let words: Vec<_> = query.split_whitespace().collect();
    let split_indexes = (1..words.len()).rev().take(MAX_QUALIFIER_WORD_COUNT);
    split_indexes.map(|index| (words[..index].join(" "), words[index..].join(" "))).collect()
}

fn list_terms(name: &str, area: Option<Area>) -> Vec<SearchTerm> {
    let search_key = create_search_key(name);
    if search_key.is_empty() {
        return Vec::new();
    }
    let short_forms =
        postcode::list_short_forms(&search_key).into_iter().map(|(country_code, search_key)| {
            let area = Area { region_key: None, country_codes: vec![country_code] };
            SearchTerm { search_key, is_prefix: false, area: Some(area) }
        });
    let is_prefix = search_key.len() >= MIN_PREFIX_LENGTH;
    [SearchTerm { search_key, is_prefix, area }].into_iter().chain(short_forms).collect()
}

fn parse_area(qualifier: &str) -> Option<Area> {
    let key = Some(create_search_key(qualifier)).filter(|key| !key.is_empty())?;
    Some(Area { country_codes: find_country_codes(&key), region_key: Some(key) })
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_proptest_config;

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn every_search_key_is_lower_case_ascii(query in any::<String>()) {
            for SearchTerm { search_key, .. } in parse_query(&query) {
                prop_assert!(!search_key.is_empty());
                prop_assert!(search_key.bytes().all(|byte| byte.is_ascii_lowercase() || byte.is_ascii_digit()));
            }
        }

        #[test]
        fn case_and_stray_spaces_change_nothing(query in "[a-zéü0-9, ]{0,20}") {
            let retyped_query = format!(" {} ", query.to_uppercase().replace(' ', "  "));
            prop_assert_eq!(parse_query(&retyped_query), parse_query(&query));
        }

        #[test]
        fn a_british_postcode_is_read_as_its_outward_code(
            outward_code in "[a-z]{1,2}[0-9][a-z0-9]?",
            inward_code in " ?[0-9][a-z]{2}",
        ) {
            let area = Area { region_key: None, country_codes: vec!["GB"] };
            let terms = parse_query(&format!("{outward_code}{inward_code}"));
            let expected_term = SearchTerm { search_key: outward_code, is_prefix: false, area: Some(area) };
            prop_assert!(terms.contains(&expected_term));
        }
    }
}
