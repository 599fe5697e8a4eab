use std::sync::LazyLock;
use std::time::Duration;

use futures_util::FutureExt;
use garde::Validate;
use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use tokio::time::timeout;
use utoipa::ToSchema;

use super::{ScanPrompt, convert_confidence, remove_repeated_species};
use crate::catalog::{Grass, Range, Season, Species, SpeciesRef};
use crate::error::ApiError;
use crate::inference::{AnswerSchema, ModelClient, Text, describe_lawn};
use crate::photo::Photo;
use crate::profile::Profile;

const MAX_DECODE_DELAY: Duration = Duration::from_millis(50);

const TASK: &str = "Identify the lawn grass from the photo, whatever grass the owner's lawn is \
    said to have. Choose from the catalog, or set speciesId to null and name a species outside \
    it. The tips are for the grass that you identify. Leave mowing heights and herbicides out \
    of them.\nCatalog:";

static PROMPT: LazyLock<ScanPrompt> = LazyLock::new(|| {
    let mut task = TASK.to_owned();
    for Grass { names, season, traits, .. } in Grass::list_all() {
        task += &format!("\n{}: {}; {season:?}-season; {traits}", names.id, names.describe());
    }
    ScanPrompt::new(&task, AnswerSchema::new::<GrassAnswer>("grass"))
});

#[derive(Deserialize, JsonSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct GrassAnswer {
    /// False if the photo shows no grass.
    #[serde(rename = "isSubjectVisible")]
    _is_subject_visible: bool,
    species: GrassCandidate,
    /// Other species that it could be, the likeliest first.
    #[garde(length(max = 2))]
    alternatives: Vec<GrassCandidate>,
    #[garde(range(max = 100))]
    confidence_pct: u8,
    /// How healthy the grass looks, in a few words.
    health_label: Text<60>,
    #[garde(range(min = 10, max = 150))]
    mow_height_min_mm: u16,
    #[garde(range(min = 10, max = 150))]
    mow_height_max_mm: u16,
    #[garde(length(min = 1, max = 4))]
    tips: Vec<Text<300>>,
}

#[derive(Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
struct GrassCandidate {
    species_id: Option<SpeciesRef<Grass>>,
    name: Text<80>,
    scientific_name: Option<Text<80>>,
    season: Season,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GrassResult {
    #[schema(minimum = 0, maximum = 1)]
    confidence: f64,
    /// Null for a species outside the catalog.
    #[schema(required)]
    species_id: Option<String>,
    /// The catalog's English name for the profile's country, or else the model's name.
    species: String,
    #[schema(required)]
    scientific_name: Option<String>,
    season: Season,
    health_label: String,
    /// Green cover in this photo, measured from its pixels.
    #[schema(maximum = 100)]
    coverage_pct: u8,
    mow_height_min_mm: u16,
    mow_height_max_mm: u16,
    tips: Vec<String>,
    #[schema(max_items = 2)]
    alternatives: Vec<GrassAlternative>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GrassAlternative {
    #[schema(required)]
    species_id: Option<String>,
    name: String,
    season: Season,
}

pub async fn identify_grass(
    model: &ModelClient,
    photo: Photo,
    profile: &Profile,
) -> Result<GrassResult, ApiError> {
    // Decoding overlaps the model's work, but not the upload, which it would slow down.
    let (model_photo, upload_end) = photo.share_bytes();
    let (answer, coverage_pct) = tokio::try_join!(
        PROMPT.request_answer::<GrassAnswer>(model, model_photo, describe_lawn(profile)),
        timeout(MAX_DECODE_DELAY, upload_end).then(|_| photo.measure_green_cover_pct()),
    )?;

    let (scientific_name, mow_height_mm) = match answer.species.find_in_catalog() {
        Some(grass) => (grass.names.scientific_name.clone(), grass.get_mow_height_mm(profile)),
        None => {
            let (first, second) = (answer.mow_height_min_mm, answer.mow_height_max_mm);
            let name = answer.species.scientific_name.as_ref().map(|name| name.as_str().to_owned());
            (name, Range { min: first.min(second), max: first.max(second) })
        }
    };
    let primary = answer.species.resolve(profile);
    let alternatives = answer.alternatives.into_iter().map(|candidate| candidate.resolve(profile));
    Ok(GrassResult {
        confidence: convert_confidence(answer.confidence_pct),
        alternatives: remove_repeated_species(&primary.name, alternatives, |grass| &grass.name),
        species_id: primary.species_id,
        species: primary.name,
        scientific_name,
        season: primary.season,
        health_label: answer.health_label.into(),
        coverage_pct,
        mow_height_min_mm: mow_height_mm.min,
        mow_height_max_mm: mow_height_mm.max,
        tips: Text::into_strings(answer.tips),
    })
}

impl GrassCandidate {
    fn find_in_catalog(&self) -> Option<&'static Grass> {
        SpeciesRef::resolve(
            self.species_id.as_ref(),
            self.scientific_name.as_ref().map(Text::as_str),
        )
    }

    fn resolve(self, profile: &Profile) -> GrassAlternative {
        match self.find_in_catalog() {
            Some(grass) => GrassAlternative {
                species_id: Some(grass.names.id.clone()),
                name: grass.names.get_regional_name(profile.country_code.as_deref()),
                season: grass.season,
            },
            None => {
                GrassAlternative { species_id: None, name: self.name.into(), season: self.season }
            }
        }
    }
}
