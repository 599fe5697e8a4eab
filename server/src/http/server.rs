use std::io;
use std::pin::pin;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::extract::ConnectInfo;
use hyper::server::conn::http1;
use hyper_util::rt::{TokioIo, TokioTimer};
use hyper_util::server::graceful::GracefulShutdown;
use hyper_util::service::TowerToHyperService;
use tokio::net::TcpListener;
use tower_http::add_extension::AddExtension;

use crate::config::{Config, Timeouts};

/// hyper's default of about 400 KB stays allocated while a request waits for the model.
const MAX_READ_BUFFER_BYTES: usize = 64 * 1024;
const ACCEPT_RETRY_DELAY: Duration = Duration::from_millis(100);

/// Serves `router` on the configured address until SIGINT or SIGTERM.
pub async fn serve_until_signal(config: &Config, router: Router) -> anyhow::Result<()> {
    let shutdown_signal = listen_for_shutdown_signal()?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on {} (BIND_ADDRESS)", config.bind_address))?;
    tracing::info!("listening on {}", listener.local_addr()?);
    serve(listener, router, config.timeouts, shutdown_signal).await;
    Ok(())
}

/// Serves until `shutdown_signal` resolves, then lets the requests in flight finish.
/// `axum::serve` offers neither a header timeout nor a buffer size.
pub async fn serve(
    listener: TcpListener,
    router: Router,
    timeouts: Timeouts,
    shutdown_signal: impl Future<Output = ()>,
) {
    let mut builder = http1::Builder::new();
    builder
        .timer(TokioTimer::new())
        .header_read_timeout(timeouts.request_headers)
        .max_buf_size(MAX_READ_BUFFER_BYTES);
    let connections = GracefulShutdown::new();
    let mut shutdown_signal = pin!(shutdown_signal);

    loop {
        let accepted = tokio::select! {
            accepted = listener.accept() => accepted,
            () = &mut shutdown_signal => break,
        };
        // Nagle's algorithm would hold back streamed words.
        match accepted.and_then(|(socket, peer)| socket.set_nodelay(true).map(|()| (socket, peer)))
        {
            Ok((socket, peer)) => {
                let service = AddExtension::new(router.clone(), ConnectInfo(peer));
                let service = TowerToHyperService::new(service);
                tokio::spawn(
                    connections.watch(builder.serve_connection(TokioIo::new(socket), service)),
                );
            }
            Err(error) => {
                tracing::warn!(%error, "cannot accept a connection");
                tokio::time::sleep(ACCEPT_RETRY_DELAY).await;
            }
        }
    }

    drop(listener);
    tracing::info!("shutting down");
    if tokio::time::timeout(timeouts.shutdown, connections.shutdown()).await.is_err() {
        tracing::warn!("closing the connections that outlasted the shutdown timeout");
    }
}

#[cfg(unix)]
fn listen_for_shutdown_signal() -> io::Result<impl Future<Output = ()>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

#[cfg(windows)]
fn listen_for_shutdown_signal() -> io::Result<impl Future<Output = ()>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move {
        interrupt.recv().await;
    })
}
