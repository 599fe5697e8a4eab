use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_json::{Map, Value};

use super::ScanType;

/// An earlier scan result that the app sends back as context. The user may have corrected it
/// or typed it in, so only its type and size are checked, and it reaches the model as user text.
#[derive(Deserialize, Serialize)]
pub struct ScanSummary {
    #[serde(rename = "type")]
    scan_type: ScanType,
    #[serde(flatten)]
    fields: Map<String, Value>,
}

impl ScanSummary {
    pub const MAX_CHARS: usize = 16 * 1024;

    pub fn to_json(&self) -> String {
        serde_json::to_string(self).expect("the summary has only string keys")
    }
}

impl Validate for ScanSummary {
    type Context = ();

    fn validate_into(
        &self,
        _: &(),
        get_path: &mut dyn FnMut() -> garde::Path,
        report: &mut garde::Report,
    ) {
        if self.to_json().chars().count() > Self::MAX_CHARS {
            let message = format!("a scan exceeds {} characters", Self::MAX_CHARS);
            report.append(get_path(), garde::Error::new(message));
        }
    }
}
