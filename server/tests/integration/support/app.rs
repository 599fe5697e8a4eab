use std::future::{pending, ready};
use std::io;
use std::ops::Deref;
use std::sync::Arc;

use axum::Json;
use axum::body::Body;
use futures_util::{StreamExt, stream};
use serde_json::Value;
use sqlx::PgPool;
use sward_fakes::answers::create_answer;
use sward_fakes::{FakeModel, FakeWeather, create_chunk, create_completion};
use sward_server::config::{ClientIpSource, Config, DatabaseConfig, LogLevel, Timeouts};
use sward_server::state::AppState;
use sward_server::{http, routes};
use tokio::net::TcpListener;

use super::{ApiClient, UNREACHABLE_TIMEOUT, get_test_time, wait_until};

/// The real router and HTTP server in this process, against fakes.
pub struct TestApp {
    client: ApiClient,
    pub model: FakeModel,
    pub weather: FakeWeather,
}

impl TestApp {
    pub async fn spawn(pool: PgPool) -> Self {
        Self::spawn_with(pool, |_| {}).await
    }

    pub async fn spawn_with(pool: PgPool, configure: impl FnOnce(&mut Config)) -> Self {
        let (model, weather) = (FakeModel::spawn().await, FakeWeather::spawn(get_test_time).await);
        let mut config = build_config(&model, &weather);
        configure(&mut config);

        let listener = TcpListener::bind(config.bind_address).await.unwrap();
        let client = ApiClient::new(listener.local_addr().unwrap());
        let router = routes::create_router(AppState::new(&config, pool).unwrap());
        tokio::spawn(http::serve(listener, router, config.timeouts, pending()));
        Self { client, model, weather }
    }

    /// Makes the model give the canned answer for `schema_name`, as changed by `edit`.
    pub fn edit_model_answer(&self, schema_name: &str, edit: impl FnOnce(&mut Value)) {
        let mut answer = create_answer(schema_name);
        edit(&mut answer);
        let completion = create_completion(&answer.to_string(), "stop");
        self.model.set_handler(move || ready(Json(completion.clone())));
    }

    /// Makes the model never answer. Returns a counter of the calls still connected to it.
    pub fn make_model_hang(&self) -> impl Fn() -> usize + use<> {
        let token = Arc::new(());
        let weak_token = Arc::downgrade(&token);
        self.model.set_handler(move || {
            let call_token = Arc::clone(&token);
            async move {
                let _call_token = call_token;
                pending::<()>().await;
            }
        });
        move || weak_token.strong_count() - 1
    }

    /// Makes the model stream one word and then nothing more.
    pub fn make_model_stall(&self) {
        self.model.set_handler(|| {
            let event = format!("data: {}\n\n", create_chunk(Some("Water"), None));
            ready(Body::from_stream(stream::iter([io::Result::Ok(event)]).chain(stream::pending())))
        });
    }

    pub async fn wait_for_model_request(&self) {
        wait_until(async || self.model.get_request_count() > 0).await;
    }

    pub fn get_model_request(&self) -> Value {
        serde_json::from_slice(&self.model.get_last_request().1).unwrap()
    }

    pub fn get_system_prompt(&self) -> String {
        self.get_model_request()["messages"][0]["content"].as_str().unwrap().to_owned()
    }

    /// The content of the last message: a string, or parts if it has images.
    pub fn get_user_content(&self) -> Value {
        self.get_model_request()["messages"].as_array().unwrap().last().unwrap()["content"].clone()
    }

    pub fn get_model_images(&self) -> Vec<Vec<u8>> {
        let content = self.get_user_content();
        let urls =
            content.as_array().unwrap().iter().filter_map(|part| part["image_url"]["url"].as_str());
        urls.map(|url| url.strip_prefix("data:image/jpeg;base64,").unwrap())
            .map(|data| base64_simd::STANDARD.decode_to_vec(data).unwrap())
            .collect()
    }
}

impl Deref for TestApp {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

fn build_config(model: &FakeModel, weather: &FakeWeather) -> Config {
    Config {
        database: DatabaseConfig { database_url: String::new() },
        bind_address: ([127, 0, 0, 1], 0).into(),
        client_ip_source: ClientIpSource::Peer,
        model_base_url: model.base_url.parse().unwrap(),
        model_name: "vision".to_owned(),
        model_api_key: None,
        model_reasoning_effort: None,
        weather_base_url: Some(weather.base_url.parse().unwrap()),
        alert_feed_url: Some(weather.get_alert_feed_url()),
        daily_request_limit: 1000,
        max_concurrent_model_requests: 256,
        log_level: LogLevel::Info,
        // A busy machine must not look like an outage, nor a timeout like a cancellation.
        timeouts: Timeouts {
            request_headers: UNREACHABLE_TIMEOUT,
            upload: UNREACHABLE_TIMEOUT,
            model: UNREACHABLE_TIMEOUT,
            model_stream: UNREACHABLE_TIMEOUT,
            forecast: UNREACHABLE_TIMEOUT,
            alert_feed: UNREACHABLE_TIMEOUT,
            optional_query: UNREACHABLE_TIMEOUT,
            location_search: UNREACHABLE_TIMEOUT,
            shutdown: UNREACHABLE_TIMEOUT,
        },
        clock: get_test_time,
    }
}
