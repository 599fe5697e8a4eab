//! Canned model answers, in the shape of the server's answer schemas.

use serde_json::{Value, json};

pub const CHAT_REPLY: &str = "**Water deeply, but less often.** That sends the roots down, where \
    the soil stays moist for longer.\n\n\
    1. Water early in the morning, once or twice a week.\n\
    2. Mow high, and never remove more than **a third** of the blade.\n\
    3. Leave the clippings on the lawn to feed it.\n\n\
    If a patch stays brown after two weeks, run a health scan on it.";

/// Returns the valid answer for a schema name: grass, weed, health, soil or plan.
pub fn create_answer(schema_name: &str) -> Value {
    let json = match schema_name {
        "grass" => include_str!("../answers/grass.json"),
        "weed" => include_str!("../answers/weed.json"),
        "health" => include_str!("../answers/health.json"),
        "soil" => include_str!("../answers/soil.json"),
        "plan" => include_str!("../answers/plan.json"),
        _ => panic!("no canned answer for schema `{schema_name}`"),
    };
    serde_json::from_str(json).expect("the canned answer is JSON")
}

pub(crate) fn replace_herbicide_advice(weed_answer: &mut Value) {
    weed_answer["preEmergent"] = json!("Pick the flowers before they turn to seed.");
    weed_answer["postEmergent"] =
        json!("Cut the rosette off below the crown each time it regrows.");
}
