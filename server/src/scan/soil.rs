use std::sync::LazyLock;

use garde::Validate;
use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::soil_values::{
    Extractant, NutrientForm, NutrientRating, NutrientUnit, PhMethod, parse_decimal, parse_index,
    parse_ph,
};
use super::{ScanPrompt, convert_confidence};
use crate::error::ApiError;
use crate::inference::{AnswerSchema, ModelClient, Text, describe_language};
use crate::photo::Photo;
use crate::profile::Profile;

const TASK: &str = "Transcribe the soil test kit, strip, meter or laboratory report. Use null for \
    anything absent or unreadable; never guess or convert. Write numbers with a decimal point \
    and without grouping marks or units. Buffer pH (BpH, SMP, buffer index, lime index) is not \
    soil pH. Skip reference ranges, % saturation, total nitrogen and ammonium. A recommended \
    amount is an amendment, not a result. mg/kg is ppm, and meq/100 g is cmolPerKg. Give an index \
    only where no concentration is printed. Ratings: depleted, deficient, trace, very low, below \
    optimum, classes A and B and UK indices 0 and 1 are low; adequate, sufficient, optimum, class \
    C and UK index 2 are medium; surplus, very high, above optimum, excessive, classes D to F and \
    UK indices from 3 are high. Never transcribe a name or an address.";

static PROMPT: LazyLock<ScanPrompt> =
    LazyLock::new(|| ScanPrompt::new(TASK, AnswerSchema::new::<SoilAnswer>("soil")));

#[derive(Deserialize, JsonSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct SoilAnswer {
    /// False if the photo shows no soil test.
    #[serde(rename = "isSubjectVisible")]
    _is_subject_visible: bool,
    // Asked for, and first, so that the model does not report it as the soil's pH.
    #[serde(rename = "bufferPh")]
    _buffer_ph: Option<Text<16>>,
    // Text, because a range in the schema would force an impossible reading into that range.
    soil_ph: Option<Text<16>>,
    ph_method: Option<PhMethod>,
    nitrogen: NutrientAnswer,
    phosphorus: NutrientAnswer,
    potassium: NutrientAnswer,
    /// Only recommendations printed on the report, in their printed units. Add none yourself.
    #[garde(length(max = 6))]
    amendments: Vec<AmendmentAnswer>,
    #[garde(range(max = 100))]
    confidence_pct: u8,
}

#[derive(Deserialize, JsonSchema)]
struct NutrientAnswer {
    number: Option<Text<16>>,
    #[serde(flatten)]
    detail: NutrientDetail,
}

#[derive(Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
struct AmendmentAnswer {
    product_id: ProductId,
    product: Text<80>,
    rate: Text<120>,
    timing: Option<Text<200>>,
}

#[derive(Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ProductId {
    Lime,
    Sulfur,
    Nitrogen,
    Phosphorus,
    Potassium,
    Other,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SoilResult {
    #[schema(minimum = 0, maximum = 1)]
    confidence: f64,
    #[schema(required, minimum = 3, maximum = 10)]
    ph: Option<f64>,
    #[schema(required)]
    ph_method: Option<PhMethod>,
    /// `low`, `medium`, `high` or a decimal number, as are `p` and `k`.
    #[schema(required, pattern = r"^(low|medium|high|[0-9]+(\.[0-9]+)?)$")]
    n: Option<String>,
    #[schema(required, pattern = r"^(low|medium|high|[0-9]+(\.[0-9]+)?)$")]
    p: Option<String>,
    #[schema(required, pattern = r"^(low|medium|high|[0-9]+(\.[0-9]+)?)$")]
    k: Option<String>,
    nutrient_details: NutrientDetails,
    /// Only those printed on the report.
    amendments: Vec<Amendment>,
}

#[derive(Serialize, ToSchema)]
struct NutrientDetails {
    n: NutrientDetail,
    p: NutrientDetail,
    k: NutrientDetail,
}

#[derive(Deserialize, JsonSchema, Serialize, ToSchema)]
struct NutrientDetail {
    #[schema(required)]
    unit: Option<NutrientUnit>,
    /// The rating that the test itself shows.
    #[schema(required)]
    rating: Option<NutrientRating>,
    /// `oxide` for NO3, P2O5 and K2O; `element` for NO3-N, P and K.
    #[schema(required)]
    form: Option<NutrientForm>,
    #[schema(required)]
    extractant: Option<Extractant>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Amendment {
    product_id: ProductId,
    product: String,
    rate: String,
    /// Empty if the report gives none.
    timing: String,
}

pub async fn read_soil_test(
    model: &ModelClient,
    photo: Photo,
    profile: &Profile,
) -> Result<SoilResult, ApiError> {
    // Without the lawn, whose ideal pH and units the model could copy in place of the printed ones.
    let answer: SoilAnswer =
        PROMPT.request_answer(model, photo, describe_language(profile)).await?;
    let ph = answer.soil_ph.and_then(|text| parse_ph(text.as_str()));
    let (n, n_detail) = answer.nitrogen.resolve();
    let (p, p_detail) = answer.phosphorus.resolve();
    let (k, k_detail) = answer.potassium.resolve();
    Ok(SoilResult {
        confidence: convert_confidence(answer.confidence_pct),
        ph,
        ph_method: ph.and(answer.ph_method),
        n,
        p,
        k,
        nutrient_details: NutrientDetails { n: n_detail, p: p_detail, k: k_detail },
        amendments: answer.amendments.into_iter().map(Amendment::from).collect(),
    })
}

impl NutrientAnswer {
    /// Returns the number if it is readable, or else the rating.
    fn resolve(self) -> (Option<String>, NutrientDetail) {
        let rating = self.detail.rating;
        let parse_number = match self.detail.unit {
            Some(NutrientUnit::Index) => parse_index,
            _ => parse_decimal,
        };
        match self.number.and_then(|text| parse_number(text.as_str())) {
            Some(number) => (Some(number.to_string()), self.detail),
            None => (
                rating.map(|rating| rating.as_str().to_owned()),
                NutrientDetail { unit: None, rating, form: None, extractant: None },
            ),
        }
    }
}

impl From<AmendmentAnswer> for Amendment {
    fn from(amendment: AmendmentAnswer) -> Self {
        Self {
            product_id: amendment.product_id,
            product: amendment.product.into(),
            rate: amendment.rate.into(),
            timing: amendment.timing.map(String::from).unwrap_or_default(),
        }
    }
}
