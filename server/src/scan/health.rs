use std::cmp::Reverse;
use std::sync::LazyLock;

use garde::Validate;
use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{ScanPrompt, convert_confidence};
use crate::error::ApiError;
use crate::inference::{AnswerSchema, ModelClient, Text, describe_lawn};
use crate::photo::Photo;
use crate::profile::Profile;

const TASK: &str = "Assess the lawn's health. List only problems that the photo shows. A healthy \
    lawn has no issues, and grass that is dormant in its normal season is healthy. Drought, grubs \
    and disease can look alike: unless the cause is plain, start the treatment with a field check \
    that confirms it. Prefer mowing, watering and feeding to pesticides. Give no pesticide rates: \
    the product's label sets them.";

static PROMPT: LazyLock<ScanPrompt> =
    LazyLock::new(|| ScanPrompt::new(TASK, AnswerSchema::new::<HealthAnswer>("health")));

#[derive(Deserialize, JsonSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct HealthAnswer {
    /// False if the photo shows no lawn.
    #[serde(rename = "isSubjectVisible")]
    _is_subject_visible: bool,
    #[garde(length(max = 4), dive)]
    issues: Vec<IssueAnswer>,
    #[garde(range(max = 100))]
    confidence_pct: u8,
}

#[derive(Deserialize, JsonSchema, Validate)]
#[garde(allow_unvalidated)]
struct IssueAnswer {
    kind: IssueKind,
    /// The problem's common name.
    label: Text<80>,
    severity: Severity,
    treatment: Text<500>,
    /// What must be done within days. Empty if nothing is urgent.
    #[garde(length(max = 3))]
    urgent: Vec<Text<250>>,
    #[garde(length(max = 3))]
    prevention: Vec<Text<250>>,
}

#[derive(Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum IssueKind {
    Disease,
    Pest,
    Nutrient,
    Drought,
    Compaction,
    Thatch,
    Moss,
    Other,
}

#[derive(
    Clone, Copy, Deserialize, Eq, JsonSchema, Ord, PartialEq, PartialOrd, Serialize, ToSchema,
)]
#[serde(rename_all = "camelCase")]
enum Severity {
    Low,
    Moderate,
    High,
}

#[derive(Serialize, ToSchema)]
pub struct HealthResult {
    #[schema(minimum = 0, maximum = 1)]
    confidence: f64,
    /// The most severe first. Empty for a healthy lawn.
    issues: Vec<HealthIssue>,
}

#[derive(Serialize, ToSchema)]
struct HealthIssue {
    kind: IssueKind,
    label: String,
    severity: Severity,
    treatment: String,
    urgent: Vec<String>,
    prevention: Vec<String>,
}

pub async fn assess_health(
    model: &ModelClient,
    photo: Photo,
    profile: &Profile,
) -> Result<HealthResult, ApiError> {
    let mut answer: HealthAnswer =
        PROMPT.request_answer(model, photo, describe_lawn(profile)).await?;
    answer.issues.sort_by_key(|issue| Reverse(issue.severity));
    Ok(HealthResult {
        confidence: convert_confidence(answer.confidence_pct),
        issues: answer.issues.into_iter().map(HealthIssue::from).collect(),
    })
}

impl From<IssueAnswer> for HealthIssue {
    fn from(issue: IssueAnswer) -> Self {
        Self {
            kind: issue.kind,
            label: issue.label.into(),
            severity: issue.severity,
            treatment: issue.treatment.into(),
            urgent: Text::into_strings(issue.urgent),
            prevention: Text::into_strings(issue.prevention),
        }
    }
}
