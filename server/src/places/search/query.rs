//! The ways in which typed text can name a place.

use itertools::Itertools;

use super::spelling::list_edit_patterns;
use crate::places::normalize::{
    abbreviate_word, clean_name, is_abbreviation, list_completions, split_words,
};

/// These bound the work that one query can cause.
const MAX_WORDS: usize = 16;
const MAX_CORRECTION_LENGTH: usize = 50;
const MAX_CORRECTION_CONTEXT_WORDS: usize = 2;
/// Too many places resemble a shorter name.
const MIN_GUESS_LENGTH: usize = 4;
const MIN_DISTINCTIVE_LENGTH: usize = 10;

/// The keys from `start` up to, but not including, `end`.
///
/// Keys sort bytewise, and `' ' < '!' < digits < letters < '~'`.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct KeyRange {
    pub start: String,
    pub end: String,
}

impl KeyRange {
    fn from_exact_key(start: String) -> Self {
        Self { end: format!("{start} "), start }
    }

    fn from_leading_words(start: String) -> Self {
        Self { end: format!("{start}!"), start }
    }

    fn from_prefix(start: String) -> Self {
        Self { end: format!("{start}~"), start }
    }
}

/// A name, and the beginnings of words of its town, state or country.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct Split {
    pub keys: KeyRange,
    pub context: String,
}

/// Patterns of the keys that are one edit away from a name, and the words that followed the name.
pub struct Correction {
    pub patterns: Vec<String>,
    pub context: String,
}

pub struct Query {
    /// Not abbreviated, and never empty.
    words: Vec<String>,
}

impl Query {
    /// Returns `None` if `text` has no letters or digits.
    pub fn parse(text: &str) -> Option<Self> {
        let mut words = split_words(&clean_name(text)?);
        words.truncate(MAX_WORDS);
        Self::from_words(words)
    }

    fn from_words(words: Vec<String>) -> Option<Self> {
        (!words.is_empty()).then_some(Self { words })
    }

    /// Whether the query is so long that a misspelling is unlikely to match a place by accident.
    pub fn is_distinctive(&self) -> bool {
        self.words.iter().map(String::len).sum::<usize>() >= MIN_DISTINCTIVE_LENGTH
    }

    /// Lists the query as typed, without a leading house number, and without any number.
    pub fn list_variants(&self) -> Vec<Self> {
        let without_house_number = self.words[usize::from(is_number(&self.words[0]))..].to_vec();
        let without_numbers = self.words.iter().filter(|word| !is_number(word)).cloned().collect();
        let variants = [self.words.clone(), without_house_number, without_numbers].into_iter();
        variants.dedup().filter_map(Self::from_words).collect()
    }

    /// Interprets the whole query as the beginning of a name.
    pub fn list_prefixes(&self) -> Vec<KeyRange> {
        let (leading, last) = self.words.split_at(self.words.len() - 1);
        let last = last[0].as_str();
        let end_with = |word: &str| format!("{} {word}", join_words(leading)).trim().to_owned();
        let abbreviations = match leading {
            [] => vec![abbreviate_word(last)],
            _ => list_completions(last),
        };
        // The last word may be incomplete: "fort" begins both "ft collins" and "fortaleza".
        abbreviations
            .into_iter()
            .filter(|word| !word.starts_with(last))
            .map(|word| KeyRange::from_leading_words(end_with(word)))
            .chain([KeyRange::from_prefix(end_with(last))])
            .collect()
    }

    /// Interprets the query as a whole name and then where it is: `portland maine`.
    pub fn list_splits(&self) -> Vec<Split> {
        self.list_halves()
            .map(|(name, context)| Split { keys: KeyRange::from_exact_key(name), context })
            .collect()
    }

    /// Allows a name's first words (`queen charlottetown`), the town first (`leipzig markt`), and
    /// the beginning of a one-word name in another language (`firenz`).
    pub fn list_loose_splits(&self) -> Vec<Split> {
        if let [word] = self.words.as_slice() {
            return vec![Split {
                keys: KeyRange::from_prefix(word.clone()),
                context: String::new(),
            }];
        }
        self.list_halves()
            .flat_map(|(left, right)| [(left.clone(), right.clone()), (right, left)])
            .filter(|(name, _)| name.len() >= MIN_GUESS_LENGTH)
            .map(|(name, context)| Split { keys: KeyRange::from_leading_words(name), context })
            .collect()
    }

    /// Interprets the query as a misspelled name, followed by ever more words of context.
    pub fn list_corrections(&self) -> impl Iterator<Item = Correction> {
        let mut word_counts = (1..=self.words.len()).rev().collect_vec();
        word_counts.truncate(MAX_CORRECTION_CONTEXT_WORDS + 1);
        // Two letters at the end are more often a state or country code than part of the name.
        if let [_, .., last] = self.words.as_slice()
            && last.len() == 2
            && !is_abbreviation(last)
        {
            word_counts.swap(0, 1);
        }
        word_counts.into_iter().filter_map(|word_count| {
            let (name, context) = self.words.split_at(word_count);
            let name = name.join(" ");
            (MIN_GUESS_LENGTH..=MAX_CORRECTION_LENGTH).contains(&name.len()).then(|| Correction {
                patterns: list_edit_patterns(&name),
                context: join_words(context),
            })
        })
    }

    fn list_halves(&self) -> impl Iterator<Item = (String, String)> {
        (1..self.words.len()).map(|index| {
            let (left, right) = self.words.split_at(index);
            (join_words(left), join_words(right))
        })
    }
}

/// Accepts a house number or a postcode (`12b`, `43215`, `c1a`), but not an ordinal (`12th`).
fn is_number(word: &str) -> bool {
    let is_ordinal = ["st", "nd", "rd", "th"].iter().any(|suffix| word.ends_with(suffix));
    !is_ordinal && word.contains(|character: char| character.is_ascii_digit())
}

fn join_words(words: &[String]) -> String {
    words.iter().map(|word| abbreviate_word(word)).join(" ")
}
