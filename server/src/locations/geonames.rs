//! Rows of GeoNames dumps. The number of columns tells which kind of dump a row is from.

use std::collections::BTreeSet;

use anyhow::{Context, bail, ensure};
use csv::StringRecord;

use super::postcode;
use super::search_key::create_search_key;

const CITY_COLUMN_COUNT: usize = 19;
const POSTCODE_COLUMN_COUNT: usize = 12;
const REGION_COLUMN_COUNT: usize = 4;
const POPULATED_PLACE_CLASS: &str = "P";

pub enum Row {
    Location(SourceLocation),
    Region(Region),
    /// A mountain, river or other feature of a full country dump, or a code without coordinates.
    Skipped,
}

pub struct SourceLocation {
    /// Stable across releases of a dump.
    pub id: String,
    pub name: String,
    pub primary_key: String,
    pub search_keys: BTreeSet<String>,
    pub is_postcode: bool,
    pub region_code: String,
    pub region_name: Option<String>,
    pub country_code: String,
    pub population: i64,
    pub lat: f64,
    pub lon: f64,
}

pub struct Region {
    pub country_code: String,
    pub region_code: String,
    pub name: String,
}

pub fn parse_row(record: &StringRecord) -> anyhow::Result<Row> {
    match record.len() {
        CITY_COLUMN_COUNT if &record[6] != POPULATED_PLACE_CLASS => Ok(Row::Skipped),
        CITY_COLUMN_COUNT => parse_city(record).map(Row::Location),
        POSTCODE_COLUMN_COUNT if record[9].is_empty() => Ok(Row::Skipped),
        POSTCODE_COLUMN_COUNT => parse_postcode(record).map(Row::Location),
        REGION_COLUMN_COUNT => parse_region(record).map(Row::Region),
        column_count => bail!(
            "found {column_count} tab-separated columns; expected {CITY_COLUMN_COUNT} (cities), \
             {POSTCODE_COLUMN_COUNT} (postal codes) or {REGION_COLUMN_COUNT} (admin1 codes)"
        ),
    }
}

fn parse_city(record: &StringRecord) -> anyhow::Result<SourceLocation> {
    let (name, ascii_name, alternate_names) = (&record[1], &record[2], &record[3]);
    Ok(SourceLocation {
        id: record[0].to_owned(),
        name: name.to_owned(),
        primary_key: create_search_key(name),
        search_keys: create_search_keys(
            [name, ascii_name].into_iter().chain(alternate_names.split(',')),
        ),
        is_postcode: false,
        region_code: record[10].to_owned(),
        region_name: None,
        country_code: record[8].to_owned(),
        population: match &record[14] {
            "" => 0,
            text => text.parse::<i64>().context("invalid population")?.max(0),
        },
        lat: parse_degrees("latitude", &record[4], 90.0)?,
        lon: parse_degrees("longitude", &record[5], 180.0)?,
    })
}

fn parse_postcode(record: &StringRecord) -> anyhow::Result<SourceLocation> {
    let (country_code, code, place_name, region_code) =
        (&record[0], &record[1], &record[2], &record[4]);
    Ok(SourceLocation {
        id: format!("{country_code}:{code}:{place_name}"),
        name: format!("{code} {place_name}").trim().to_owned(),
        primary_key: create_search_key(code),
        search_keys: create_search_keys([code, postcode::remove_affixes(code)].into_iter()),
        is_postcode: true,
        region_code: region_code.to_owned(),
        region_name: Some(record[3].to_owned()).filter(|name| !name.is_empty()),
        country_code: country_code.to_owned(),
        population: 0,
        lat: parse_degrees("latitude", &record[9], 90.0)?,
        lon: parse_degrees("longitude", &record[10], 180.0)?,
    })
}

fn parse_region(record: &StringRecord) -> anyhow::Result<Region> {
    let (country_code, region_code) =
        record[0].split_once('.').context("expected an admin1 key such as US.OR")?;
    Ok(Region {
        country_code: country_code.to_owned(),
        region_code: region_code.to_owned(),
        name: record[1].to_owned(),
    })
}

fn create_search_keys<'a>(names: impl Iterator<Item = &'a str>) -> BTreeSet<String> {
    names.map(create_search_key).filter(|key| !key.is_empty()).collect()
}

fn parse_degrees(name: &str, text: &str, limit: f64) -> anyhow::Result<f64> {
    let degrees: f64 = text.parse().with_context(|| format!("invalid {name} `{text}`"))?;
    ensure!((-limit..=limit).contains(&degrees), "{name} {degrees} is out of range");
    Ok(degrees)
}

#[cfg(test)]
mod tests {
    use proptest::collection::vec;
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_proptest_config;

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn any_row_is_refused_or_has_valid_coordinates(
            columns in vec("P|NaN|inf|-?[0-9]{1,3}|é\"|", 0..21)
        ) {
            if let Ok(Row::Location(location)) = parse_row(&StringRecord::from(columns)) {
                prop_assert!(location.lat.abs() <= 90.0 && location.lon.abs() <= 180.0);
            }
        }

        #[test]
        fn a_postcode_row_keeps_its_code_and_coordinates(
            code in "0[0-9]{4}",
            lat in -90.0..90.0_f64,
            lon in -180.0..180.0_f64,
        ) {
            let line = format!("NA\t{code}\tTown\t\t\t\t\t\t\t{lat}\t{lon}\t");
            let Ok(Row::Location(location)) = parse_row(&line.split('\t').collect()) else {
                return Err(TestCaseError::fail("expected a location"));
            };
            prop_assert_eq!((location.primary_key, location.lat, location.lon), (code, lat, lon));
        }
    }
}
