use axum::Json;
use axum::extract::rejection::QueryRejection;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

/// A `String` payload may quote the request and goes to the client only.
/// A `&'static str` payload cannot, so it is safe to log.
#[derive(Clone, Debug, PartialEq, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("no route matches the path")]
    RouteNotFound,
    #[error("the route does not accept this method")]
    MethodNotAllowed,
    #[error("the request body did not arrive within the upload timeout")]
    UploadTimeout,
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("the image is not a complete JPEG file")]
    UnsupportedImage,
    #[error("the image's long edge is under {minimum_px} px")]
    ImageTooSmall { minimum_px: u32 },
    #[error("the image does not show the subject of this scan type")]
    SubjectNotFound,
    #[error("no forecast covers this location")]
    LocationNotCovered,
    #[error("the daily request limit for this client address is reached; it resets at 00:00 UTC")]
    DailyLimitReached,
    #[error("the model's answer {0}")]
    InvalidModelOutput(&'static str),
    #[error("the {0} is unavailable")]
    UpstreamUnavailable(&'static str),
    #[error("the {0} did not answer within its timeout")]
    UpstreamTimeout(&'static str),
    #[error("the limit of concurrent model requests is reached")]
    ServerOverloaded,
    #[error("internal server error")]
    Internal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
    InvalidRequest,
    PayloadTooLarge,
    UnsupportedImage,
    LocationNotCovered,
    ImageTooSmall,
    SubjectNotFound,
    DailyLimitReached,
    InvalidModelOutput,
    UpstreamUnavailable,
    ServerOverloaded,
    UpstreamTimeout,
    InternalError,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    code: ErrorCode,
    /// For developers. The app words the error from `code`.
    message: String,
}

impl ApiError {
    /// Converts the error for the client, and logs it if it is not the client's fault.
    pub fn report(self) -> (StatusCode, ErrorResponse) {
        let (status, code) = self.get_status_and_code();
        let message = self.to_string();
        if status.is_server_error() {
            tracing::warn!("{message}");
        }
        (status, ErrorResponse { code, message })
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::RouteNotFound => (Status::NOT_FOUND, Code::InvalidRequest),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::InvalidRequest),
            Self::UploadTimeout => (Status::REQUEST_TIMEOUT, Code::InvalidRequest),
            Self::PayloadTooLarge(_) => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::UnsupportedImage => (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedImage),
            Self::ImageTooSmall { .. } => (Status::UNPROCESSABLE_ENTITY, Code::ImageTooSmall),
            Self::SubjectNotFound => (Status::UNPROCESSABLE_ENTITY, Code::SubjectNotFound),
            Self::LocationNotCovered => (Status::NOT_FOUND, Code::LocationNotCovered),
            Self::DailyLimitReached => (Status::TOO_MANY_REQUESTS, Code::DailyLimitReached),
            Self::InvalidModelOutput(_) => (Status::BAD_GATEWAY, Code::InvalidModelOutput),
            Self::UpstreamUnavailable(_) => {
                (Status::SERVICE_UNAVAILABLE, Code::UpstreamUnavailable)
            }
            Self::UpstreamTimeout(_) => (Status::GATEWAY_TIMEOUT, Code::UpstreamTimeout),
            Self::ServerOverloaded => (Status::SERVICE_UNAVAILABLE, Code::ServerOverloaded),
            Self::Internal => (Status::INTERNAL_SERVER_ERROR, Code::InternalError),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, body) = self.report();
        (status, Json(body)).into_response()
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<garde::Report> for ApiError {
    fn from(report: garde::Report) -> Self {
        Self::InvalidRequest(report.to_string().trim_end().to_owned())
    }
}
