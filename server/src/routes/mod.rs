//! The routes, and the OpenAPI document that comes from the same declarations.

mod chat;
mod health;
mod locations;
mod plan;
mod scan;
mod weather;

use std::sync::Arc;

use axum::extract::DefaultBodyLimit;
use axum::http::HeaderValue;
use axum::http::header::CACHE_CONTROL;
use axum::middleware::{from_fn, map_request};
use axum::response::IntoResponse;
use axum::routing::get;
use axum::{Json, Router};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiError;
use crate::http::{FieldSpec, MAX_BODY_BYTES, drain_unread_body, log_request};
use crate::state::AppState;

const PROFILE_FIELD: FieldSpec = FieldSpec::text("profile", 2000);

#[derive(OpenApi)]
#[openapi(info(title = "Sward API", description = "JSON is camelCase and metric."))]
struct ApiDocument;

pub fn create_router(state: AppState) -> Router {
    let (router, mut document) = OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(scan::scan_photo))
        .routes(routes!(chat::answer_question))
        .routes(routes!(plan::propose_tasks))
        .routes(routes!(weather::get_weather))
        .routes(routes!(locations::search_locations))
        .routes(routes!(health::get_health))
        .split_for_parts();
    // utoipa fills in an empty licence when the package has none.
    document.info.license = None;

    router
        .route("/openapi.json", get(Json(document)))
        .fallback(async || ApiError::RouteNotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(map_request(drain_unread_body))
        .layer(CatchPanicLayer::custom(|_| ApiError::Internal.into_response()))
        // A phone's HTTP cache would keep coordinates and searches beyond "Delete all data".
        .layer(SetResponseHeaderLayer::overriding(
            CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(from_fn(log_request))
        .with_state(Arc::new(state))
}
