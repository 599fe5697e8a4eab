use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::catalog::{Grass, SpeciesRef};

/// The lawn as the model needs to know it. It has no free text and no coordinates.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct Profile {
    /// A catalog id such as `tallFescue`, or null if unknown.
    #[schema(value_type = Option<String>)]
    pub grass_type: Option<SpeciesRef<Grass>>,
    pub units: Units,
    /// A BCP 47 tag.
    #[garde(length(max = 35), pattern(r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$"))]
    pub language: String,
    pub climate_zone: Option<ClimateZone>,
    pub soil_type: Option<SoilType>,
    #[garde(range(min = 0.0, max = 1e8))]
    pub area_m2: Option<f64>,
    pub hemisphere: Option<Hemisphere>,
    /// ISO 3166-1 alpha-2, in upper case.
    #[garde(pattern(r"^[A-Z]{2}$"))]
    pub country_code: Option<String>,
    pub local_date: Option<NaiveDate>,
    avoid_herbicides: Option<bool>,
}

impl Profile {
    pub fn avoids_herbicides(&self) -> bool {
        self.avoid_herbicides.unwrap_or(false)
    }
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Units {
    Metric,
    Imperial,
}

#[derive(Clone, Copy, Debug, Deserialize, Eq, Hash, PartialEq, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ClimateZone {
    Cold,
    Maritime,
    Transition,
    Mediterranean,
    Subtropical,
    Tropical,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum SoilType {
    Clay,
    Loam,
    Sand,
    Unknown,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Hemisphere {
    North,
    South,
}
