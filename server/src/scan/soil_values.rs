//! Values of a soil test. One that cannot be read with certainty is null, never a guess.

use std::ops::RangeInclusive;
use std::sync::LazyLock;

use regex::Regex;
use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const PH_RANGE: RangeInclusive<f64> = 3.0..=10.0;

/// Three digits after the separator are refused unless the whole part is 0 or absent:
/// "1,200" and "1.200" each mean 1.2 in some countries and 1200 in others.
static UNAMBIGUOUS_DECIMAL: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:[0-9]{1,5}(?:[.,][0-9]{1,2})?|0?[.,][0-9]{1,4})$")
        .expect("the pattern is valid")
});

#[derive(Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PhMethod {
    Water,
    Cacl2,
    Kcl,
}

#[derive(Clone, Copy, Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum NutrientRating {
    Low,
    Medium,
    High,
}

#[derive(Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum NutrientUnit {
    Ppm,
    MgPerL,
    LbPerAcre,
    KgPerHa,
    MgPer100g,
    CmolPerKg,
    Index,
}

#[derive(Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum NutrientForm {
    Element,
    Oxide,
}

#[derive(Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Extractant {
    Mehlich3,
    Bray1,
    Olsen,
}

pub fn parse_ph(text: &str) -> Option<f64> {
    parse_decimal(text).filter(|ph| PH_RANGE.contains(ph))
}

pub fn parse_decimal(text: &str) -> Option<f64> {
    UNAMBIGUOUS_DECIMAL.is_match(text).then(|| text.replace(',', "."))?.parse().ok()
}

/// British laboratories split potassium index 2 into "2-" and "2+".
pub fn parse_index(text: &str) -> Option<f64> {
    parse_decimal(text.trim_end_matches(['-', '−', '+']))
}

impl NutrientRating {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Low => "low",
            Self::Medium => "medium",
            Self::High => "high",
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_proptest_config;

    #[test]
    fn ph_is_accepted_from_3_to_10() {
        let values = ["2.9", "3.0", "10", "10.1"].map(parse_ph);
        assert_eq!(values, [None, Some(3.0), Some(10.0), None]);
    }

    #[test]
    fn a_possible_grouping_mark_is_not_guessed() {
        assert_eq!(["1,200", "1.200", "0.125"].map(parse_decimal), [None, None, Some(0.125)]);
    }

    #[test]
    fn the_leading_zero_may_be_absent() {
        assert_eq!(parse_decimal(".35"), Some(0.35));
    }

    #[test]
    fn ranges_bounds_and_words_are_not_numbers() {
        for text in ["6.0-6.5", "<5", "200+", "-3", "1e3", "NaN", "12 ppm", ""] {
            assert_eq!(parse_decimal(text), None, "{text}");
        }
    }

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn either_decimal_mark_gives_the_value(hundredths in 0..1_000_000_u32, mark in "[.,]") {
            let text = format!("{}{mark}{:02}", hundredths / 100, hundredths % 100);
            prop_assert_eq!(parse_decimal(&text), Some(f64::from(hundredths) / 100.0));
        }

        #[test]
        fn no_text_gives_a_ph_out_of_range(text in "[0-9.,e٦-]{0,5}") {
            prop_assert!(parse_ph(&text).is_none_or(|ph| (3.0..=10.0).contains(&ph)));
        }
    }
}
