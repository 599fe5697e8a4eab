//! Sward's API server. It keeps no photo, text, profile or address beyond the request in flight.

mod catalog;
mod chat;
pub mod config;
mod daily_limit;
pub mod database;
mod error;
pub mod http;
mod inference;
pub mod locations;
pub mod logging;
mod photo;
mod plan;
mod profile;
pub mod routes;
mod scan;
pub mod state;
#[cfg(test)]
mod test_support;
mod upstream;
mod weather;
