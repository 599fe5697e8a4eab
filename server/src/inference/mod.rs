//! The chat-completions client, and what every prompt and structured answer has in common.

mod answer;
mod client;
mod completion;
mod language;
mod lawn_context;
mod message;
mod reasoning;
mod request_body;

pub use answer::{AnswerSchema, Text, parse_answer};
pub use client::ModelClient;
pub use lawn_context::{describe_language, describe_lawn};
pub use message::{Conversation, Role};
