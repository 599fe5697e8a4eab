use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestForm};

async fn scan_soil(pool: PgPool, edit_answer: impl FnOnce(&mut Value)) -> Value {
    let app = TestApp::spawn(pool).await;
    app.edit_model_answer("soil", edit_answer);
    app.post(TestForm::scan("soil")).await.expect_ok()
}

#[sqlx::test]
async fn ph_keeps_its_method(pool: PgPool) {
    let result = scan_soil(pool, |answer| {
        answer["soilPh"] = json!("6,5");
        answer["phMethod"] = json!("cacl2");
    })
    .await;

    assert_eq!((&result["ph"], &result["phMethod"]), (&json!(6.5), &json!("cacl2")));
}

#[sqlx::test]
async fn an_impossible_ph_is_null_and_the_other_values_stay(pool: PgPool) {
    let result = scan_soil(pool, |answer| answer["soilPh"] = json!("65")).await;

    assert_eq!((&result["ph"], &result["n"]), (&Value::Null, &json!("low")));
}

#[sqlx::test]
async fn buffer_ph_is_not_soil_ph(pool: PgPool) {
    let result = scan_soil(pool, |answer| {
        answer["bufferPh"] = json!("6.9");
        answer["soilPh"] = Value::Null;
    })
    .await;

    assert_eq!(result["ph"], Value::Null);
}

#[sqlx::test]
async fn a_number_keeps_its_unit_and_printed_rating(pool: PgPool) {
    let detail = json!({ "unit": "ppm", "rating": "low", "form": "oxide", "extractant": "olsen" });

    let result = scan_soil(pool, |answer| {
        answer["phosphorus"] = detail.clone();
        answer["phosphorus"]["number"] = json!("12.50");
    })
    .await;

    assert_eq!((&result["p"], &result["nutrientDetails"]["p"]), (&json!("12.5"), &detail));
}

#[sqlx::test]
async fn a_split_index_is_its_number(pool: PgPool) {
    let result = scan_soil(pool, |answer| {
        answer["potassium"]["number"] = json!("2-");
        answer["potassium"]["unit"] = json!("index");
    })
    .await;

    assert_eq!(result["k"], "2");
}

#[sqlx::test]
async fn an_unreadable_number_falls_back_to_its_rating(pool: PgPool) {
    let result = scan_soil(pool, |answer| answer["potassium"]["number"] = json!("1,200")).await;

    assert_eq!(result["k"], "high");
}

#[sqlx::test]
async fn a_nutrient_with_neither_number_nor_rating_is_null(pool: PgPool) {
    let result = scan_soil(pool, |answer| {
        answer["nitrogen"]["number"] = json!("some");
        answer["nitrogen"]["rating"] = Value::Null;
    })
    .await;

    assert_eq!(result["n"], Value::Null);
}

#[sqlx::test]
async fn a_printed_recommendation_is_returned(pool: PgPool) {
    let amendments = json!([{ "productId": "lime", "product": "Dolomite", "rate": "200 g/m²", "timing": "Autumn" }]);

    let result = scan_soil(pool, |answer| answer["amendments"] = amendments.clone()).await;

    assert_eq!(result["amendments"], amendments);
}
