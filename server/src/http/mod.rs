//! HTTP concerns that no single route owns.

mod admission;
mod drain;
mod form;
mod request_log;
mod server;

pub(crate) use admission::Admission;
pub(crate) use drain::drain_unread_body;
pub(crate) use form::{FieldSpec, Form, MAX_BODY_BYTES};
pub(crate) use request_log::log_request;
pub use server::{serve, serve_until_signal};
