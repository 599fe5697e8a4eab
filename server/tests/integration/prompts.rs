use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestForm};

/// Asserts that the scan, chat and plan prompts for `profile` all contain `expected_text`.
async fn assert_prompts_contain(pool: PgPool, profile: Value, expected_text: &str) {
    let app = TestApp::spawn(pool).await;
    for form in [TestForm::scan("weed"), TestForm::chat(), TestForm::plan()] {
        app.post(form.with_profile(profile.clone())).await.expect_ok();
        let prompt = app.get_system_prompt();
        assert!(prompt.contains(expected_text), "{prompt}");
    }
}

#[sqlx::test]
async fn prompts_name_the_language(pool: PgPool) {
    let expected_text = "Traditional Chinese (language tag zh-Hant)";
    assert_prompts_contain(pool, json!({ "language": "zh-Hant" }), expected_text).await;
}

#[sqlx::test]
async fn prompts_ask_for_the_users_units(pool: PgPool) {
    assert_prompts_contain(pool, json!({ "units": "imperial" }), "Use imperial units").await;
}

#[sqlx::test]
async fn prompts_give_the_grass_facts_in_the_users_units(pool: PgPool) {
    let profile = json!({ "grassType": "tallFescue", "units": "imperial" });
    let expected_text = "Mowing height 2.5-3.5 in. Nitrogen per year 2.0-4.1 lb per 1,000 sq ft.";
    assert_prompts_contain(pool, profile, expected_text).await;
}

#[sqlx::test]
async fn prompts_name_the_herbicides_that_injure_the_grass(pool: PgPool) {
    let profile = json!({ "grassType": "stAugustine" });
    assert_prompts_contain(pool, profile, "never to be recommended: 2,4-D, dicamba").await;
}

#[sqlx::test]
async fn prompts_allow_no_ingredient_on_an_unknown_grass(pool: PgPool) {
    assert_prompts_contain(pool, json!({}), "Name no active ingredient").await;
}

#[sqlx::test]
async fn prompts_rule_out_herbicides_when_the_owner_avoids_them(pool: PgPool) {
    let profile = json!({ "grassType": "tallFescue", "avoidHerbicides": true });
    assert_prompts_contain(pool, profile, "The owner uses no herbicides").await;
}

#[sqlx::test]
async fn january_is_summer_in_the_south(pool: PgPool) {
    let profile = json!({ "hemisphere": "south", "localDate": "2026-01-15" });
    assert_prompts_contain(pool, profile, "2026-01-15, which is summer").await;
}

#[sqlx::test]
async fn december_is_winter_in_the_north(pool: PgPool) {
    let profile = json!({ "hemisphere": "north", "localDate": "2026-12-01" });
    assert_prompts_contain(pool, profile, "2026-12-01, which is winter").await;
}

#[sqlx::test]
async fn the_tropics_have_no_winter(pool: PgPool) {
    let profile =
        json!({ "climateZone": "tropical", "hemisphere": "north", "localDate": "2026-01-15" });
    assert_prompts_contain(pool, profile, "There is no winter").await;
}

#[sqlx::test]
async fn the_soil_prompt_has_only_the_language_of_the_profile(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let profile = json!({ "grassType": "tallFescue", "units": "imperial", "language": "nb" });

    app.post(TestForm::scan("soil").with_profile(profile)).await.expect_ok();

    let prompt = app.get_system_prompt();
    let (_, profile_context) = prompt.rsplit_once("\n\n").unwrap();
    assert_eq!(
        profile_context,
        "Write all text for the owner in Norwegian Bokmål (language tag nb)."
    );
}
