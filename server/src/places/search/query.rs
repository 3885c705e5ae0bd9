//! The ways in which typed text can name a place.

use itertools::Itertools;

use crate::places::normalize::{abbreviate_word, list_completions, normalize_name, split_words};

/// These bound the work that one query can cause.
const MAX_WORDS: usize = 16;
const CORRECTABLE_LENGTHS: std::ops::RangeInclusive<usize> = 4..=30;
const MAX_CORRECTION_CONTEXT_WORDS: usize = 2;

/// A shorter beginning of a first word is too ambiguous to expand to an abbreviation.
const MIN_COMPLETION_LENGTH: usize = 3;
const ALPHABET: &str = "abcdefghijklmnopqrstuvwxyz ";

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
        Self {
            end: format!("{start} "),
            start,
        }
    }

    fn from_leading_words(start: String) -> Self {
        Self {
            end: format!("{start}!"),
            start,
        }
    }

    fn from_prefix(start: String) -> Self {
        Self {
            end: format!("{start}~"),
            start,
        }
    }
}

/// A name, and the beginnings of words of its town, state or country.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct Split {
    pub keys: KeyRange,
    pub context: String,
}

/// Every key that is one edit away from a name, and the words that followed the name.
pub struct Correction {
    pub keys: Vec<String>,
    pub context: String,
}

pub struct Query {
    /// Not abbreviated, and never empty.
    words: Vec<String>,
}

impl Query {
    /// Returns `None` if `text` has no letters or digits.
    pub fn parse(text: &str) -> Option<Self> {
        let mut words = split_words(text);
        words.truncate(MAX_WORDS);
        (!words.is_empty()).then_some(Self { words })
    }

    /// Interprets the whole query as the beginning of a name.
    pub fn list_prefixes(&self) -> Vec<KeyRange> {
        let mut ranges = Vec::new();
        for words in self.list_variants() {
            let Some((last, leading)) = words.split_last() else {
                continue;
            };
            let end_with = |word: &str| format!("{} {word}", join_words(leading)).trim().to_owned();
            // The last word may be incomplete: "fort" begins both Fortaleza and "ft collins".
            ranges.push(KeyRange::from_prefix(end_with(last)));
            if !leading.is_empty() || last.len() >= MIN_COMPLETION_LENGTH {
                let completions = list_completions(last)
                    .into_iter()
                    .filter(|word| !word.starts_with(last));
                ranges.extend(completions.map(end_with).map(KeyRange::from_leading_words));
            }
        }
        ranges
    }

    /// Interprets the query as a whole name and then where it is: `portland maine`.
    pub fn list_splits(&self) -> Vec<Split> {
        self.list_halves()
            .map(|(name, context)| Split {
                keys: KeyRange::from_exact_key(name),
                context,
            })
            .collect()
    }

    /// Allows a name's first words (`queen charlottetown`), and the town first (`leipzig markt`).
    pub fn list_loose_splits(&self) -> Vec<Split> {
        self.list_halves()
            .flat_map(|(left, right)| [(left.clone(), right.clone()), (right, left)])
            .filter(|(name, context)| name.len().min(context.len()) >= MIN_COMPLETION_LENGTH)
            .map(|(name, context)| Split {
                keys: KeyRange::from_leading_words(name),
                context,
            })
            .collect()
    }

    /// Interprets the query as a misspelled name, followed by ever more words of context.
    pub fn list_corrections(&self) -> impl Iterator<Item = Correction> {
        let words = self.list_words_without_numbers();
        let name_lengths = (1..=words.len())
            .rev()
            .take(MAX_CORRECTION_CONTEXT_WORDS + 1);
        name_lengths.filter_map(move |word_count| {
            let (name, context) = words.split_at(word_count);
            let name = name.join(" ");
            CORRECTABLE_LENGTHS
                .contains(&name.len())
                .then(|| Correction {
                    keys: list_edits(&name)
                        .iter()
                        .map(|edit| normalize_name(edit))
                        .sorted()
                        .dedup()
                        .collect(),
                    context: join_words(context),
                })
        })
    }

    fn list_halves(&self) -> impl Iterator<Item = (String, String)> {
        let split_variant = |words: Vec<&str>| {
            let halves = (1..words.len()).map(|index| words.split_at(index));
            halves
                .map(|(left, right)| (join_words(left), join_words(right)))
                .collect_vec()
        };
        self.list_variants().flat_map(split_variant).unique()
    }

    /// Lists the words as typed, without a leading house number, and without any number.
    fn list_variants(&self) -> impl Iterator<Item = Vec<&str>> {
        let typed = self.words.iter().map(String::as_str).collect_vec();
        let without_house_number = typed[usize::from(is_number(typed[0]))..].to_vec();
        [
            typed,
            without_house_number,
            self.list_words_without_numbers(),
        ]
        .into_iter()
        .dedup()
    }

    fn list_words_without_numbers(&self) -> Vec<&str> {
        self.words
            .iter()
            .map(String::as_str)
            .filter(|word| !is_number(word))
            .collect()
    }
}

/// Accepts a house number or a postcode (`12`, `12b`, `43215`), but not an ordinal (`12th`).
fn is_number(word: &str) -> bool {
    let suffix = word.trim_start_matches(|character: char| character.is_ascii_digit());
    suffix.len() < word.len() && suffix.len() <= 1
}

fn join_words(words: &[&str]) -> String {
    words.iter().map(|word| abbreviate_word(word)).join(" ")
}

/// Lists every deletion, transposition, substitution and insertion in the ASCII string `text`.
fn list_edits(text: &str) -> Vec<String> {
    let mut edits = Vec::new();
    for index in 0..=text.len() {
        let (head, tail) = text.split_at(index);
        edits.extend(
            ALPHABET
                .chars()
                .map(|letter| format!("{head}{letter}{tail}")),
        );
        if let Some(rest) = tail.get(1..) {
            edits.push(format!("{head}{rest}"));
            edits.extend(
                ALPHABET
                    .chars()
                    .map(|letter| format!("{head}{letter}{rest}")),
            );
        }
        if let Some(rest) = tail.get(2..) {
            edits.push(format!("{head}{}{}{rest}", &tail[1..2], &tail[..1]));
        }
    }
    edits
}
