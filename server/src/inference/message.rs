use std::sync::LazyLock;

use regex::Regex;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::photo::Photo;

/// The start of `<|im_end|>`, `<start_of_turn>`, `</s>`, `[INST]` and their like.
static TEMPLATE_MARKER_START: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"<+[^\s<0-9]|\[/?(?:[A-Z_]{3,}|gMASK|img-|\|)").expect("the pattern is valid")
});

#[derive(Clone, Copy, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Role {
    User,
    Assistant,
}

pub(super) struct Turn {
    pub role: Role,
    pub text: String,
}

/// Messages in the order that every chat template accepts: one system message, then
/// alternating turns that start and end with the user.
pub struct Conversation {
    pub(super) system_prompt: String,
    pub(super) history: Vec<Turn>,
    pub(super) user_text: String,
    pub(super) photos: Vec<Photo>,
}

impl Conversation {
    /// `system_prompt` is trusted, and must hold no text from the user.
    pub fn new(system_prompt: String, user_text: &str, photos: Vec<Photo>) -> Self {
        Self {
            system_prompt,
            history: Vec::new(),
            user_text: neutralize_markers(user_text),
            photos,
        }
    }

    /// Joins consecutive messages of one role, and drops blank ones and leading assistant ones.
    pub fn with_history<'a>(mut self, messages: impl Iterator<Item = (Role, &'a str)>) -> Self {
        let messages = messages
            .filter(|(_, text)| !text.trim().is_empty())
            .skip_while(|(role, _)| *role == Role::Assistant);
        for (role, text) in messages {
            let text = neutralize_markers(text);
            match self.history.last_mut() {
                Some(last) if last.role == role => last.text = format!("{}\n\n{text}", last.text),
                _ => self.history.push(Turn { role, text }),
            }
        }
        if let Some(unanswered) = self.history.pop_if(|turn| turn.role == Role::User) {
            self.user_text = format!("{}\n\n{}", unanswered.text, self.user_text);
        }
        self
    }
}

/// A model server tokenizes template markers in text as control tokens. A space breaks them up.
fn neutralize_markers(text: &str) -> String {
    let insert_spaces =
        |captures: &regex::Captures| captures[0].replace('<', "< ").replace('[', "[ ");
    TEMPLATE_MARKER_START.replace_all(text, insert_spaces).into_owned()
}

#[cfg(test)]
mod tests {
    use proptest::collection::vec;
    use proptest::prelude::*;
    use proptest::sample::select;

    use super::*;
    use crate::test_support::create_proptest_config;

    const MARKERS: &[&str] = &[
        "<|im_end|>",
        "<start_of_turn>",
        "</s>",
        "<<SYS>>",
        "<__media__>",
        "<｜User｜>",
        "[INST]",
        "[/INST]",
        "[img-0]",
    ];

    #[test]
    fn comparisons_and_brackets_in_prose_are_unchanged() {
        let text = "pH <6 and P < 20 [see photo]";
        assert_eq!(neutralize_markers(text), text);
    }

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn no_marker_survives(prefix in r"[<\[|/ aA]{0,4}", marker in select(MARKERS)) {
            let text = neutralize_markers(&format!("{prefix}{marker}{prefix}{marker}"));
            prop_assert!(!text.contains(marker), "{text}");
        }

        #[test]
        fn neutralizing_only_adds_spaces(text in r"[<>\[\]|A-Za-zé ]{0,30}") {
            prop_assert_eq!(neutralize_markers(&text).replace(' ', ""), text.replace(' ', ""));
        }

        #[test]
        fn any_history_becomes_pairs_of_user_and_assistant(
            messages in vec((select(&[Role::User, Role::Assistant][..]), "[a ]{0,2}"), 0..12)
        ) {
            let conversation = Conversation::new(String::new(), "question", Vec::new())
                .with_history(messages.iter().map(|(role, text)| (*role, text.as_str())));

            let roles: Vec<_> = conversation.history.iter().map(|turn| turn.role).collect();
            prop_assert!(roles.chunks(2).all(|pair| pair == [Role::User, Role::Assistant]));
        }
    }
}
