use std::time::Instant;

use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;

/// Logs the matched route, never the URI, whose query holds coordinates and search text.
pub async fn log_request(route: Option<MatchedPath>, request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let response = next.run(request).await;
    tracing::info!(
        route = route.as_ref().map_or("unmatched", MatchedPath::as_str),
        status = response.status().as_u16(),
        duration_ms = started_at.elapsed().as_millis(),
        "request"
    );
    response
}
