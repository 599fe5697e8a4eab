//! One binary for all integration tests, so that they link once. Each test has its own database.

mod chat;
mod command_line;
mod daily_limit;
mod database_outage;
mod location_import;
mod location_search;
mod model_faults;
mod model_requests;
mod openapi;
mod phone_forms;
mod photos;
mod plan;
mod privacy;
mod prompts;
mod scan;
#[cfg(unix)]
mod shutdown;
mod soil;
mod support;
mod uploads;
mod weather;
