//! Chat-completions responses, whole and streamed.

use async_stream::try_stream;
use bytes::Bytes;
use futures_util::Stream;
use serde::Deserialize;
use serde::de::IgnoredAny;
use sse_stream::SseByteStream;

use super::client::MODEL_SERVER;
use super::reasoning::{ReasoningFilter, strip_reasoning};
use crate::error::ApiError;

const NOT_A_COMPLETION: ApiError = ApiError::InvalidModelOutput("is not a chat completion");
const EMPTY_ANSWER: ApiError = ApiError::InvalidModelOutput("is empty");
const INCOMPLETE_ANSWER: ApiError = ApiError::InvalidModelOutput("is incomplete");
const STREAM_END_DATA: &str = "[DONE]";

#[derive(Deserialize)]
struct Completion {
    #[serde(default)]
    choices: Vec<Choice>,
    error: Option<IgnoredAny>,
}

#[derive(Deserialize)]
struct Choice {
    #[serde(alias = "delta")]
    message: Option<Message>,
    finish_reason: Option<String>,
}

#[derive(Deserialize)]
struct Message {
    content: Option<String>,
}

#[derive(Default)]
struct Output {
    content: String,
    is_finished: bool,
}

pub fn parse_completion(body: &[u8]) -> Result<String, ApiError> {
    match strip_reasoning(&parse_output(body)?.content).trim_end() {
        "" => Err(EMPTY_ANSWER),
        answer => Ok(answer.to_owned()),
    }
}

/// Yields non-empty text. The stream ends without an error only after a finished answer.
pub fn parse_completion_stream(
    body: impl Stream<Item = Result<Bytes, ApiError>>,
) -> impl Stream<Item = Result<String, ApiError>> {
    try_stream! {
        let mut filter = ReasoningFilter::default();
        let (mut has_text, mut is_finished) = (false, false);
        for await event in SseByteStream::new(body) {
            let data = event.map_err(convert_stream_error)?.data.unwrap_or_default();
            let output = match data.as_str() {
                "" => continue,
                STREAM_END_DATA => break,
                json => parse_output(json.as_bytes())?,
            };
            let text = filter.filter_delta(output.content);
            if !text.is_empty() {
                has_text = true;
                yield text;
            }
            if output.is_finished {
                is_finished = true;
                break;
            }
        }
        is_finished.then_some(()).ok_or(INCOMPLETE_ANSWER)?;
        has_text.then_some(()).ok_or(EMPTY_ANSWER)?;
    }
}

fn convert_stream_error(error: sse_stream::Error) -> ApiError {
    match error {
        sse_stream::Error::Body(cause) => cause.downcast().map_or(NOT_A_COMPLETION, |error| *error),
        _ => NOT_A_COMPLETION,
    }
}

fn parse_output(json: &[u8]) -> Result<Output, ApiError> {
    let completion: Completion = serde_json::from_slice(json).map_err(|_| NOT_A_COMPLETION)?;
    if completion.error.is_some() {
        return Err(ApiError::UpstreamUnavailable(MODEL_SERVER.name));
    }
    // A stream's usage chunk has no choice.
    let Some(choice) = completion.choices.into_iter().next() else {
        return Ok(Output::default());
    };
    if choice.finish_reason.as_ref().is_some_and(|reason| reason != "stop") {
        return Err(INCOMPLETE_ANSWER);
    }
    Ok(Output {
        content: choice.message.and_then(|message| message.content).unwrap_or_default(),
        is_finished: choice.finish_reason.is_some(),
    })
}

#[cfg(test)]
mod tests;
