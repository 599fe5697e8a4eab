use std::time::Duration;

use anyhow::Context;
use async_stream::try_stream;
use futures_util::{Stream, StreamExt};
use reqwest::header::{AUTHORIZATION, CONTENT_LENGTH, CONTENT_TYPE, HeaderMap, HeaderValue};
use reqwest::redirect::Policy;
use reqwest::{Client, RequestBuilder, Response, Url};
use tokio::time::timeout;

use super::completion::{parse_completion, parse_completion_stream};
use super::request_body::{ModelOptions, OutputMode, create_body};
use super::{AnswerSchema, Conversation};
use crate::config::{Config, Timeouts};
use crate::error::ApiError;
use crate::upstream::{Upstream, append_path, create_client_builder};

pub(super) static MODEL_SERVER: Upstream = Upstream {
    name: "model server",
    // A streamed token takes about 300 bytes.
    max_body_bytes: 2 * 1024 * 1024,
    oversized_body_error: ApiError::InvalidModelOutput("exceeds the size limit"),
};

/// Model servers close a connection after about 5 idle seconds, and reusing it then would fail.
const IDLE_CONNECTION_TIMEOUT: Duration = Duration::from_secs(2);

/// Dropping a call's future or stream closes its connection, which cancels the generation.
pub struct ModelClient {
    http: Client,
    url: Url,
    options: ModelOptions,
    timeouts: Timeouts,
}

impl ModelClient {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let mut headers = HeaderMap::new();
        if let Some(api_key) = config.model_api_key.as_ref().filter(|key| !key.is_empty()) {
            let mut value = HeaderValue::try_from(format!("Bearer {api_key}"))
                .context("MODEL_API_KEY contains a control character")?;
            value.set_sensitive(true);
            headers.insert(AUTHORIZATION, value);
        }
        // Photos go to the configured address and nowhere else.
        let builder = create_client_builder().no_proxy().redirect(Policy::none());
        Ok(Self {
            http: builder
                .pool_idle_timeout(IDLE_CONNECTION_TIMEOUT)
                .default_headers(headers)
                .build()?,
            url: append_path(&config.model_base_url, "chat/completions"),
            options: ModelOptions {
                name: config.model_name.clone(),
                reasoning_effort: config
                    .model_reasoning_effort
                    .clone()
                    .filter(|effort| !effort.is_empty()),
            },
            timeouts: config.timeouts,
        })
    }

    /// Returns the answer's text, which `schema` constrains but does not guarantee.
    pub async fn complete_conversation(
        &self,
        conversation: Conversation,
        schema: Option<&AnswerSchema>,
    ) -> Result<String, ApiError> {
        let mode = schema.map_or(OutputMode::Text, OutputMode::Structured);
        let request = self.create_request(conversation, mode).timeout(self.timeouts.model);
        let response = send_request(request).await?;
        parse_completion(&MODEL_SERVER.read_body(response).await?)
    }

    /// Yields at least one item, and ends after the first error.
    pub fn stream_completion(
        &self,
        conversation: Conversation,
    ) -> impl Stream<Item = Result<String, ApiError>> + use<> {
        let request = self.create_request(conversation, OutputMode::TextStream);
        let request = request.timeout(self.timeouts.model_stream);
        let mut deltas = Box::pin(try_stream! {
            let response = send_request(request).await?;
            for await delta in parse_completion_stream(MODEL_SERVER.stream_body(response)) {
                yield delta?;
            }
        });
        let delta_timeout = self.timeouts.model;
        try_stream! {
            while let Some(delta) = timeout(delta_timeout, deltas.next())
                .await
                .map_err(|_| ApiError::UpstreamTimeout(MODEL_SERVER.name))?
            {
                let delta: Result<String, ApiError> = delta;
                yield delta?;
            }
        }
    }

    fn create_request(&self, conversation: Conversation, mode: OutputMode) -> RequestBuilder {
        let (body, byte_count) = create_body(&self.options, conversation, mode);
        self.http
            .post(self.url.clone())
            .header(CONTENT_TYPE, "application/json")
            .header(CONTENT_LENGTH, byte_count)
            .body(body)
    }
}

async fn send_request(request: RequestBuilder) -> Result<Response, ApiError> {
    MODEL_SERVER.require_success(MODEL_SERVER.send_request(request).await?)
}
