use std::convert::Infallible;

use bytes::Bytes;
use futures_util::stream;
use reqwest::Body;
use serde::Serialize;
use serde_json::value::RawValue;
use serde_json::{Value, json};

use super::{AnswerSchema, Conversation};

const MAX_TOKENS: u32 = 3072;
const TEMPERATURE: f64 = 0.2;
const DATA_URI_PREFIX: &str = "data:image/jpeg;base64,";
/// Where an image's data goes. Text cannot imitate it, because JSON escapes quotes in text.
const IMAGE_DATA_ANCHOR: &str = r#"{"url":"data:image/jpeg;base64,"#;
/// A multiple of 3, so that only an image's last chunk is padded.
const IMAGE_CHUNK_BYTES: usize = 3 * 16 * 1024;

#[derive(Clone, Copy)]
pub enum OutputMode<'a> {
    Text,
    TextStream,
    Structured(&'a AnswerSchema),
}

pub struct ModelOptions {
    pub name: String,
    pub reasoning_effort: Option<String>,
}

#[derive(Serialize)]
struct CompletionRequest<'a> {
    model: &'a str,
    stream: bool,
    max_tokens: u32,
    temperature: f64,
    #[serde(skip_serializing_if = "Option::is_none")]
    reasoning_effort: Option<&'a str>,
    #[serde(skip_serializing_if = "Option::is_none")]
    response_format: Option<ResponseFormat<'a>>,
    messages: Vec<Value>,
}

#[derive(Serialize)]
#[serde(tag = "type", content = "json_schema", rename_all = "snake_case")]
enum ResponseFormat<'a> {
    JsonSchema { name: &'a str, strict: bool, schema: &'a RawValue },
}

/// Returns the body and its length in bytes. Images are encoded chunk by chunk as the socket
/// takes them and then freed, so a request that waits for the model holds no image.
pub fn create_body(
    options: &ModelOptions,
    conversation: Conversation,
    mode: OutputMode,
) -> (Body, usize) {
    let json = serialize_without_image_data(options, &conversation, mode);
    let mut segments =
        json.split_inclusive(IMAGE_DATA_ANCHOR).map(|text| Bytes::from(text.to_owned()));
    let mut parts = Vec::new();
    for photo in conversation.photos {
        parts.extend(segments.next().map(Part::Json));
        let jpeg = photo.into_jpeg();
        parts
            .extend(jpeg.chunks(IMAGE_CHUNK_BYTES).map(|chunk| Part::Image(jpeg.slice_ref(chunk))));
    }
    parts.extend(segments.map(Part::Json));

    let byte_count = parts.iter().map(Part::get_encoded_length).sum();
    let chunks = parts.into_iter().map(|part| Ok::<_, Infallible>(part.encode()));
    (Body::wrap_stream(stream::iter(chunks)), byte_count)
}

enum Part {
    Json(Bytes),
    Image(Bytes),
}

impl Part {
    fn get_encoded_length(&self) -> usize {
        match self {
            Self::Json(bytes) => bytes.len(),
            Self::Image(bytes) => base64_simd::STANDARD.encoded_length(bytes.len()),
        }
    }

    fn encode(self) -> Bytes {
        match self {
            Self::Json(bytes) => bytes,
            Self::Image(bytes) => base64_simd::STANDARD.encode_to_string(bytes).into(),
        }
    }
}

fn serialize_without_image_data(
    options: &ModelOptions,
    conversation: &Conversation,
    mode: OutputMode,
) -> String {
    let mut messages = vec![json!({ "role": "system", "content": conversation.system_prompt })];
    for turn in &conversation.history {
        messages.push(json!({ "role": turn.role, "content": turn.text }));
    }
    messages.push(json!({ "role": "user", "content": create_user_content(conversation) }));

    let request = CompletionRequest {
        model: &options.name,
        stream: matches!(mode, OutputMode::TextStream),
        max_tokens: MAX_TOKENS,
        temperature: TEMPERATURE,
        reasoning_effort: options.reasoning_effort.as_deref(),
        response_format: match mode {
            OutputMode::Structured(AnswerSchema { name, json }) => {
                Some(ResponseFormat::JsonSchema { name, strict: true, schema: json })
            }
            OutputMode::Text | OutputMode::TextStream => None,
        },
        messages,
    };
    serde_json::to_string(&request).expect("the request has only string keys")
}

fn create_user_content(conversation: &Conversation) -> Value {
    if conversation.photos.is_empty() {
        return json!(conversation.user_text);
    }
    let image = json!({ "type": "image_url", "image_url": { "url": DATA_URI_PREFIX } });
    let mut parts = vec![image; conversation.photos.len()];
    parts.push(json!({ "type": "text", "text": conversation.user_text }));
    Value::Array(parts)
}
