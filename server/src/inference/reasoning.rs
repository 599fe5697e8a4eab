//! Removes the `<think>` block that a model server leaves in the content when its own
//! reasoning parser is off.

const OPENING_TAG: &str = "<think>";
const CLOSING_TAG: &str = "</think>";

/// Returns what follows the reasoning, which is nothing while the block is still open.
/// The opening tag may be absent, since some templates put it in the prompt.
pub fn strip_reasoning(content: &str) -> &str {
    match content.split_once(CLOSING_TAG) {
        Some((_, answer)) => answer.trim_start(),
        None if content.trim_start().starts_with(OPENING_TAG) => "",
        None => content.trim_start(),
    }
}

/// Withholds a stream's leading whitespace and reasoning.
#[derive(Default)]
pub struct ReasoningFilter {
    withheld_text: String,
    has_answer_started: bool,
}

impl ReasoningFilter {
    /// Returns the part of `delta` that belongs to the answer, possibly empty.
    pub fn filter_delta(&mut self, delta: String) -> String {
        if self.has_answer_started {
            return delta;
        }
        self.withheld_text.push_str(&delta);
        if OPENING_TAG.starts_with(self.withheld_text.trim_start()) {
            return String::new();
        }
        let answer = strip_reasoning(&self.withheld_text);
        self.has_answer_started = !answer.is_empty();
        answer.to_owned()
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_proptest_config;

    #[test]
    fn reasoning_without_an_opening_tag_is_removed() {
        assert_eq!(strip_reasoning("The user asks.</think>\nMow high."), "Mow high.");
    }

    #[test]
    fn unfinished_reasoning_leaves_no_answer() {
        assert_eq!(strip_reasoning("<think>The user"), "");
    }

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn a_stream_yields_the_answer_however_it_is_split(
            reasoning in "\n?(<think>[a-zé< ]{0,20}</think>\n{0,2})?",
            answer in "[A-Z芝][a-zé< \n]{0,20}",
            chunk_length in 1..10_usize,
        ) {
            let characters: Vec<char> = format!("{reasoning}{answer}").chars().collect();
            let mut filter = ReasoningFilter::default();

            let output: String = characters
                .chunks(chunk_length)
                .map(|chunk| filter.filter_delta(chunk.iter().collect()))
                .collect();

            prop_assert_eq!(output, answer);
        }
    }
}
