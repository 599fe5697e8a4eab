use std::collections::HashMap;
use std::sync::LazyLock;

use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Names, Species};
use crate::profile::ClimateZone;

static GRASSES: LazyLock<Vec<Grass>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../data/grasses.json")).expect("grasses.json is valid")
});

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Grass {
    #[serde(flatten)]
    pub names: Names,
    pub season: Season,
    pub traits: String,
    mow_height_mm: MowHeights,
    pub annual_nitrogen_grams_per_m2: Range<u16>,
    pub ideal_ph: Range<f64>,
    pub is_sold_as_seed: bool,
    pub herbicides: HerbicideTolerance,
}

#[derive(Clone, Copy, Debug, Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Season {
    Cool,
    Warm,
}

#[derive(Clone, Copy, Deserialize)]
pub struct Range<T> {
    pub min: T,
    pub max: T,
}

#[derive(Deserialize)]
struct MowHeights {
    default: Range<u16>,
    #[serde(flatten)]
    by_zone: HashMap<ClimateZone, Range<u16>>,
}

/// Active ingredients. One in neither list counts as unsafe.
#[derive(Deserialize)]
pub struct HerbicideTolerance {
    pub tolerated: Vec<String>,
    pub injurious: Vec<String>,
}

impl Grass {
    pub fn get_mow_height_mm(&self, climate_zone: Option<ClimateZone>) -> Range<u16> {
        let heights = &self.mow_height_mm;
        *climate_zone.and_then(|zone| heights.by_zone.get(&zone)).unwrap_or(&heights.default)
    }
}

impl Species for Grass {
    fn list_all() -> &'static [Self] {
        &GRASSES
    }

    fn get_names(&self) -> &Names {
        &self.names
    }
}
