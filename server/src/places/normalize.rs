//! Reduces names and queries to one form: lowercase ASCII words, abbreviated.

use any_ascii::any_ascii_char;
use itertools::Itertools;
use unicode_normalization::char::is_combining_mark;
use unicode_normalization::{UnicodeNormalization, is_nfc};

const ABBREVIATIONS: &[(&str, &str)] = &[
    ("saint", "st"),
    ("sankt", "st"),
    ("sainte", "ste"),
    ("fort", "ft"),
    ("mount", "mt"),
    ("mountain", "mtn"),
    ("point", "pt"),
    ("heights", "hts"),
    ("springs", "spgs"),
    ("junction", "jct"),
    ("national", "natl"),
    ("international", "intl"),
    ("center", "ctr"),
    ("centre", "ctr"),
    ("street", "st"),
    ("avenue", "ave"),
    ("av", "ave"),
    ("road", "rd"),
    ("drive", "dr"),
    ("lane", "ln"),
    ("boulevard", "blvd"),
    ("court", "ct"),
    ("place", "pl"),
    ("square", "sq"),
    ("circle", "cir"),
    ("crescent", "cres"),
    ("terrace", "ter"),
    ("highway", "hwy"),
    ("parkway", "pkwy"),
    ("route", "rte"),
    ("north", "n"),
    ("south", "s"),
    ("east", "e"),
    ("west", "w"),
    ("northeast", "ne"),
    ("northwest", "nw"),
    ("southeast", "se"),
    ("southwest", "sw"),
    ("first", "1st"),
    ("second", "2nd"),
    ("third", "3rd"),
    ("fourth", "4th"),
    ("fifth", "5th"),
    ("sixth", "6th"),
    ("seventh", "7th"),
    ("eighth", "8th"),
    ("ninth", "9th"),
    ("tenth", "10th"),
];

/// German appends "street" to the name: Goethestraße, Goethestr.
const STREET_SUFFIX: &str = "strasse";
const SHORT_STREET_SUFFIX: &str = "str";

/// Returns a name as it is displayed: composed, with single spaces. `None` if it is blank.
pub fn clean_name(name: &str) -> Option<String> {
    let words = name.split(|c: char| c.is_whitespace() || c.is_control());
    let name = words.filter(|word| !word.is_empty()).join(" ");
    (!name.is_empty()).then(|| if is_nfc(&name) { name } else { name.nfc().collect() })
}

/// Returns the search key of a name. It contains only `a-z`, `0-9` and single spaces.
pub fn normalize_name(name: &str) -> String {
    split_words(name).iter().map(|word| abbreviate_word(word)).join(" ")
}

/// Returns the lowercase ASCII words of a [cleaned](clean_name) text, not abbreviated.
pub fn split_words(text: &str) -> Vec<String> {
    let mut ascii = String::with_capacity(text.len());
    for character in text.chars() {
        ascii.push_str(match character {
            '\'' | '’' | '‘' | '`' | '´' | '\u{ad}' | '\u{200b}'..='\u{200f}' => "",
            '&' => " and ",
            _ if character.is_alphanumeric() || is_combining_mark(character) => {
                any_ascii_char(character)
            }
            // Symbols separate words. any_ascii would spell out an emoji.
            _ => " ",
        });
    }
    ascii.retain(|character| character.is_ascii_alphanumeric() || character == ' ');
    ascii.split_whitespace().map(str::to_ascii_lowercase).collect()
}

pub fn abbreviate_word(word: &str) -> &str {
    if let Some(stem) = word.strip_suffix(STREET_SUFFIX) {
        return &word[..stem.len() + SHORT_STREET_SUFFIX.len()];
    }
    ABBREVIATIONS.iter().find(|(long, _)| *long == word).map_or(word, |(_, short)| short)
}

/// Corrects one edit in a word that has an abbreviation: `sprngs` becomes `springs`.
pub fn correct_common_word(word: &str) -> &str {
    let mut long_words = ABBREVIATIONS.iter().map(|(long, _)| *long);
    if abbreviate_word(word) != word {
        return word;
    }
    long_words.find(|long| strsim::osa_distance(long, word) == 1).unwrap_or(word)
}

pub fn is_abbreviation(word: &str) -> bool {
    word == SHORT_STREET_SUFFIX || ABBREVIATIONS.iter().any(|(_, short)| *short == word)
}

/// Returns the abbreviations of the words that begin with `partial_word`: `st` for `stre`.
pub fn list_completions(partial_word: &str) -> Vec<&str> {
    let words = ABBREVIATIONS.iter().filter(|(long, _)| long.starts_with(partial_word));
    let street = partial_word
        .rfind(SHORT_STREET_SUFFIX)
        .filter(|&start| STREET_SUFFIX.starts_with(&partial_word[start..]))
        .map(|start| &partial_word[..start + SHORT_STREET_SUFFIX.len()]);
    words.map(|(_, short)| *short).chain(street).unique().collect()
}
