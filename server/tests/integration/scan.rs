use serde_json::{Value, json};
use sqlx::PgPool;
use sward_fakes::ModelScenario;

use crate::support::{TestApp, TestForm, create_split_jpeg};

fn get_mow_height(result: &Value) -> Value {
    json!([result["mowHeightMinMm"], result["mowHeightMaxMm"]])
}

#[sqlx::test]
async fn every_scan_type_returns_its_type_and_a_confidence(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.model.set_scenario(ModelScenario::Uncertain);

    for scan_type in ["grass", "weed", "health", "soil"] {
        let result = app.post(TestForm::scan(scan_type)).await.expect_ok();
        assert_eq!((&result["type"], &result["confidence"]), (&json!(scan_type), &json!(0.35)));
    }
}

#[sqlx::test]
async fn the_catalog_overrules_the_models_grass_facts(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("grass", |answer| answer["species"]["speciesId"] = json!("bermuda"));

    let result = app.post(TestForm::scan("grass")).await.expect_ok();

    assert_eq!(result["season"], "warm");
    assert_eq!(result["scientificName"], "Cynodon dactylon");
    assert_eq!(get_mow_height(&result), json!([25, 51]));
}

#[sqlx::test]
async fn the_mowing_height_is_lower_in_a_maritime_climate(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("grass", |answer| {
        answer["species"]["speciesId"] = json!("kentuckyBluegrass")
    });

    let form = TestForm::scan("grass").with_profile(json!({ "climateZone": "maritime" }));

    assert_eq!(get_mow_height(&app.post(form).await.expect_ok()), json!([25, 40]));
}

#[sqlx::test]
async fn st_augustine_has_its_australian_name_and_height_in_sydney(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("grass", |answer| answer["species"]["speciesId"] = json!("stAugustine"));
    let profile =
        json!({ "countryCode": "AU", "climateZone": "subtropical", "hemisphere": "south" });

    let result = app.post(TestForm::scan("grass").with_profile(profile)).await.expect_ok();

    assert_eq!(result["species"], "Buffalo");
    assert_eq!(get_mow_height(&result), json!([30, 50]));
}

#[sqlx::test]
async fn a_grass_outside_the_catalog_keeps_the_models_facts(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("grass", |answer| {
        answer["species"] = json!({
            "speciesId": null, "name": "Blue grama", "scientificName": null, "season": "warm",
        });
    });

    let result = app.post(TestForm::scan("grass")).await.expect_ok();

    assert_eq!((&result["speciesId"], &result["species"]), (&Value::Null, &json!("Blue grama")));
    assert_eq!(get_mow_height(&result), json!([70, 95]));
}

#[sqlx::test]
async fn coverage_is_the_share_of_green_pixels(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    let result =
        app.post(TestForm::scan("grass").with_image(create_split_jpeg())).await.expect_ok();

    assert_eq!(result["coveragePct"], 25);
}

#[sqlx::test]
async fn the_catalog_overrules_the_models_weed_facts(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("weed", |answer| answer["species"]["speciesId"] = json!("crabgrass"));

    let result = app.post(TestForm::scan("weed")).await.expect_ok();

    assert_eq!(
        (&result["weedClass"], &result["lifeCycle"]),
        (&json!("grassy"), &json!("summerAnnual"))
    );
}

#[sqlx::test]
async fn a_catalog_species_is_recognized_by_its_scientific_name(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("weed", |answer| answer["species"]["speciesId"] = Value::Null);

    assert_eq!(app.post(TestForm::scan("weed")).await.expect_ok()["speciesId"], "dandelion");
}

#[sqlx::test]
async fn an_alternative_that_repeats_the_result_is_dropped(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("weed", |answer| {
        answer["alternatives"][1]["speciesId"] = json!("dandelion")
    });

    let result = app.post(TestForm::scan("weed")).await.expect_ok();

    let plantain = json!({ "speciesId": "buckhornPlantain", "name": "Buckhorn plantain", "weedClass": "broadleaf" });
    assert_eq!(result["alternatives"], json!([plantain]));
}

#[sqlx::test]
async fn a_healthy_lawn_is_a_result_with_no_issues(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.model.set_scenario(ModelScenario::Healthy);

    assert_eq!(app.post(TestForm::scan("health")).await.expect_ok()["issues"], json!([]));
}

#[sqlx::test]
async fn the_most_severe_issue_comes_first(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("health", |answer| answer["issues"][1]["severity"] = json!("high"));

    assert_eq!(
        app.post(TestForm::scan("health")).await.expect_ok()["issues"][0]["kind"],
        "compaction"
    );
}

#[sqlx::test]
async fn a_photo_of_something_else_is_subject_not_found(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("weed", |answer| *answer = json!({ "isSubjectVisible": false }));

    app.post(TestForm::scan("weed")).await.expect_error(422, "subjectNotFound");
}

#[sqlx::test]
async fn an_answer_with_any_invalid_field_is_refused(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    for (scan_type, pointer, value) in [
        ("grass", "/confidencePct", json!(101)),
        ("grass", "/mowHeightMaxMm", json!(900)),
        ("grass", "/tips", json!([])),
        ("weed", "/species/speciesId", json!("triffid")),
        ("weed", "/manual", json!(" ")),
        ("health", "/issues/0/severity", json!("fatal")),
        ("health", "/issues/0/urgent", json!(["a", "b", "c", "d"])),
        ("soil", "/nitrogen/rating", json!("plenty")),
    ] {
        app.edit_model_answer(scan_type, |answer| *answer.pointer_mut(pointer).unwrap() = value);
        let response = app.post(TestForm::scan(scan_type)).await;
        assert_eq!(response.body["code"], "invalidModelOutput", "{scan_type} {pointer}");
    }
}
