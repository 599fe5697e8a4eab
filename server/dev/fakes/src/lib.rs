//! Fakes that speak the upstream protocols over HTTP, so that the real clients run in
//! development, tests and benchmarks.

pub mod answers;
mod model;
mod weather;

use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;

pub use model::{FakeModel, ModelScenario, create_chunk, create_completion};
pub use weather::{FakeWeather, WeatherScenario, create_forecast};

/// Serves `router` on a free loopback port and returns its origin.
pub async fn spawn_server(router: Router) -> String {
    let listener = TcpListener::bind("127.0.0.1:0").await.expect("a loopback port is free");
    let origin = format!("http://{}", listener.local_addr().expect("the listener is bound"));
    let listener = listener.tap_io(|socket| socket.set_nodelay(true).expect("the socket is open"));
    tokio::spawn(axum::serve(listener, router).into_future());
    origin
}
