use std::sync::LazyLock;

use garde::Validate;
use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{ScanPrompt, convert_confidence, remove_repeated_species};
use crate::catalog::{LifeCycle, Species, SpeciesRef, Weed, WeedClass};
use crate::error::ApiError;
use crate::inference::{AnswerSchema, ModelClient, Text, describe_lawn};
use crate::photo::Photo;
use crate::profile::Profile;

const TASK: &str = "Identify the main weed in the photo and say how to control it in this lawn. \
    Choose from the catalog, or set speciesId to null and name a species outside it. Say so \
    where a method fails on this weed, as a pre-emergent does on an established perennial. Give \
    no herbicide rates: the product's label sets them.\nCatalog:";

static PROMPT: LazyLock<ScanPrompt> = LazyLock::new(|| {
    let mut task = TASK.to_owned();
    for Weed { names, weed_class, life_cycle } in Weed::list_all() {
        task += &format!("\n{}: {}; {weed_class:?}; {life_cycle:?}", names.id, names.describe());
    }
    ScanPrompt::new(&task, AnswerSchema::new::<WeedAnswer>("weed"))
});

#[derive(Deserialize, JsonSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct WeedAnswer {
    /// False if the photo shows no plant that could be a lawn weed.
    #[serde(rename = "isSubjectVisible")]
    _is_subject_visible: bool,
    species: WeedCandidate,
    /// Other species that it could be, the likeliest first.
    #[garde(length(max = 2))]
    alternatives: Vec<WeedCandidate>,
    #[garde(range(max = 100))]
    confidence_pct: u8,
    life_cycle: Option<LifeCycle>,
    /// How and when to stop its seeds from sprouting.
    pre_emergent: Text<500>,
    /// How and when to control plants that are already growing.
    post_emergent: Text<500>,
    /// How to remove it by hand.
    manual: Text<500>,
    /// Lawn care that keeps it out.
    prevention: Text<500>,
}

#[derive(Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
struct WeedCandidate {
    species_id: Option<SpeciesRef<Weed>>,
    name: Text<80>,
    scientific_name: Option<Text<80>>,
    weed_class: WeedClass,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeedResult {
    #[schema(minimum = 0, maximum = 1)]
    confidence: f64,
    /// Null for a species outside the catalog.
    #[schema(required)]
    species_id: Option<String>,
    /// The catalog's English name for the profile's country, or else the model's name.
    name: String,
    #[schema(required)]
    scientific_name: Option<String>,
    weed_class: WeedClass,
    #[schema(required)]
    life_cycle: Option<LifeCycle>,
    pre_emergent: String,
    post_emergent: String,
    manual: String,
    prevention: String,
    #[schema(max_items = 2)]
    alternatives: Vec<WeedAlternative>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WeedAlternative {
    #[schema(required)]
    species_id: Option<String>,
    name: String,
    weed_class: WeedClass,
}

pub async fn identify_weed(
    model: &ModelClient,
    photo: Photo,
    profile: &Profile,
) -> Result<WeedResult, ApiError> {
    let answer: WeedAnswer = PROMPT.request_answer(model, photo, describe_lawn(profile)).await?;

    let (scientific_name, life_cycle) = match answer.species.find_in_catalog() {
        Some(weed) => (weed.names.scientific_name.clone(), Some(weed.life_cycle)),
        None => {
            let name = answer.species.scientific_name.as_ref().map(|name| name.as_str().to_owned());
            (name, answer.life_cycle)
        }
    };
    let primary = answer.species.resolve(profile);
    let alternatives = answer.alternatives.into_iter().map(|candidate| candidate.resolve(profile));
    Ok(WeedResult {
        confidence: convert_confidence(answer.confidence_pct),
        alternatives: remove_repeated_species(&primary.name, alternatives, |weed| &weed.name),
        species_id: primary.species_id,
        name: primary.name,
        scientific_name,
        weed_class: primary.weed_class,
        life_cycle,
        pre_emergent: answer.pre_emergent.into(),
        post_emergent: answer.post_emergent.into(),
        manual: answer.manual.into(),
        prevention: answer.prevention.into(),
    })
}

impl WeedCandidate {
    fn find_in_catalog(&self) -> Option<&'static Weed> {
        SpeciesRef::resolve(
            self.species_id.as_ref(),
            self.scientific_name.as_ref().map(Text::as_str),
        )
    }

    fn resolve(self, profile: &Profile) -> WeedAlternative {
        match self.find_in_catalog() {
            Some(weed) => WeedAlternative {
                species_id: Some(weed.names.id.clone()),
                name: weed.names.get_regional_name(profile.country_code.as_deref()),
                weed_class: weed.weed_class,
            },
            None => WeedAlternative {
                species_id: None,
                name: self.name.into(),
                weed_class: self.weed_class,
            },
        }
    }
}
