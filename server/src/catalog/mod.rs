//! The species in `data/`, the one source of facts for both the server and the app.

mod grass;
mod weed;

use std::borrow::Cow;
use std::collections::HashMap;
use std::ops::Deref;

use schemars::{JsonSchema, Schema, SchemaGenerator, json_schema};
use serde::{Deserialize, Deserializer, de};

pub use grass::{Grass, Range, Season};
pub use weed::{LifeCycle, Weed, WeedClass};

/// The identifiers of a species.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Names {
    pub id: String,
    pub name: String,
    pub scientific_name: Option<String>,
    other_names: Vec<String>,
    /// By ISO 3166 country code.
    regional_names: HashMap<String, String>,
}

impl Names {
    pub fn get_regional_name(&self, country_code: Option<&str>) -> String {
        let regional_name = country_code.and_then(|code| self.regional_names.get(code));
        regional_name.unwrap_or(&self.name).clone()
    }

    /// Every name on one line, for a prompt.
    pub fn describe(&self) -> String {
        let names = [&self.name].into_iter().chain(&self.scientific_name).chain(&self.other_names);
        names.map(String::as_str).collect::<Vec<_>>().join(" / ")
    }
}

pub trait Species: Sized + 'static {
    fn list_all() -> &'static [Self];
    fn get_names(&self) -> &Names;
}

/// A catalog entry that JSON refers to by its id.
pub struct SpeciesRef<T: Species>(&'static T);

impl<T: Species> SpeciesRef<T> {
    /// Also finds a species that a model named correctly without giving its id.
    pub fn resolve(by_id: Option<&Self>, scientific_name: Option<&str>) -> Option<&'static T> {
        by_id.map(|species| species.0).or_else(|| {
            let scientific_name = scientific_name?;
            T::list_all().iter().find(|species| {
                let catalog_name = species.get_names().scientific_name.as_ref();
                catalog_name.is_some_and(|name| name.eq_ignore_ascii_case(scientific_name))
            })
        })
    }
}

impl<T: Species> Deref for SpeciesRef<T> {
    type Target = T;

    fn deref(&self) -> &T {
        self.0
    }
}

impl<'de, T: Species> Deserialize<'de> for SpeciesRef<T> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let id = String::deserialize(deserializer)?;
        let species = T::list_all().iter().find(|species| species.get_names().id == id);
        species.map(Self).ok_or_else(|| de::Error::custom(format!("unknown catalog id `{id}`")))
    }
}

impl<T: Species> JsonSchema for SpeciesRef<T> {
    fn schema_name() -> Cow<'static, str> {
        std::any::type_name::<T>().into()
    }

    fn json_schema(_: &mut SchemaGenerator) -> Schema {
        let ids: Vec<_> = T::list_all().iter().map(|species| &species.get_names().id).collect();
        json_schema!({ "type": "string", "enum": ids })
    }
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use super::*;

    fn count_distinct_ids<T: Species>() -> usize {
        T::list_all().iter().map(|species| &species.get_names().id).collect::<HashSet<_>>().len()
    }

    #[test]
    fn ids_are_unique() {
        assert_eq!(count_distinct_ids::<Grass>(), Grass::list_all().len());
        assert_eq!(count_distinct_ids::<Weed>(), Weed::list_all().len());
    }
}
