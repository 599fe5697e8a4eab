//! HTTP plumbing that the model, forecast and alert clients share.

use std::error::Error;

use bytes::Bytes;
use futures_util::{Stream, StreamExt, TryStreamExt};
use reqwest::{ClientBuilder, RequestBuilder, Response, Url};

use crate::error::ApiError;

const USER_AGENT: &str = concat!("sward-server/", env!("CARGO_PKG_VERSION"));

/// How one upstream service's failures are reported.
pub struct Upstream {
    pub name: &'static str,
    pub max_body_bytes: usize,
    pub oversized_body_error: ApiError,
}

impl Upstream {
    pub async fn send_request(&self, request: RequestBuilder) -> Result<Response, ApiError> {
        let response = request.send().await.map_err(|error| self.convert_error(error))?;
        let status = response.status().as_u16();
        tracing::debug!(upstream = self.name, status, "upstream responded");
        Ok(response)
    }

    /// Never logs the body, which can quote the request.
    pub fn require_success(&self, response: Response) -> Result<Response, ApiError> {
        let status = response.status();
        if status.is_success() {
            return Ok(response);
        }
        tracing::warn!(
            upstream = self.name,
            status = status.as_u16(),
            "upstream refused a request"
        );
        Err(ApiError::UpstreamUnavailable(self.name))
    }

    pub fn stream_body(&self, response: Response) -> impl Stream<Item = Result<Bytes, ApiError>> {
        let mut byte_count = 0;
        response.bytes_stream().map(move |chunk| {
            let chunk = chunk.map_err(|error| self.convert_error(error))?;
            byte_count += chunk.len();
            if byte_count > self.max_body_bytes {
                return Err(self.oversized_body_error.clone());
            }
            Ok(chunk)
        })
    }

    pub async fn read_body(&self, response: Response) -> Result<Vec<u8>, ApiError> {
        self.stream_body(response).map_ok(Vec::from).try_concat().await
    }

    fn convert_error(&self, error: reqwest::Error) -> ApiError {
        if error.is_timeout() {
            return ApiError::UpstreamTimeout(self.name);
        }
        // The URL holds coordinates.
        let error = error.without_url();
        tracing::warn!(
            upstream = self.name,
            error = &error as &dyn Error,
            "upstream request failed"
        );
        ApiError::UpstreamUnavailable(self.name)
    }
}

pub fn create_client_builder() -> ClientBuilder {
    reqwest::Client::builder().user_agent(USER_AGENT)
}

/// Unlike `Url::join`, keeps the base's last path segment and its query.
pub fn append_path(base_url: &Url, path: &str) -> Url {
    let mut url = base_url.clone();
    url.set_path(&format!("{}/{path}", base_url.path().trim_end_matches('/')));
    url
}
