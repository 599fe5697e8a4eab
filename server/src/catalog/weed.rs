use std::sync::LazyLock;

use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Names, Species};

static WEEDS: LazyLock<Vec<Weed>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../data/weeds.json")).expect("weeds.json is valid")
});

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Weed {
    #[serde(flatten)]
    pub names: Names,
    pub weed_class: WeedClass,
    pub life_cycle: LifeCycle,
}

#[derive(Clone, Copy, Debug, Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum WeedClass {
    Broadleaf,
    Grassy,
    Sedge,
}

#[derive(Clone, Copy, Debug, Deserialize, JsonSchema, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum LifeCycle {
    Perennial,
    Biennial,
    SummerAnnual,
    WinterAnnual,
}

impl Species for Weed {
    fn list_all() -> &'static [Self] {
        &WEEDS
    }

    fn get_names(&self) -> &Names {
        &self.names
    }
}
