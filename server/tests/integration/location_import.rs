use sqlx::PgPool;

use crate::support::{TestApp, build_city_row, import_rows};

async fn search(pool: &PgPool, query: &str) -> Vec<String> {
    TestApp::spawn(pool.clone()).await.search_labels(&[("query", query)]).await
}

#[sqlx::test]
async fn importing_again_replaces_a_location(pool: PgPool) {
    import_rows(&pool, &[build_city_row(1, "Oldtown", "US.OR", 1000)]).await.unwrap();

    import_rows(&pool, &[build_city_row(1, "Oldbury", "US.OR", 1000)]).await.unwrap();

    assert_eq!(search(&pool, "old").await, ["Oldbury, OR, United States"]);
}

#[sqlx::test]
async fn an_unbalanced_quote_is_part_of_a_name(pool: PgPool) {
    let rows = [build_city_row(1, "\"Aa", "US.OR", 1000), build_city_row(2, "Bb", "US.OR", 1000)];

    assert_eq!(import_rows(&pool, &rows).await.unwrap(), 2);
}

#[sqlx::test]
async fn a_feature_that_is_not_a_populated_place_is_skipped(pool: PgPool) {
    let mountain = build_city_row(1, "Hood", "US.OR", 0).replace("\tP\tPPL\t", "\tT\tMT\t");

    import_rows(&pool, &[mountain, build_city_row(2, "Hood River", "US.OR", 7000)]).await.unwrap();

    assert_eq!(search(&pool, "hood").await, ["Hood River, OR, United States"]);
}

#[sqlx::test]
async fn an_invalid_row_is_named_and_nothing_is_imported(pool: PgPool) {
    // More rows than one batch holds.
    let mut rows = vec![build_city_row(1, "Salem", "US.OR", 1000); 2500];
    rows.push(build_city_row(91, "Beyond", "US.OR", 1000));

    let error = import_rows(&pool, &rows).await.unwrap_err();

    assert!(format!("{error:#}").ends_with("row 2501: latitude 91 is out of range"));
    assert_eq!(search(&pool, "salem").await, [""; 0]);
}

#[sqlx::test]
async fn a_file_in_another_format_is_refused(pool: PgPool) {
    let error = import_rows(&pool, &["name,lat,lon".to_owned()]).await.unwrap_err();

    assert!(format!("{error:#}").contains("found 1 tab-separated columns"));
}
