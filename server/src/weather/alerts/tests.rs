use proptest::prelude::*;

use super::*;
use crate::test_support::create_proptest_config;

const NOW: &str = "2026-05-01T12:00:00Z";

/// `cap_fields` precede, and so override, those of an actual frost advisory.
fn build_entry(cap_fields: &str) -> String {
    format!(
        "<entry>{cap_fields}<title>Frost Advisory</title>
         <cap:status>Actual</cap:status><cap:msgType>Alert</cap:msgType></entry>"
    )
}

fn build_feed(entries: &str) -> String {
    format!(
        r#"<feed xmlns="{ATOM_NAMESPACE}" xmlns:cap="{CAP_NAMESPACE_PREFIX}1.2">{entries}</feed>"#
    )
}

fn list_current_alerts(entries: &str) -> Vec<AlertDetail> {
    let alerts = parse_alert_feed(&build_feed(entries)).unwrap().into_iter();
    alerts
        .filter(|alert| alert.is_current(NOW.parse().unwrap()))
        .map(|alert| alert.detail)
        .collect()
}

fn is_shown(cap_fields: &str) -> bool {
    !list_current_alerts(&build_entry(cap_fields)).is_empty()
}

#[test]
fn an_alert_is_shown_until_it_expires() {
    assert!(is_shown("<cap:expires>2026-05-01T05:01:00-07:00</cap:expires>"));
    assert!(!is_shown("<cap:expires>2026-05-01T12:00:00-00:00</cap:expires>"));
}

#[test]
fn an_alert_is_hidden_until_it_takes_effect() {
    assert!(!is_shown("<cap:effective>2026-05-01T13:00:00+00:00</cap:effective>"));
}

#[test]
fn an_alert_in_effect_is_shown_before_the_onset_of_its_event() {
    assert!(is_shown(
        "<cap:effective>2026-05-01T11:00:00+00:00</cap:effective>
         <cap:onset>2026-05-02T03:00:00+00:00</cap:onset>
         <cap:expires>2026-05-02T09:00:00+00:00</cap:expires>"
    ));
}

#[test]
fn an_event_that_outlasts_its_message_is_shown() {
    assert!(is_shown(
        "<cap:expires>2026-05-01T11:00:00+00:00</cap:expires>
         <cap:parameter>
           <valueName>eventEndingTime</valueName><value>2026-05-02T11:00:00+00:00</value>
         </cap:parameter>"
    ));
}

#[test]
fn an_alert_with_an_unreadable_expiry_is_hidden() {
    assert!(!is_shown("<cap:expires>tomorrow</cap:expires>"));
}

#[test]
fn only_actual_public_warnings_are_shown() {
    for cap_field in [
        "<cap:status>Test</cap:status>",
        "<cap:msgType>Cancel</cap:msgType>",
        "<cap:scope>Private</cap:scope>",
        "<cap:responseType>AllClear</cap:responseType>",
    ] {
        assert!(!is_shown(cap_field), "{cap_field}");
    }
}

#[test]
fn a_cancellation_hides_the_alert_that_it_references() {
    let entries = build_entry("<cap:identifier>a1</cap:identifier>")
        + &build_entry(
            "<cap:msgType>Cancel</cap:msgType>
             <cap:references>office,a1,2026-05-01T09:00:00+00:00</cap:references>",
        );
    assert_eq!(list_current_alerts(&entries), []);
}

#[test]
fn an_alert_repeated_for_each_area_is_shown_once() {
    assert_eq!(list_current_alerts(&build_entry("").repeat(2)).len(), 1);
}

#[test]
fn a_placeholder_entry_without_cap_fields_is_no_alert() {
    assert_eq!(list_current_alerts("<entry><title>No active warnings</title></entry>"), []);
}

#[test]
fn the_event_stands_in_for_a_missing_headline() {
    let entry = "<entry><title/><cap:event>Frost</cap:event><cap:status>Actual</cap:status>
                 <cap:message_type>Update</cap:message_type></entry>";
    assert_eq!(list_current_alerts(entry)[0].headline, "Frost");
}

#[test]
fn another_xml_document_is_not_a_feed() {
    assert_eq!(parse_alert_feed("<html><body>Maintenance</body></html>"), None);
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn text_is_kept_verbatim(text in "[A-Z][a-zé霜<>&\"'\n .]{0,40}[.]") {
        let escaped = text.replace('&', "&amp;").replace('<', "&lt;");
        let alerts = list_current_alerts(&build_entry(&format!(
            "<cap:headline>{escaped}</cap:headline><summary><![CDATA[{text}]]></summary>"
        )));
        prop_assert_eq!((&alerts[0].headline, alerts[0].description.as_ref()), (&text, Some(&text)));
    }

    #[test]
    fn a_truncated_feed_is_refused(cut in any::<prop::sample::Index>()) {
        let feed = build_feed(&build_entry(""));
        prop_assert_eq!(parse_alert_feed(&feed[..cut.index(feed.len())]), None);
    }
}
