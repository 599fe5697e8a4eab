//! City and postcode search over imported GeoNames dumps.

mod countries;
mod geonames;
mod import;
mod label;
mod postcode;
mod query;
mod search;

pub use import::import_file;
pub(crate) use label::Location;
pub(crate) use search::find_locations;

/// Reduces a name to lower-case ASCII letters and digits, so that case, accents, spaces and
/// punctuation never decide a match.
fn create_search_key(text: &str) -> String {
    let ascii = deunicode::deunicode_with_tofu(text, "");
    ascii
        .chars()
        .filter(char::is_ascii_alphanumeric)
        .map(|letter| letter.to_ascii_lowercase())
        .collect()
}
