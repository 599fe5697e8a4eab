use std::sync::Arc;

use axum::Json;
use axum::extract::{Request, State};

use super::PROFILE_FIELD;
use crate::error::{ApiError, ErrorResponse};
use crate::http::{Admission, FieldSpec, Form};
use crate::plan::{self, PlanRequest, PlanResponse};
use crate::state::AppState;

const NOTES_FIELD: FieldSpec = FieldSpec::text("notes", 2000);
const IMAGES_FIELD: FieldSpec = FieldSpec::images("images", 3);
/// Room for 5 scans of the largest size.
const SCANS_FIELD: FieldSpec = FieldSpec::text("scans", 100_000);

/// Proposes tasks from the owner's notes, photos and recent scans.
#[utoipa::path(
    post,
    path = "/plan",
    request_body(content = PlanRequest, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The proposed tasks, possibly none", body = PlanResponse),
        (status = "default", description = "An error", body = ErrorResponse),
    ),
)]
pub async fn propose_tasks(
    State(state): State<Arc<AppState>>,
    admission: Admission,
    request: Request,
) -> Result<Json<PlanResponse>, ApiError> {
    let fields = [NOTES_FIELD, IMAGES_FIELD, SCANS_FIELD, PROFILE_FIELD];
    let mut form = Form::read(request, &fields, state.timeouts.upload).await?;
    let request = PlanRequest {
        notes: form.take_text(NOTES_FIELD)?,
        scans: form.take_json(SCANS_FIELD)?.unwrap_or_default(),
        profile: PROFILE_FIELD.require(form.take_json(PROFILE_FIELD)?)?,
        images: form.take_photos(IMAGES_FIELD).await?,
    };
    state.daily_limit.count_request(admission.client_ip).await?;
    Ok(Json(plan::propose_tasks(&state.model, request).await?))
}
