use futures_util::{FutureExt, TryStreamExt, stream};
use proptest::prelude::*;
use serde_json::{Value, json};
use sward_fakes::{create_chunk, create_completion};

use super::*;
use crate::test_support::create_proptest_config;

fn parse_json(body: Value) -> Result<String, ApiError> {
    parse_completion(body.to_string().as_bytes())
}

fn encode_events(events: &[Value]) -> String {
    events.iter().map(|event| format!("data: {event}\n\n")).collect()
}

fn parse_stream(body: &[u8], chunk_length: usize) -> Result<String, ApiError> {
    let chunks = body.chunks(chunk_length).map(|chunk| Ok(Bytes::copy_from_slice(chunk)));
    parse_completion_stream(stream::iter(chunks)).try_collect().now_or_never().unwrap()
}

fn parse_events(events: &[Value]) -> Result<String, ApiError> {
    parse_stream((encode_events(events) + "data: [DONE]\n\n").as_bytes(), 1024)
}

#[test]
fn a_separate_reasoning_field_is_ignored() {
    let message = json!({ "content": "Mow.", "reasoning": "Hm.", "reasoning_content": "Hm." });
    let body = json!({ "choices": [{ "message": message, "finish_reason": "stop" }] });
    assert_eq!(parse_json(body).unwrap(), "Mow.");
}

#[test]
fn a_whole_answer_may_have_a_null_finish_reason() {
    let body = json!({ "choices": [{ "message": { "content": "Mow." }, "finish_reason": null }] });
    assert_eq!(parse_json(body).unwrap(), "Mow.");
}

#[test]
fn null_content_is_an_empty_answer() {
    let body = json!({ "choices": [{ "message": { "content": null }, "finish_reason": "stop" }] });
    assert_eq!(parse_json(body), Err(EMPTY_ANSWER));
}

#[test]
fn an_answer_that_reached_the_token_limit_is_incomplete() {
    assert_eq!(parse_json(create_completion("Mow at", "length")), Err(INCOMPLETE_ANSWER));
}

#[test]
fn a_stream_skips_null_content_and_usage_chunks() {
    let events = [
        create_chunk(None, None),
        create_chunk(Some("Mow."), None),
        json!({ "choices": [{ "delta": {}, "finish_reason": "stop" }] }),
        json!({ "choices": [], "usage": { "total_tokens": 9 } }),
    ];
    assert_eq!(parse_events(&events).unwrap(), "Mow.");
}

#[test]
fn a_stream_without_a_finish_reason_is_incomplete() {
    assert_eq!(parse_events(&[create_chunk(Some("Mow"), None)]), Err(INCOMPLETE_ANSWER));
}

#[test]
fn a_stream_that_reached_the_token_limit_is_incomplete() {
    let events = [create_chunk(Some("Mow"), None), create_chunk(None, Some("length"))];
    assert_eq!(parse_events(&events), Err(INCOMPLETE_ANSWER));
}

#[test]
fn an_error_event_fails_the_stream() {
    let events = [create_chunk(Some("Mow"), None), json!({ "error": { "message": "no memory" } })];
    assert_eq!(parse_events(&events), Err(ApiError::UpstreamUnavailable("model server")));
}

#[test]
fn a_stream_of_whitespace_is_an_empty_answer() {
    assert_eq!(parse_events(&[create_chunk(Some("\n "), Some("stop"))]), Err(EMPTY_ANSWER));
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn a_stream_gives_its_text_however_the_bytes_are_split(
        words in proptest::collection::vec("[a-zü芝🌱]{1,5}[ \n]?", 1..8),
        chunk_length in 1..64_usize,
    ) {
        let mut events: Vec<_> = words.iter().map(|word| create_chunk(Some(word), None)).collect();
        events.push(create_chunk(None, Some("stop")));
        let body = format!("\u{feff}: keep-alive\n\n{}", encode_events(&events));

        prop_assert_eq!(parse_stream(body.as_bytes(), chunk_length), Ok(words.concat()));
    }

    #[test]
    fn a_stream_cut_anywhere_fails(cut in any::<prop::sample::Index>()) {
        let body = encode_events(&[create_chunk(Some("芝"), None), create_chunk(None, Some("stop"))]);
        prop_assert!(parse_stream(&body.as_bytes()[..cut.index(body.len())], 16).is_err());
    }

    #[test]
    fn arbitrary_bytes_are_never_an_answer(body in any::<Vec<u8>>()) {
        prop_assert!(parse_completion(&body).is_err());
        prop_assert!(parse_stream(&body, 16).is_err());
    }
}
