use std::sync::Arc;

use async_stream::stream;
use axum::Json;
use axum::extract::{Request, State};
use axum::http::HeaderMap;
use axum::http::header::ACCEPT;
use axum::response::sse::{Event, Sse};
use axum::response::{IntoResponse, Response};
use futures_util::{Stream, StreamExt};
use serde::Serialize;
use utoipa::ToSchema;

use super::PROFILE_FIELD;
use crate::chat::{ChatRequest, create_conversation};
use crate::error::{ApiError, ErrorResponse};
use crate::http::{Admission, FieldSpec, Form};
use crate::scan::ScanSummary;
use crate::state::AppState;

const TEXT_FIELD: FieldSpec = FieldSpec::text("text", 2000);
const IMAGE_FIELD: FieldSpec = FieldSpec::images("image", 1);
/// Room for 12 messages of 4,000 characters, each character escaped in JSON.
const PREVIOUS_MESSAGES_FIELD: FieldSpec = FieldSpec::text("previousMessages", 300_000);
const SCAN_FIELD: FieldSpec = FieldSpec::text("scan", ScanSummary::MAX_CHARS);

#[derive(Serialize, ToSchema)]
struct ChatResponse {
    #[schema(min_length = 1)]
    text: String,
}

/// The data of a `delta` event: the next part of the answer.
#[derive(Serialize, ToSchema)]
struct ChatDelta {
    text: String,
}

/// Answers a lawn care question.
///
/// With `Accept: text/event-stream` the answer is `delta` events, then either `done` with `{}`
/// or `error` with an `ErrorResponse`. An error before the first text is an ordinary response.
#[utoipa::path(
    post,
    path = "/chat",
    request_body(content = ChatRequest, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The answer", content(
            (ChatResponse = "application/json"),
            (ChatDelta = "text/event-stream"),
        )),
        (status = "default", description = "An error", body = ErrorResponse),
    ),
)]
pub async fn answer_question(
    State(state): State<Arc<AppState>>,
    admission: Admission,
    request: Request,
) -> Result<Response, ApiError> {
    let is_streamed = accepts_event_stream(request.headers());
    let conversation = create_conversation(read_request(request, &state).await?);
    state.daily_limit.count_request(admission.client_ip).await?;

    if is_streamed {
        return stream_answer(state.model.stream_completion(conversation), admission).await;
    }
    let text = state.model.complete_conversation(conversation, None).await?;
    Ok(Json(ChatResponse { text }).into_response())
}

async fn read_request(request: Request, state: &AppState) -> Result<ChatRequest, ApiError> {
    let fields = [TEXT_FIELD, IMAGE_FIELD, PREVIOUS_MESSAGES_FIELD, SCAN_FIELD, PROFILE_FIELD];
    let mut form = Form::read(request, &fields, state.timeouts.upload).await?;
    let request = ChatRequest {
        text: form.take_text(TEXT_FIELD)?,
        previous_messages: form.take_json(PREVIOUS_MESSAGES_FIELD)?.unwrap_or_default(),
        scan: form.take_json(SCAN_FIELD)?,
        profile: PROFILE_FIELD.require(form.take_json(PROFILE_FIELD)?)?,
        image: form.take_photos(IMAGE_FIELD).await?.pop(),
    };
    if request.text.is_none() && request.image.is_none() {
        return Err(TEXT_FIELD.create_error("is required when there is no `image`"));
    }
    Ok(request)
}

fn accepts_event_stream(headers: &HeaderMap) -> bool {
    let mut values = headers.get_all(ACCEPT).iter().filter_map(|value| value.to_str().ok());
    values.any(|value| value.contains("text/event-stream"))
}

async fn stream_answer(
    deltas: impl Stream<Item = Result<String, ApiError>> + Send + 'static,
    admission: Admission,
) -> Result<Response, ApiError> {
    let mut deltas = Box::pin(deltas);
    let first_text = deltas.next().await.ok_or(ApiError::Internal)??;
    let create_delta_event = |text| Event::default().event("delta").json_data(ChatDelta { text });

    let events = stream! {
        let _admission = admission;
        yield create_delta_event(first_text);
        for await delta in deltas {
            match delta {
                Ok(text) => yield create_delta_event(text),
                Err(error) => {
                    let (_, body) = error.report();
                    yield Event::default().event("error").json_data(body);
                    return;
                }
            }
        }
        yield Ok(Event::default().event("done").data("{}"));
    };
    // Without this header nginx buffers the stream.
    Ok(([("x-accel-buffering", "no")], Sse::new(events)).into_response())
}
