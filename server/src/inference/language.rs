use isolang::Language;

/// Told only "Chinese" or "Portuguese", a model writes the more common variant.
const VARIANT_NAMES: [(&str, &str); 4] = [
    ("pt-BR", "Brazilian Portuguese"),
    ("pt-PT", "European Portuguese"),
    ("zh-Hans", "Simplified Chinese"),
    ("zh-Hant", "Traditional Chinese"),
];

/// Returns the English name for a BCP 47 tag.
pub fn get_language_name(tag: &str) -> Option<&'static str> {
    let variant =
        VARIANT_NAMES.iter().find(|(variant_tag, _)| variant_tag.eq_ignore_ascii_case(tag));
    variant.map(|(_, name)| *name).or_else(|| {
        let primary_subtag = tag.split('-').next()?.to_lowercase();
        Language::from_639_1(&primary_subtag).map(|language| language.to_name())
    })
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use super::*;

    const APP_LANGUAGE_TAGS: &str = "ar ca cs da de el en es fi fr he hi hr hu id it ja ko ms nb \
        nl pl pt-BR pt-PT ro ru sk sv th tr uk vi zh-Hans zh-Hant";

    #[test]
    fn each_of_the_apps_34_languages_has_its_own_name() {
        let names: HashSet<_> =
            APP_LANGUAGE_TAGS.split(' ').filter_map(get_language_name).collect();
        assert_eq!(names.len(), 34);
    }

    #[test]
    fn another_regional_tag_has_the_name_of_its_language() {
        assert_eq!(get_language_name("de-AT"), Some("German"));
    }
}
