use serde::Serialize;
use sqlx::FromRow;
use utoipa::ToSchema;

use super::countries::get_country_name;

#[derive(FromRow)]
pub struct LocationRow {
    name: String,
    region_code: String,
    region_name: Option<String>,
    country_code: String,
    lat: f64,
    lon: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Location {
    /// Name, region and country. Unique within a response.
    label: String,
    lat: f64,
    lon: f64,
    country_code: String,
}

/// Namesakes that the region does not tell apart also get their coordinates.
pub fn label_locations(rows: Vec<LocationRow>) -> Vec<Location> {
    let labels: Vec<_> = rows.iter().map(LocationRow::create_label).collect();
    let mut locations: Vec<Location> = Vec::new();
    for (row, label) in rows.into_iter().zip(&labels) {
        let is_ambiguous = labels.iter().filter(|other| *other == label).count() > 1;
        let label = if is_ambiguous {
            format!("{label} ({})", row.format_coordinates())
        } else {
            label.clone()
        };
        if locations.iter().all(|location| location.label != label) {
            locations.push(Location {
                label,
                lat: row.lat,
                lon: row.lon,
                country_code: row.country_code,
            });
        }
    }
    locations
}

impl LocationRow {
    fn create_label(&self) -> String {
        // People know letter codes such as "OR", but not numeric ones.
        let is_readable_code =
            self.region_code.len() > 1 && self.region_code.chars().all(char::is_alphabetic);
        let region = self.region_name.as_ref().or(is_readable_code.then_some(&self.region_code));
        let country = get_country_name(&self.country_code);
        match region.filter(|region| **region != self.name) {
            Some(region) => format!("{}, {region}, {country}", self.name),
            None => format!("{}, {country}", self.name),
        }
    }

    fn format_coordinates(&self) -> String {
        let north_or_south = if self.lat < 0.0 { 'S' } else { 'N' };
        let east_or_west = if self.lon < 0.0 { 'W' } else { 'E' };
        format!("{:.1}°{north_or_south} {:.1}°{east_or_west}", self.lat.abs(), self.lon.abs())
    }
}
