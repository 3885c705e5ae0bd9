//! The names that a misspelled name may stand for.

use itertools::Itertools;

use crate::places::normalize::{abbreviate_word, correct_common_word};

/// An index cannot narrow a pattern with an early wildcard, so those positions try each letter.
const MIN_WILDCARD_INDEX: usize = 4;
const LETTERS: &str = "abcdefghijklmnopqrstuvwxyz ";
const WILDCARD_AND_SPACE: &str = "_ ";

/// Returns `LIKE` patterns for every key that is one deletion, transposition, substitution or
/// insertion away from `name`, which is lowercase ASCII and not abbreviated.
pub fn list_edit_patterns(name: &str) -> Vec<String> {
    let mut edits = vec![name.split(' ').map(correct_common_word).join(" ")];
    for index in 0..=name.len() {
        let (head, tail) = name.split_at(index);
        let symbols = if index < MIN_WILDCARD_INDEX { LETTERS } else { WILDCARD_AND_SPACE };
        edits.extend(symbols.chars().map(|symbol| format!("{head}{symbol}{tail}")));
        if let Some(rest) = tail.get(1..) {
            edits.push(format!("{head}{rest}"));
            edits.extend(symbols.chars().map(|symbol| format!("{head}{symbol}{rest}")));
        }
        if let Some(rest) = tail.get(2..) {
            edits.push(format!("{head}{}{}{rest}", &tail[1..2], &tail[..1]));
        }
    }
    let abbreviate = |edit: &String| edit.split_whitespace().map(abbreviate_word).join(" ");
    edits.iter().map(abbreviate).sorted().dedup().collect()
}
