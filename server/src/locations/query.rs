use super::countries::find_country_codes;
use super::postcode;
use super::regions::find_region_ids;
use super::search_key::{create_search_key, romanize_search_key};

/// The slash is Brazilian usage: "Campinas/SP".
const SEPARATORS: [char; 5] = [',', '，', '،', '、', '/'];
/// The longest region or country that may follow a name without a comma: "New South Wales".
const MAX_QUALIFIER_WORD_COUNT: usize = 3;
/// Three Latin letters, or one Chinese character. Less matches too many names to be useful.
const MIN_PARTIAL_KEY_BYTES: usize = 3;

/// One reading of what the user typed.
#[derive(Debug, PartialEq)]
pub struct SearchTerm {
    pub search_key: String,
    /// Whether names that only start with the key match too.
    pub is_prefix: bool,
    pub area: Option<Area>,
}

/// Where a location must lie. Matching any one field is enough.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct Area {
    pub country_codes: Vec<&'static str>,
    /// The code, or the start of the name, of an imported region.
    pub region_key: Option<String>,
    pub region_ids: Vec<&'static str>,
}

impl Area {
    fn from_country(country_code: &'static str) -> Self {
        Self { country_codes: vec![country_code], ..Self::default() }
    }

    fn from_qualifier(qualifier: &str) -> Option<Self> {
        let key = Some(create_search_key(qualifier)).filter(|key| !key.is_empty())?;
        Some(Self {
            country_codes: find_country_codes(&key),
            region_ids: find_region_ids(&key),
            region_key: Some(key),
        })
    }
}

/// Returns the readings of `query`, the strictest first.
pub fn parse_query(query: &str) -> Vec<SearchTerm> {
    let mut terms = list_qualified_terms(query);
    if let Some((postcode, remainder)) = split_off_postcode(query) {
        terms.extend(list_terms(&postcode, None));
        terms.extend(list_qualified_terms(&remainder));
    }
    // A qualifier that the data does not know, such as "Bayern", must not hide the city.
    let unqualified_terms = list_splits(query)
        .into_iter()
        .flat_map(|(name, _)| list_terms(&name, None))
        .filter(|term| term.search_key.len() >= MIN_PARTIAL_KEY_BYTES)
        // Whole names only, or a misspelled "San Fransisco" would find Santiago.
        .map(|term| SearchTerm { is_prefix: false, ..term });
    terms.extend(unqualified_terms);
    terms
}

/// Reads `query` as a name, and then as a name within a region or country.
fn list_qualified_terms(query: &str) -> Vec<SearchTerm> {
    let mut terms = list_terms(query, None);
    for (name, qualifier) in list_splits(query) {
        terms.extend(list_terms(&name, Area::from_qualifier(&qualifier)));
    }
    terms
}

/// Splits "Austin, TX 78701" into its words with digits and the others, if it has both.
fn split_off_postcode(query: &str) -> Option<(String, String)> {
    let (postcode, remainder): (String, String) = query
        .split_inclusive(|character: char| {
            character.is_whitespace() || SEPARATORS.contains(&character)
        })
        .partition(|word| word.contains(char::is_numeric));
    let has_both = !postcode.is_empty() && remainder.contains(char::is_alphabetic);
    has_both.then_some((postcode, remainder))
}

/// Splits into a name and a qualifier: at the first separator, or else before the last words.
fn list_splits(query: &str) -> Vec<(String, String)> {
    let mut parts = query.split(SEPARATORS);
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
    let is_prefix = search_key.len() >= MIN_PARTIAL_KEY_BYTES;
    let mut terms =
        vec![SearchTerm { search_key: search_key.clone(), is_prefix, area: area.clone() }];
    // GeoNames has only the Latin name of many small towns.
    if let Some(search_key) = romanize_search_key(&search_key) {
        terms.push(SearchTerm { search_key, is_prefix: false, area });
    }
    for (country_code, search_key) in postcode::list_short_forms(&search_key) {
        let area = Some(Area::from_country(country_code));
        terms.push(SearchTerm { search_key, is_prefix: false, area });
    }
    terms
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_proptest_config;

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn every_search_key_is_alphanumeric(query in any::<String>()) {
            for SearchTerm { search_key, .. } in parse_query(&query) {
                prop_assert!(!search_key.is_empty());
                prop_assert!(search_key.chars().all(char::is_alphanumeric));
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
            let area = Area::from_country("GB");
            let terms = parse_query(&format!("{outward_code}{inward_code}"));
            let expected_term = SearchTerm { search_key: outward_code, is_prefix: false, area: Some(area) };
            prop_assert!(terms.contains(&expected_term));
        }
    }
}
