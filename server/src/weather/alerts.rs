//! Atom feeds that carry Common Alerting Protocol (CAP) fields in each entry.

use chrono::{DateTime, Utc};
use roxmltree::{Document, Node};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const ATOM_NAMESPACE: &str = "http://www.w3.org/2005/Atom";
/// Followed by the version, 1.1 or 1.2.
const CAP_NAMESPACE_PREFIX: &str = "urn:oasis:names:tc:emergency:cap:";

#[derive(Debug, Deserialize, PartialEq, Serialize)]
pub struct Alert {
    pub detail: AlertDetail,
    effective_at: Option<DateTime<Utc>>,
}

/// An official alert in its issuer's own words.
#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertDetail {
    pub headline: String,
    #[schema(required)]
    description: Option<String>,
    #[schema(required)]
    instruction: Option<String>,
    #[schema(required)]
    expires_at: Option<DateTime<Utc>>,
}

impl Alert {
    pub fn is_current(&self, now: DateTime<Utc>) -> bool {
        self.effective_at.is_none_or(|effective_at| effective_at <= now)
            && self.detail.expires_at.is_none_or(|expires_at| now < expires_at)
    }
}

/// Returns the feed's actual, public alerts, or `None` if `xml` is not an Atom feed.
pub fn parse_alert_feed(xml: &str) -> Option<Vec<Alert>> {
    let document = Document::parse(xml.trim_start()).ok()?;
    let feed =
        Some(document.root_element()).filter(|root| root.has_tag_name((ATOM_NAMESPACE, "feed")))?;
    let entries: Vec<_> = feed
        .children()
        .filter(|node| node.has_tag_name((ATOM_NAMESPACE, "entry")))
        .map(Entry)
        .collect();
    let superseded_ids: Vec<_> = entries
        .iter()
        .filter(|entry| entry.is_actual())
        .flat_map(Entry::list_referenced_ids)
        .collect();

    let mut alerts = Vec::new();
    for entry in &entries {
        let is_superseded =
            entry.get_cap_text("identifier").is_some_and(|id| superseded_ids.contains(&id));
        // Some feeds repeat an alert for each of its areas.
        if entry.is_public_warning()
            && !is_superseded
            && let Some(alert) = entry.read_alert()
            && !alerts.contains(&alert)
        {
            alerts.push(alert);
        }
    }
    Some(alerts)
}

struct Entry<'a>(Node<'a, 'a>);

impl<'a> Entry<'a> {
    fn is_actual(&self) -> bool {
        self.get_cap_text("status").as_deref() == Some("Actual")
    }

    fn is_public_warning(&self) -> bool {
        let message_type =
            self.get_cap_text("msgType").or_else(|| self.get_cap_text("message_type"));
        self.is_actual()
            && matches!(message_type.as_deref(), Some("Alert" | "Update"))
            && self.get_cap_text("scope").is_none_or(|scope| scope == "Public")
            && self.get_cap_text("responseType").is_none_or(|response| response != "AllClear")
    }

    /// `references` holds whitespace-separated `sender,identifier,sent` triples.
    fn list_referenced_ids(&self) -> Vec<String> {
        let references = self.get_cap_text("references").unwrap_or_default();
        references
            .split_whitespace()
            .filter_map(|triple| triple.split(',').nth(1))
            .map(String::from)
            .collect()
    }

    /// Returns `None` if a time is unreadable, since the alert could then never expire.
    fn read_alert(&self) -> Option<Alert> {
        let parse_time =
            |text: Option<String>| text.map(|text| text.parse::<DateTime<Utc>>()).transpose().ok();
        // The US weather service's `expires` is the message's, and can precede the event's end.
        let expires_at = parse_time(self.get_cap_text("expires"))?
            .max(parse_time(self.get_parameter("eventEndingTime"))?);
        let headline = self.get_cap_text("headline").or_else(|| self.get_atom_text("title"));
        Some(Alert {
            effective_at: parse_time(self.get_cap_text("effective"))?,
            detail: AlertDetail {
                headline: headline.or_else(|| self.get_cap_text("event"))?,
                description: self
                    .get_cap_text("description")
                    .or_else(|| self.get_atom_text("summary")),
                instruction: self.get_cap_text("instruction"),
                expires_at,
            },
        })
    }

    fn get_cap_text(&self, name: &str) -> Option<String> {
        read_text(self.0.children().find(|node| {
            let namespace = node.tag_name().namespace().unwrap_or_default();
            node.tag_name().name() == name && namespace.starts_with(CAP_NAMESPACE_PREFIX)
        })?)
    }

    fn get_atom_text(&self, name: &str) -> Option<String> {
        read_text(self.0.children().find(|node| node.has_tag_name((ATOM_NAMESPACE, name)))?)
    }

    fn get_parameter(&self, name: &str) -> Option<String> {
        let name_element = self.0.descendants().find(|node| {
            node.tag_name().name() == "valueName" && read_text(*node).as_deref() == Some(name)
        })?;
        read_text(name_element.next_sibling_element()?)
    }
}

/// Returns `None` for an empty element.
fn read_text(element: Node) -> Option<String> {
    let text: String =
        element.descendants().filter(Node::is_text).filter_map(|node| node.text()).collect();
    Some(text.trim().to_owned()).filter(|text| !text.is_empty())
}

#[cfg(test)]
mod tests;
