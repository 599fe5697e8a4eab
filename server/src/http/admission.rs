use std::net::{IpAddr, SocketAddr};
use std::sync::Arc;

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use tokio::sync::OwnedSemaphorePermit;

use crate::config::ClientIpSource;
use crate::error::ApiError;
use crate::state::AppState;

/// One of the `MAX_CONCURRENT_MODEL_REQUESTS` permits, held until this value is dropped.
/// It is extracted from the headers alone, so an overloaded server buffers no body.
pub struct Admission {
    pub client_ip: IpAddr,
    _permit: OwnedSemaphorePermit,
}

impl FromRequestParts<Arc<AppState>> for Admission {
    type Rejection = ApiError;

    async fn from_request_parts(
        parts: &mut Parts,
        state: &Arc<AppState>,
    ) -> Result<Self, ApiError> {
        let client_ip = read_client_ip(parts, state.client_ip_source)?;
        let permit = state.model_permits.clone().try_acquire_owned();
        Ok(Self { client_ip, _permit: permit.map_err(|_| ApiError::ServerOverloaded)? })
    }
}

fn read_client_ip(parts: &Parts, source: ClientIpSource) -> Result<IpAddr, ApiError> {
    match source {
        ClientIpSource::Peer => {
            let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>();
            peer.map(|peer| peer.ip()).ok_or(ApiError::Internal)
        }
        // The proxy appends the last entry. Earlier ones come from the client.
        ClientIpSource::XForwardedFor => client_ip::rightmost_x_forwarded_for(&parts.headers)
            .map_err(|_| {
                ApiError::InvalidRequest("X-Forwarded-For must end in an IP address".to_owned())
            }),
    }
}
