use indicatif::ProgressBar;
use sqlx::PgPool;
use sward_server::locations;
use tempfile::NamedTempFile;

use crate::support::{TestApp, build_city_row, import_rows};

async fn find_labels(pool: &PgPool, query: &str) -> Vec<String> {
    TestApp::spawn(pool.clone()).await.search_labels(&[("query", query)]).await
}

#[sqlx::test]
async fn importing_again_replaces_a_location(pool: PgPool) {
    import_rows(&pool, &[build_city_row(1, "Oldtown", "US.OR", 1000)]).await.unwrap();

    import_rows(&pool, &[build_city_row(1, "Oldbury", "US.OR", 1000)]).await.unwrap();

    assert_eq!(find_labels(&pool, "old").await, ["Oldbury, OR, United States"]);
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

    assert_eq!(find_labels(&pool, "hood").await, ["Hood River, OR, United States"]);
}

#[sqlx::test]
async fn an_invalid_row_is_named_and_nothing_is_imported(pool: PgPool) {
    // More rows than one batch holds.
    let mut rows = vec![build_city_row(1, "Salem", "US.OR", 1000); 2500];
    rows.push(build_city_row(91, "Beyond", "US.OR", 1000));

    let error = import_rows(&pool, &rows).await.unwrap_err();

    assert!(format!("{error:#}").ends_with("row 2501: latitude 91 is out of range"));
    assert_eq!(find_labels(&pool, "salem").await, [""; 0]);
}

#[sqlx::test]
async fn a_file_in_another_format_is_refused(pool: PgPool) {
    let error = import_rows(&pool, &["name,lat,lon".to_owned()]).await.unwrap_err();

    assert!(format!("{error:#}").contains("found 1 tab-separated columns"));
}

#[sqlx::test]
async fn a_file_saved_on_windows_imports_the_same_locations(pool: PgPool) {
    let row = build_city_row(1, "Salem", "US.OR", 1000);
    import_rows(&pool, std::slice::from_ref(&row)).await.unwrap();

    let renamed_row = row.replace("Salem", "Salem Heights");
    import_rows(&pool, &[format!("\u{FEFF}{renamed_row}\r\n\r\n")]).await.unwrap();

    assert_eq!(find_labels(&pool, "salem").await, ["Salem Heights, OR, United States"]);
}

#[sqlx::test]
async fn a_file_that_ends_within_a_row_is_refused(pool: PgPool) {
    let rows = [build_city_row(1, "Salem", "US.OR", 1000), "2\tPortl".to_owned()];

    let error = import_rows(&pool, &rows).await.unwrap_err();

    let expected_cause = "row 2: found 2 tab-separated columns; the first row has 19";
    assert!(format!("{error:#}").ends_with(expected_cause));
}

#[sqlx::test]
async fn a_zip_archive_is_refused_with_the_remedy(pool: PgPool) {
    let archive = NamedTempFile::new().unwrap();
    std::fs::write(&archive, b"PK\x03\x04\x14\0\xB5\xFF").unwrap();

    let import = locations::import_file(&pool, archive.path(), &ProgressBar::hidden()).await;

    assert!(format!("{:#}", import.unwrap_err()).contains("unzip"));
}
