use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestForm, create_jpeg};

async fn list_categories(app: &TestApp, form: TestForm) -> Value {
    let body = app.post(form).await.expect_ok();
    body["tasks"].as_array().unwrap().iter().map(|task| task["category"].clone()).collect()
}

#[sqlx::test]
async fn notes_scans_and_three_photos_reach_the_model(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let jpegs = [300, 400, 500].map(|width| create_jpeg(width, 200));
    let scan = json!({ "type": "weed", "name": "Daisy", "scannedOn": "2026-05-01" });

    app.post(TestForm::plan().with_images(jpegs.clone()).with_text("scans", json!([scan])))
        .await
        .expect_ok();

    assert_eq!(app.get_model_images(), jpegs);
    let expected_text = format!("My notes: The dog has worn a path.\n\nA recent scan: {scan}");
    assert_eq!(app.get_user_content()[3]["text"], expected_text);
}

#[sqlx::test]
async fn a_nitrogen_dose_is_in_grams_per_square_metre(pool: PgPool) {
    let body = TestApp::spawn(pool).await.post(TestForm::plan()).await.expect_ok();

    assert_eq!(body["tasks"][2]["nitrogenGramsPerM2"], 2.0);
}

#[sqlx::test]
async fn a_task_with_a_dose_is_a_nitrogen_treatment(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("plan", |answer| answer["tasks"][2]["treatment"] = Value::Null);

    assert_eq!(app.post(TestForm::plan()).await.expect_ok()["tasks"][2]["treatment"], "nitrogen");
}

#[sqlx::test]
async fn herbicide_tasks_are_dropped_only_when_the_owner_avoids_herbicides(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("plan", |answer| {
        answer["tasks"][0]["treatment"] = json!("preEmergent");
        answer["tasks"][1]["treatment"] = json!("postEmergent");
    });
    let avoiding_form = TestForm::plan().with_profile(json!({ "avoidHerbicides": true }));

    assert_eq!(list_categories(&app, avoiding_form).await, json!(["fertilizing"]));
    assert_eq!(
        list_categories(&app, TestForm::plan()).await,
        json!(["aeration", "seeding", "fertilizing"])
    );
}

#[sqlx::test]
async fn a_repeated_task_is_proposed_once(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("plan", |answer| answer["tasks"][1] = answer["tasks"][0].clone());

    assert_eq!(list_categories(&app, TestForm::plan()).await, json!(["aeration", "fertilizing"]));
}

#[sqlx::test]
async fn a_proposal_with_any_invalid_field_is_refused(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    for (name, value) in
        [("month", json!(13)), ("category", json!("x")), ("nitrogenKgPerHa", json!(50))]
    {
        app.edit_model_answer("plan", |answer| answer["tasks"][2][name] = value);
        app.post(TestForm::plan()).await.expect_error(502, "invalidModelOutput");
    }
}

#[sqlx::test]
async fn a_field_over_its_limit_is_refused_by_name(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let large_scan = json!({ "type": "weed", "name": "a".repeat(16_384) });

    for (name, form) in [
        ("notes", TestForm::plan().with_text("notes", "a".repeat(2001))),
        ("images", TestForm::plan().with_images(vec![create_jpeg(320, 240); 4])),
        ("scans", TestForm::plan().with_text("scans", json!(vec![json!({ "type": "weed" }); 6]))),
        ("scans", TestForm::plan().with_text("scans", json!([large_scan]))),
    ] {
        let message = app.post(form).await.expect_error(400, "invalidRequest");
        assert!(message.starts_with(&format!("field `{name}`")), "{message}");
    }
}
