use std::convert::Infallible;
use std::sync::{Arc, Mutex};
use std::time::Duration;

use axum::extract::{DefaultBodyLimit, State};
use axum::http::{HeaderMap, StatusCode};
use axum::response::sse::{Event, Sse};
use axum::response::{IntoResponse, Response};
use axum::routing::post;
use axum::{Json, Router};
use bytes::Bytes;
use futures_util::future::BoxFuture;
use futures_util::{FutureExt, StreamExt, stream};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use strum::VariantArray;
use tokio::time::sleep;

use crate::answers::{CHAT_REPLY, create_answer, replace_herbicide_advice};
use crate::spawn_server;

const DELAYED_SCENARIO_LATENCY: Duration = Duration::from_secs(8);
const WORD_INTERVAL: Duration = Duration::from_millis(15);
const BROKEN_STREAM_WORD_COUNT: usize = 8;

#[derive(Clone, Copy, Default, Deserialize, PartialEq, Serialize, VariantArray)]
#[serde(rename_all = "camelCase")]
pub enum ModelScenario {
    #[default]
    Valid,
    Malformed,
    Delayed,
    Uncertain,
    Healthy,
    SubjectNotFound,
    Unavailable,
    BrokenStream,
}

type Handler = Arc<dyn Fn() -> BoxFuture<'static, Response> + Send + Sync>;

#[derive(Default)]
struct ModelState {
    scenario: ModelScenario,
    latency: Duration,
    handler: Option<Handler>,
    request_count: usize,
    last_request: (HeaderMap, Bytes),
}

/// A chat-completions server.
#[derive(Clone)]
pub struct FakeModel {
    pub base_url: String,
    state: Arc<Mutex<ModelState>>,
}

impl FakeModel {
    pub async fn spawn() -> Self {
        let state = Arc::default();
        let router = Router::new()
            .route("/v1/chat/completions", post(complete_chat))
            .layer(DefaultBodyLimit::disable())
            .with_state(Arc::clone(&state));
        Self { base_url: format!("{}/v1", spawn_server(router).await), state }
    }

    pub fn get_scenario(&self) -> ModelScenario {
        self.state.lock().unwrap().scenario
    }

    pub fn set_scenario(&self, scenario: ModelScenario) {
        self.state.lock().unwrap().scenario = scenario;
    }

    pub fn set_latency(&self, latency: Duration) {
        self.state.lock().unwrap().latency = latency;
    }

    /// Answers every request with `handler` in place of the scenario.
    pub fn set_handler<F>(&self, handler: impl Fn() -> F + Send + Sync + 'static)
    where
        F: Future<Output: IntoResponse> + Send + 'static,
    {
        let handler = move || handler().map(IntoResponse::into_response).boxed();
        self.state.lock().unwrap().handler = Some(Arc::new(handler));
    }

    pub fn get_request_count(&self) -> usize {
        self.state.lock().unwrap().request_count
    }

    pub fn get_last_request(&self) -> (HeaderMap, Bytes) {
        self.state.lock().unwrap().last_request.clone()
    }
}

pub fn create_completion(content: &str, finish_reason: &str) -> Value {
    let message = json!({ "role": "assistant", "content": content });
    json!({ "choices": [{ "index": 0, "message": message, "finish_reason": finish_reason }] })
}

pub fn create_chunk(content: Option<&str>, finish_reason: Option<&str>) -> Value {
    let delta = json!({ "content": content });
    json!({ "choices": [{ "index": 0, "delta": delta, "finish_reason": finish_reason }] })
}

async fn complete_chat(
    State(state): State<Arc<Mutex<ModelState>>>,
    headers: HeaderMap,
    body: Bytes,
) -> Response {
    let (scenario, latency, handler) = {
        let mut state = state.lock().unwrap();
        state.request_count += 1;
        state.last_request = (headers, body.clone());
        (state.scenario, state.latency, state.handler.clone())
    };
    let latency =
        if scenario == ModelScenario::Delayed { DELAYED_SCENARIO_LATENCY } else { latency };
    if !latency.is_zero() {
        sleep(latency).await;
    }
    match handler {
        Some(handler) => handler().await,
        None => create_response(&CompletionRequest::parse(&body), scenario),
    }
}

struct CompletionRequest {
    is_streamed: bool,
    schema_name: Option<String>,
    avoids_herbicides: bool,
}

impl CompletionRequest {
    fn parse(body: &[u8]) -> Self {
        let request: Value = serde_json::from_slice(body).expect("the request is JSON");
        let system_prompt = request["messages"][0]["content"].as_str().unwrap_or_default();
        Self {
            is_streamed: request["stream"] == true,
            schema_name: request["response_format"]["json_schema"]["name"]
                .as_str()
                .map(String::from),
            avoids_herbicides: system_prompt.contains("uses no herbicides"),
        }
    }
}

fn create_response(request: &CompletionRequest, scenario: ModelScenario) -> Response {
    if scenario == ModelScenario::Unavailable {
        let error = json!({ "code": 503, "message": "Loading model", "type": "unavailable_error" });
        return (StatusCode::SERVICE_UNAVAILABLE, Json(json!({ "error": error }))).into_response();
    }
    let content = match (&request.schema_name, scenario) {
        (Some(_), ModelScenario::Malformed) => r#"{"isSubjectVisible": true, "spec"#.to_owned(),
        (Some(name), _) => create_scenario_answer(name, request, scenario).to_string(),
        (None, ModelScenario::Malformed) => String::new(),
        (None, _) => CHAT_REPLY.to_owned(),
    };
    let is_broken = scenario == ModelScenario::BrokenStream;
    if request.is_streamed {
        return stream_words(&content, is_broken);
    }
    let finish_reason = if is_broken && request.schema_name.is_none() { "length" } else { "stop" };
    Json(create_completion(&content, finish_reason)).into_response()
}

fn create_scenario_answer(
    name: &str,
    request: &CompletionRequest,
    scenario: ModelScenario,
) -> Value {
    let mut answer = create_answer(name);
    match (name, scenario) {
        ("plan", ModelScenario::Healthy) => answer["tasks"] = json!([]),
        ("plan", _) => {}
        ("health", ModelScenario::Healthy) => answer["issues"] = json!([]),
        (_, ModelScenario::Uncertain) => answer["confidencePct"] = json!(35),
        (_, ModelScenario::SubjectNotFound) => answer["isSubjectVisible"] = json!(false),
        _ => {}
    }
    if name == "weed" && request.avoids_herbicides {
        replace_herbicide_advice(&mut answer);
    }
    answer
}

fn stream_words(content: &str, is_broken: bool) -> Response {
    let words = content.split_inclusive(' ');
    let mut chunks: Vec<_> = words.map(|word| create_chunk(Some(word), None).to_string()).collect();
    if is_broken {
        chunks.truncate(BROKEN_STREAM_WORD_COUNT);
    } else {
        chunks.extend([create_chunk(None, Some("stop")).to_string(), "[DONE]".to_owned()]);
    }
    let events = stream::iter(chunks).enumerate().then(async |(index, chunk)| {
        if index > 0 {
            sleep(WORD_INTERVAL).await;
        }
        Ok::<_, Infallible>(Event::default().data(chunk))
    });
    Sse::new(events).into_response()
}
