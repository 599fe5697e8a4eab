use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, build_city_row, build_postcode_row, import_rows};

async fn spawn_app(pool: &PgPool, rows: &[String]) -> TestApp {
    import_rows(pool, rows).await.unwrap();
    TestApp::spawn(pool.clone()).await
}

async fn spawn_app_with_cities(pool: &PgPool) -> TestApp {
    let cities = [
        build_city_row(1, "São Paulo", "BR.27", 10_000_000),
        build_city_row(2, "Munich,München,ミュンヘン", "DE.02", 1_200_000),
        build_city_row(3, "Portland", "US.OR", 600_000),
        build_city_row(4, "Portland", "US.ME", 66_000),
        build_city_row(5, "Portland", "AU.07", 11_000),
        build_city_row(6, "Neustadt", "DE.08", 50_000),
        build_city_row(7, "Neustadt", "DE.10", 16_000),
        build_city_row(8, "Port", "CH.BE", 3000),
        build_city_row(9, "San Francisco", "US.CA", 800_000),
        build_city_row(10, "Santiago", "CL.12", 4_800_000),
    ];
    spawn_app(pool, &cities).await
}

async fn find_labels(app: &TestApp, query: &str) -> Vec<String> {
    app.search_labels(&[("query", query)]).await
}

#[sqlx::test]
async fn a_city_is_found_without_its_accents(pool: PgPool) {
    let body =
        spawn_app_with_cities(&pool).await.get("/locations?query=sao+paulo").await.expect_ok();

    let location =
        json!({ "label": "São Paulo, Brazil", "lat": 1.0, "lon": -10.0, "countryCode": "BR" });
    assert_eq!(body, json!({ "locations": [location] }));
}

#[sqlx::test]
async fn a_city_is_found_once_by_any_of_its_names_or_their_start(pool: PgPool) {
    let app = spawn_app_with_cities(&pool).await;

    for query in ["München", " MUNICH ", "ミュンヘン", "Münc", "mun"] {
        assert_eq!(find_labels(&app, query).await, ["Munich, Germany"], "{query}");
    }
}

#[sqlx::test]
async fn a_name_does_not_match_its_homophone_in_another_script(pool: PgPool) {
    let cities = [
        build_city_row(1, "Osaka,大阪", "JP.32", 2_600_000),
        build_city_row(2, "Durban,ダーバン", "ZA.02", 3_100_000),
    ];

    assert_eq!(find_labels(&spawn_app(&pool, &cities).await, "大阪").await, ["Osaka, Japan"]);
}

#[sqlx::test]
async fn a_small_town_is_found_by_the_start_of_its_name_in_another_script(pool: PgPool) {
    let app = spawn_app(&pool, &[build_city_row(1, "Zushi,逗子市", "JP.19", 58_000)]).await;

    assert_eq!(find_labels(&app, "逗子").await, ["Zushi, Japan"]);
}

#[sqlx::test]
async fn a_town_with_only_a_latin_name_is_found_in_another_script(pool: PgPool) {
    let app = spawn_app(&pool, &[build_city_row(1, "Tarusa", "RU.25", 9000)]).await;

    assert_eq!(find_labels(&app, "Таруса").await, ["Tarusa, Russia"]);
}

#[sqlx::test]
async fn a_towns_main_name_ranks_above_a_larger_citys_former_name(pool: PgPool) {
    let cities = [
        build_city_row(1, "Washington,Rome", "US.DC", 600_000),
        build_city_row(2, "Rome", "US.GA", 36_000),
    ];

    assert_eq!(
        find_labels(&spawn_app(&pool, &cities).await, "rome").await[0],
        "Rome, GA, United States"
    );
}

#[sqlx::test]
async fn namesakes_are_ordered_by_population(pool: PgPool) {
    let labels = find_labels(&spawn_app_with_cities(&pool).await, "portland").await;

    assert_eq!(
        labels,
        ["Portland, OR, United States", "Portland, ME, United States", "Portland, Australia"]
    );
}

#[sqlx::test]
async fn the_preferred_country_ranks_first_and_excludes_none(pool: PgPool) {
    let app = spawn_app_with_cities(&pool).await;

    let labels = app.search_labels(&[("query", "portland"), ("countryCode", "au")]).await;

    assert_eq!(
        labels,
        ["Portland, Australia", "Portland, OR, United States", "Portland, ME, United States"]
    );
}

#[sqlx::test]
async fn a_whole_name_ranks_above_a_larger_city_that_starts_with_it(pool: PgPool) {
    let labels = find_labels(&spawn_app_with_cities(&pool).await, "port, ").await;

    let get_rank = |label| labels.iter().position(|other| other == label).unwrap();
    assert!(get_rank("Port, BE, Switzerland") < get_rank("Portland, ME, United States"));
}

#[sqlx::test]
async fn a_small_towns_other_name_ranks_below_a_name_that_starts_with_it(pool: PgPool) {
    let cities = [
        build_city_row(1, "Buckeye,Sydney", "US.AZ", 50_000),
        build_city_row(2, "Sydney Mines", "CA.07", 7000),
    ];
    let app = spawn_app(&pool, &cities).await;

    let labels = app.search_labels(&[("query", "sydney"), ("countryCode", "US")]).await;

    assert_eq!(labels, ["Sydney Mines, Canada", "Buckeye, AZ, United States"]);
}

#[sqlx::test]
async fn a_region_or_country_narrows_the_search(pool: PgPool) {
    let app = spawn_app_with_cities(&pool).await;

    for (query, expected_label) in [
        ("Portland, OR", "Portland, OR, United States"),
        ("portland me", "Portland, ME, United States"),
        ("Portland, ME, US", "Portland, ME, United States"),
        ("Portland, Australia", "Portland, Australia"),
        ("Portland, AU", "Portland, Australia"),
        ("Portland/ME", "Portland, ME, United States"),
        ("Portland VIC", "Portland, Australia"),
        ("Portland, Maine", "Portland, ME, United States"),
    ] {
        assert_eq!(find_labels(&app, query).await, [expected_label], "{query}");
    }
}

#[sqlx::test]
async fn an_unknown_region_does_not_hide_the_city(pool: PgPool) {
    let app = spawn_app_with_cities(&pool).await;

    assert_eq!(find_labels(&app, "Munich, Bayern").await, ["Munich, Germany"]);
    assert_eq!(find_labels(&app, "Munich Bayern").await, ["Munich, Germany"]);
}

#[sqlx::test]
async fn a_misspelled_name_does_not_match_by_its_first_word(pool: PgPool) {
    assert_eq!(find_labels(&spawn_app_with_cities(&pool).await, "San Fransisko").await, [""; 0]);
}

#[sqlx::test]
async fn imported_region_names_are_searched_and_shown(pool: PgPool) {
    let app = spawn_app_with_cities(&pool).await;
    import_rows(&pool, &["DE.10\tHolstein\tHolstein\t1".to_owned()]).await.unwrap();

    assert_eq!(find_labels(&app, "neustadt, holstein").await, ["Neustadt, Holstein, Germany"]);
}

#[sqlx::test]
async fn namesakes_without_region_names_show_their_coordinates(pool: PgPool) {
    let labels = find_labels(&spawn_app_with_cities(&pool).await, "neustadt").await;

    assert_eq!(labels, ["Neustadt, Germany (6.0°N 10.0°W)", "Neustadt, Germany (7.0°N 10.0°W)"]);
}

#[sqlx::test]
async fn a_postcode_is_found_as_people_type_it(pool: PgPool) {
    let cases = [
        ("GB", "SW1A", "sw1a 1aa"),
        ("CA", "M5V", "M5V 3L9"),
        ("NL", "1012", "1012 AB"),
        ("US", "02134", "02134-1234"),
        ("IE", "D02", "D02 X285"),
        ("MT", "VLT", "VLT 1117"),
        ("AR", "1636", "B1636FDA"),
        ("SE", "186 00", "18600"),
        ("LU", "L-4906", "4906"),
        ("BR", "69945-000", "69945-123"),
        ("RE", "97400 CEDEX", "97400"),
    ];
    let app =
        spawn_app(&pool, &cases.map(|(country, code, _)| build_postcode_row(country, code))).await;

    for (_, stored_code, query) in cases {
        let labels = find_labels(&app, query).await;
        assert!(labels.len() == 1 && labels[0].starts_with(stored_code), "{query}: {labels:?}");
    }
}

#[sqlx::test]
async fn a_postcode_beside_a_name_is_preferred_to_the_name(pool: PgPool) {
    let app = spawn_app_with_cities(&pool).await;
    import_rows(&pool, &[build_postcode_row("US", "04101")]).await.unwrap();

    assert_eq!(find_labels(&app, "Portland, ME 04101").await, ["04101 Town, United States"]);
}

#[sqlx::test]
async fn an_unknown_postcode_beside_a_name_is_ignored(pool: PgPool) {
    let app = spawn_app_with_cities(&pool).await;

    assert_eq!(find_labels(&app, "Portland, ME 04101").await, ["Portland, ME, United States"]);
    assert_eq!(find_labels(&app, "80331 München").await, ["Munich, Germany"]);
}

#[sqlx::test]
async fn sql_and_pattern_characters_stay_text(pool: PgPool) {
    let app = spawn_app_with_cities(&pool).await;

    for query in ["%%%", "___", "'; DROP TABLE location_names; --", "\0", "\\", " "] {
        assert_eq!(find_labels(&app, query).await, [""; 0], "{query}");
    }
}

#[sqlx::test]
async fn invalid_parameters_are_refused(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    for query in ["", "query=", "query=a&countryCode=USA", &format!("query={}", "a".repeat(101))] {
        app.get(&format!("/locations?{query}")).await.expect_error(400, "invalidRequest");
    }
}
