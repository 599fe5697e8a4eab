//! City and postcode search over imported GeoNames dumps.

mod countries;
mod geonames;
mod import;
mod label;
mod postcode;
mod query;
mod regions;
mod search;
mod search_key;

pub use import::import_file;
pub(crate) use label::Location;
pub(crate) use search::find_locations;
