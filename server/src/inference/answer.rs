use std::borrow::Cow;

use garde::Validate;
use schemars::generate::SchemaSettings;
use schemars::transform::RecursiveTransform;
use schemars::{JsonSchema, Schema, SchemaGenerator, json_schema};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer, de};
use serde_json::value::{RawValue, to_raw_value};

use crate::error::ApiError;

/// The JSON Schema of a structured answer. Doc comments on the answer's fields become
/// descriptions that the model reads.
pub struct AnswerSchema {
    pub(super) name: &'static str,
    pub(super) json: Box<RawValue>,
}

impl AnswerSchema {
    /// Inlined, closed and all-required: the form that llama.cpp, vLLM and Ollama all enforce.
    pub fn new<T: JsonSchema>(name: &'static str) -> Self {
        let schema = SchemaSettings::draft2020_12()
            .for_serialize()
            .with(|settings| {
                settings.inline_subschemas = true;
                settings.meta_schema = None;
            })
            .with_transform(RecursiveTransform(make_portable))
            .into_generator()
            .into_root_schema_for::<T>();
        Self { name, json: to_raw_value(&schema).expect("a schema is JSON") }
    }

    /// The server only constrains sampling with the schema, so the prompt has to show it.
    pub fn describe(&self) -> String {
        format!("Answer with one JSON object that matches this schema:\n{}", self.json)
    }
}

fn make_portable(schema: &mut Schema) {
    schema.remove("format");
    schema.remove("title");
    if schema.get("properties").is_some() {
        schema.insert("additionalProperties".to_owned(), false.into());
    }
}

/// Parses and validates a structured answer, with or without a Markdown fence.
pub fn parse_answer<T>(content: &str) -> Result<T, ApiError>
where
    T: DeserializeOwned + Validate<Context = ()>,
{
    let json = content.trim().trim_start_matches("```json").trim_matches('`');
    // The parser's messages quote the answer, so they are neither logged nor returned.
    let answer: T = serde_json::from_str(json)
        .map_err(|_| ApiError::InvalidModelOutput("does not match the schema"))?;
    answer.validate().map_err(|_| ApiError::InvalidModelOutput("has a value out of range"))?;
    Ok(answer)
}

/// Trimmed text of 1 to `MAX_CHARS` characters.
pub struct Text<const MAX_CHARS: usize>(String);

impl<const MAX_CHARS: usize> Text<MAX_CHARS> {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn into_strings(texts: Vec<Self>) -> Vec<String> {
        texts.into_iter().map(String::from).collect()
    }
}

impl<const MAX_CHARS: usize> From<Text<MAX_CHARS>> for String {
    fn from(text: Text<MAX_CHARS>) -> Self {
        text.0
    }
}

impl<'de, const MAX_CHARS: usize> Deserialize<'de> for Text<MAX_CHARS> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let text = String::deserialize(deserializer)?.trim().to_owned();
        if !(1..=MAX_CHARS).contains(&text.chars().count()) {
            return Err(de::Error::custom(format!("expected 1 to {MAX_CHARS} characters")));
        }
        Ok(Self(text))
    }
}

impl<const MAX_CHARS: usize> JsonSchema for Text<MAX_CHARS> {
    fn schema_name() -> Cow<'static, str> {
        format!("Text{MAX_CHARS}").into()
    }

    fn json_schema(_: &mut SchemaGenerator) -> Schema {
        json_schema!({ "type": "string", "minLength": 1, "maxLength": MAX_CHARS })
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use serde_json::json;

    use super::*;
    use crate::test_support::create_proptest_config;

    #[derive(Deserialize, Validate)]
    struct Answer {
        #[garde(skip)]
        name: Text<5>,
    }

    fn parse_name(content: &str) -> Option<String> {
        parse_answer::<Answer>(content).ok().map(|answer| answer.name.into())
    }

    #[test]
    fn blank_text_is_invalid() {
        assert_eq!(parse_name(r#"{"name": "  "}"#), None);
    }

    #[test]
    fn text_length_counts_characters() {
        assert_eq!(parse_name(r#"{"name": "たんぽぽ草"}"#).unwrap(), "たんぽぽ草");
        assert_eq!(parse_name(r#"{"name": "clover"}"#), None);
    }

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn a_fence_never_changes_the_answer(name in "[a-z`{}\"]{1,5}", tag in "(json)?") {
            let content = format!("```{tag}\n{}\n```\n", json!({ "name": name }));
            prop_assert_eq!(parse_name(&content), Some(name));
        }

        #[test]
        fn a_truncated_answer_is_invalid(length in 0..16_usize) {
            prop_assert_eq!(parse_name(&r#"{"name":"daisy"}"#[..length]), None);
        }
    }
}
