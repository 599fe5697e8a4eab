use std::sync::Arc;

use axum::Json;
use axum::extract::{Request, State};
use serde::Deserialize;
use serde::de::IntoDeserializer;
use utoipa::ToSchema;

use super::PROFILE_FIELD;
use crate::error::{ApiError, ErrorResponse};
use crate::http::{Admission, FieldSpec, Form};
use crate::photo::Photo;
use crate::profile::Profile;
use crate::scan::{self, ScanResponse, ScanType};
use crate::state::AppState;

const TYPE_FIELD: FieldSpec = FieldSpec::text("type", 20);
const IMAGE_FIELD: FieldSpec = FieldSpec::images("image", 1);

#[derive(ToSchema)]
struct ScanRequest {
    #[schema(rename = "type")]
    scan_type: ScanType,
    /// A JPEG of at most 4 MiB, with a long edge of 300 to 4096 px.
    #[schema(value_type = String, content_media_type = "image/jpeg")]
    image: Photo,
    profile: Profile,
}

/// Identifies a grass or weed, assesses a lawn's health or reads a soil test.
#[utoipa::path(
    post,
    path = "/scan",
    request_body(content = ScanRequest, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The result for the requested type", body = ScanResponse),
        (status = "default", description = "An error", body = ErrorResponse),
    ),
)]
pub async fn scan_photo(
    State(state): State<Arc<AppState>>,
    admission: Admission,
    request: Request,
) -> Result<Json<ScanResponse>, ApiError> {
    let fields = [TYPE_FIELD, IMAGE_FIELD, PROFILE_FIELD];
    let mut form = Form::read(request, &fields, state.timeouts.upload).await?;
    let ScanRequest { scan_type, image, profile } = ScanRequest {
        scan_type: parse_scan_type(&TYPE_FIELD.require(form.take_text(TYPE_FIELD)?)?)?,
        profile: PROFILE_FIELD.require(form.take_json(PROFILE_FIELD)?)?,
        image: IMAGE_FIELD.require(form.take_photos(IMAGE_FIELD).await?.pop())?,
    };
    state.daily_limit.count_request(admission.client_ip).await?;
    Ok(Json(scan::scan_photo(&state.model, scan_type, image, &profile).await?))
}

fn parse_scan_type(text: &str) -> Result<ScanType, ApiError> {
    ScanType::deserialize(text.into_deserializer()).map_err(|error: serde::de::value::Error| {
        TYPE_FIELD.create_error(format!("is invalid: {error}"))
    })
}
