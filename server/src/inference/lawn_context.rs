use chrono::{Datelike, NaiveDate};

use super::language::get_language_name;
use crate::catalog::{Grass, Range};
use crate::profile::{ClimateZone, Hemisphere, Profile, Units};

const MM_PER_INCH: f64 = 25.4;
const SQUARE_FEET_PER_M2: f64 = 10.764;
/// 1 lb per 1,000 sq ft, in g/m².
const GRAMS_PER_M2_PER_IMPERIAL_RATE: f64 = 4.882;

const NO_HERBICIDES_RULE: &str = "The owner uses no herbicides. Never recommend or name one, \
    including moss killers and weed-and-feed. Give manual and cultural methods instead.";
const UNKNOWN_GRASS_HERBICIDE_RULE: &str = "Any herbicide may injure an unidentified grass. Name \
    no active ingredient, and say to check that the label lists the lawn's grass.";

/// The part of an advising prompt that depends on the profile.
pub fn describe_lawn(profile: &Profile) -> String {
    let lines = [
        Some("The owner's lawn:".to_owned()),
        Some(match &profile.grass_type {
            Some(grass) => describe_grass(grass, profile),
            None => "Grass: not identified.".to_owned(),
        }),
        profile.climate_zone.map(|zone| format!("Climate: {zone:?}.")),
        profile.soil_type.map(|soil| format!("Soil: {soil:?}.")),
        profile.area_m2.map(|area_m2| format!("Area: {}.", format_area(area_m2, profile.units))),
        profile.country_code.as_ref().map(|code| {
            format!("Country code: {code}. Use its plant names and only products allowed there.")
        }),
        profile.hemisphere.map(|hemisphere| format!("Hemisphere: {hemisphere:?}.")),
        profile.local_date.map(|date| describe_date(date, profile)),
        Some(describe_herbicide_rule(profile)),
        Some(describe_language(profile)),
        Some(describe_units(profile.units).to_owned()),
    ];
    lines.into_iter().flatten().collect::<Vec<_>>().join("\n")
}

fn describe_grass(grass: &Grass, profile: &Profile) -> String {
    let height_mm = grass.get_mow_height_mm(profile);
    let nitrogen = grass.annual_nitrogen_grams_per_m2;
    let (height, nitrogen) = match profile.units {
        Units::Metric => (
            format!("{}-{} mm", height_mm.min, height_mm.max),
            format!("{}-{} g/m²", nitrogen.min, nitrogen.max),
        ),
        Units::Imperial => (
            convert_range(height_mm, MM_PER_INCH, "in"),
            convert_range(nitrogen, GRAMS_PER_M2_PER_IMPERIAL_RATE, "lb per 1,000 sq ft"),
        ),
    };
    let propagation = if grass.is_sold_as_seed {
        "It is sold as seed."
    } else {
        "Repair it with sod or plugs, not seed."
    };
    format!(
        "Grass: {}. {:?}-season. Mowing height {height}. Nitrogen per year {nitrogen}. \
         Soil pH {:.1}-{:.1}. {propagation}",
        grass.names.describe(),
        grass.season,
        grass.ideal_ph.min,
        grass.ideal_ph.max,
    )
}

fn convert_range(range: Range<u16>, divisor: f64, unit: &str) -> String {
    format!("{:.1}-{:.1} {unit}", f64::from(range.min) / divisor, f64::from(range.max) / divisor)
}

fn format_area(area_m2: f64, units: Units) -> String {
    match units {
        Units::Metric => format!("{area_m2:.0} m²"),
        Units::Imperial => format!("{:.0} sq ft", area_m2 * SQUARE_FEET_PER_M2),
    }
}

fn describe_date(date: NaiveDate, profile: &Profile) -> String {
    const SEASONS: [&str; 4] = ["winter", "spring", "summer", "autumn"];
    let month_offset = match (profile.climate_zone, profile.hemisphere) {
        (Some(ClimateZone::Tropical), _) => return format!("Today: {date}. There is no winter."),
        (_, None) => return format!("Today: {date}."),
        (_, Some(Hemisphere::North)) => 0,
        (_, Some(Hemisphere::South)) => 6,
    };
    let season = SEASONS[(date.month() as usize + month_offset) % 12 / 3];
    format!("Today: {date}, which is {season} there.")
}

fn describe_herbicide_rule(profile: &Profile) -> String {
    if profile.avoids_herbicides() {
        return NO_HERBICIDES_RULE.to_owned();
    }
    let Some(grass) = &profile.grass_type else {
        return UNKNOWN_GRASS_HERBICIDE_RULE.to_owned();
    };
    let injurious = grass.herbicides.injurious.join(", ");
    let tolerated = match grass.herbicides.tolerated.as_slice() {
        [] => "none known".to_owned(),
        ingredients => ingredients.join(", "),
    };
    format!(
        "Herbicides that injure this grass, never to be recommended: {injurious}. \
         Tolerated: {tolerated}. Treat any other as unsafe unless its label lists this grass."
    )
}

pub fn describe_language(profile: &Profile) -> String {
    let tag = &profile.language;
    let language = get_language_name(tag).unwrap_or("the owner's language");
    format!("Write all text for the owner in {language} (language tag {tag}).")
}

fn describe_units(units: Units) -> &'static str {
    match units {
        Units::Metric => "Use metric units (mm, m², g/m², °C).",
        Units::Imperial => "Use imperial units (inches, sq ft, lb per 1,000 sq ft, °F).",
    }
}
