use std::collections::HashMap;
use std::sync::LazyLock;

use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Names, Species};
use crate::profile::{ClimateZone, Hemisphere, Profile};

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
    south: Option<Range<u16>>,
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
    /// The height for the climate zone, or else for the hemisphere, or else the default.
    pub fn get_mow_height_mm(&self, profile: &Profile) -> Range<u16> {
        let heights = &self.mow_height_mm;
        let zone_height = profile.climate_zone.and_then(|zone| heights.by_zone.get(&zone).copied());
        let is_south = matches!(profile.hemisphere, Some(Hemisphere::South));
        zone_height.or(heights.south.filter(|_| is_south)).unwrap_or(heights.default)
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

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_mowing_height_is_an_ascending_range() {
        for Grass { names, mow_height_mm: heights, .. } in Grass::list_all() {
            let mut ranges =
                heights.by_zone.values().chain(&heights.south).chain([&heights.default]);
            assert!(ranges.all(|range| range.min < range.max), "{}", names.id);
        }
    }

    #[test]
    fn no_herbicide_is_both_tolerated_and_injurious() {
        for Grass { names, herbicides, .. } in Grass::list_all() {
            let is_injurious = |ingredient| herbicides.injurious.contains(ingredient);
            assert!(!herbicides.tolerated.iter().any(is_injurious), "{}", names.id);
        }
    }
}
