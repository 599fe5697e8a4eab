//! The form in which stored names and queries are compared. After changing it, import again.

use deunicode::{deunicode_char, deunicode_with_tofu};
use unicode_normalization::UnicodeNormalization;

/// Applied to every word but the last, which may be the start of "Stevenage".
/// The empty replacements drop "city of" in Russian, Ukrainian and Vietnamese addresses.
const WORD_REPLACEMENTS: [(&str, &str); 8] = [
    ("st", "saint"),
    ("sankt", "saint"),
    ("ste", "sainte"),
    ("ft", "fort"),
    ("mt", "mount"),
    ("г", ""),
    ("м", ""),
    ("tp", ""),
];

/// Reduces a name to lower-case letters and digits, so that case, accents, spaces, punctuation and
/// abbreviations never decide a match. Scripts stay apart: romanized, 大阪 (Osaka) and ダーバン
/// (Durban) are both "daban".
pub fn create_search_key(text: &str) -> String {
    let unaccented: String = text.nfkd().filter(|&mark| !is_optional_mark(mark)).nfc().collect();
    let folded: String = unaccented.chars().map(convert_latin_to_ascii).collect();
    let folded = folded.to_lowercase();
    let mut words: Vec<_> = folded
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    let last_word = words.pop();
    words.into_iter().map(replace_word).chain(last_word).collect()
}

/// Returns `None` if `search_key` is already in Latin script, or has no romanization.
pub fn romanize_search_key(search_key: &str) -> Option<String> {
    let mut romanized = deunicode_with_tofu(search_key, "").to_ascii_lowercase();
    romanized.retain(|character| character.is_ascii_alphanumeric());
    Some(romanized).filter(|romanized| !romanized.is_empty() && romanized != search_key)
}

/// Accents, Hebrew and Arabic vowel marks, and the Arabic tatweel.
fn is_optional_mark(character: char) -> bool {
    matches!(
        character,
        '\u{300}'..='\u{36F}' | '\u{591}'..='\u{5C7}' | '\u{640}' | '\u{64B}'..='\u{65F}'
    )
}

/// Converts the Latin letters that have no accent to remove (ß, ł, ø), and any script's digits.
fn convert_latin_to_ascii(character: char) -> String {
    let is_latin = matches!(character, '\u{80}'..='\u{2FF}' | '\u{1E00}'..='\u{1EFF}');
    if is_latin || character.is_numeric() {
        return deunicode_char(character).unwrap_or_default().to_owned();
    }
    character.to_string()
}

fn replace_word(word: &str) -> &str {
    let entry = WORD_REPLACEMENTS.iter().find(|(original, _)| *original == word);
    entry.map_or(word, |(_, replacement)| replacement)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn assert_keys_equal(pairs: &[(&str, &str)]) {
        for (typed_name, stored_name) in pairs {
            assert_eq!(create_search_key(typed_name), create_search_key(stored_name));
        }
    }

    #[test]
    fn accents_and_vowel_marks_are_ignored_in_every_script() {
        assert_keys_equal(&[
            ("lodz", "Łódź"),
            ("giessen", "Gießen"),
            ("istanbul", "İstanbul"),
            ("ΑΘΗΝΑ", "Αθήνα"),
            ("орел", "Орёл"),
            ("الاسكندرية", "الإِسكندرية"),
            ("חיפה", "חֵיפָה"),
        ]);
    }

    #[test]
    fn abbreviations_equal_their_words() {
        assert_keys_equal(&[
            ("St Louis", "Saint-Louis"),
            ("St. Pölten", "Sankt Pölten"),
            ("Ste Foy", "Sainte-Foy"),
            ("Ft. Worth", "Fort Worth"),
            ("Mt Vernon", "Mount Vernon"),
            ("г. Москва", "Москва"),
        ]);
    }

    #[test]
    fn an_unfinished_last_word_is_not_an_abbreviation() {
        assert_eq!(create_search_key("Ste"), "ste");
    }

    #[test]
    fn digits_of_any_script_are_ascii() {
        assert_keys_equal(&[("٨٠٣٣١", "80331"), ("８０３３１", "80331")]);
    }

    #[test]
    fn emoji_and_control_characters_are_dropped() {
        assert_eq!(create_search_key("🏠 Pa\0ris\u{200F}"), "paris");
    }
}
