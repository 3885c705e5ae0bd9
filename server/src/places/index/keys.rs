//! The keys under which a place is found, and the words that may follow them.

use itertools::Itertools;

use super::Entry;
use crate::places::normalize::{is_abbreviation, normalize_name, split_words};
use crate::places::{Feature, PlaceKind};

const SECONDARY_KEY_PENALTY: f32 = 1.5;
const KIND_PENALTY: f32 = 1.0;
const TRANSLATION_PENALTY: f32 = 0.3;
/// A transliteration can coincide with an unrelated word in the Latin alphabet.
const OTHER_SCRIPT_PENALTY: f32 = 3.0;
/// The Jaro-Winkler similarity from which an alternate name counts as a spelling of the name.
const MIN_SPELLING_SIMILARITY: f64 = 0.75;
/// Keeps keys far below the size limit of a btree entry.
const MAX_KEY_LENGTH: usize = 200;

pub struct Key {
    pub text: Box<str>,
    pub weight: f32,
    pub matches_prefix: bool,
}

pub fn list_keys(feature: &Feature) -> Vec<Key> {
    let name = normalize_name(&feature.name);
    let create_key = |text: &str, penalty: f32, matches_prefix: bool| Key {
        text: text.into(),
        weight: feature.get_weight() - penalty,
        matches_prefix,
    };
    let mut keys = vec![create_key(&name, 0.0, true)];

    if feature.kind != PlaceKind::Street {
        // "nor" must complete to North Bend, whose key is "n bend".
        keys.push(create_key(&split_words(&feature.name).join(" "), 0.0, true));
    }
    for word in list_kind_words(feature.kind) {
        keys.push(create_key(word, KIND_PENALTY, true));
    }
    for (space_index, _) in name.match_indices(' ') {
        let trailing_words = &name[space_index + 1..];
        if !trailing_words.split(' ').all(is_abbreviation) {
            keys.push(create_key(trailing_words, SECONDARY_KEY_PENALTY, true));
        }
    }
    for alternate in &feature.alternate_names {
        let text = normalize_name(alternate);
        let is_latin = alternate.contains(|character: char| character.is_ascii_alphabetic());
        keys.push(if !is_latin {
            create_key(&text, OTHER_SCRIPT_PENALTY, false)
        } else if feature.is_settlement() {
            create_key(&text, SECONDARY_KEY_PENALTY, is_spelling_variant(&name, &text))
        } else {
            create_key(&text, TRANSLATION_PENALTY, true)
        });
    }

    keys.retain(|key| (1..=MAX_KEY_LENGTH).contains(&key.text.len()));
    keys.sort_by(|a, b| a.text.cmp(&b.text).then(b.weight.total_cmp(&a.weight)));
    keys.dedup_by(|a, b| a.text == b.text);
    keys
}

/// A town's alternate names include nicknames. "München" should complete to Munich, but
/// "New York Van Java" should not complete to Jakarta.
fn is_spelling_variant(name: &str, alternate: &str) -> bool {
    name.get(..2) == alternate.get(..2)
        && strsim::jaro_winkler(name, alternate) >= MIN_SPELLING_SIMILARITY
}

/// Returns the words by which people ask for any place of a kind: `hotel akureyri`.
fn list_kind_words(kind: PlaceKind) -> &'static [&'static str] {
    match kind {
        PlaceKind::Airport => &["airport"],
        PlaceKind::Campsite => &["campground", "camping", "campsite"],
        PlaceKind::Fuel => &["fuel", "gas", "gas station", "petrol", "petrol station"],
        PlaceKind::Hotel => &["hotel"],
        PlaceKind::RestArea => &["rest area"],
        _ => &[],
    }
}

/// Returns the `context` and `nearby_context` columns of the entry's keys.
pub fn format_contexts(entry: &Entry) -> [String; 2] {
    let mut town_names = entry.town_names.iter().map(|name| normalize_name(name));
    let mut own_terms = entry.area.list_search_terms();
    own_terms.extend(town_names.next());
    if entry.feature.is_stop() {
        // These let a query skip words: `keflavik airport` for Keflavík International Airport.
        let name = normalize_name(&entry.feature.name);
        own_terms.extend(name.split(' ').skip(1).map(String::from));
        own_terms.extend(list_kind_words(entry.feature.kind).iter().map(|&word| word.into()));
    }
    [own_terms, town_names.collect()].map(|terms| {
        let mut words = terms.iter().flat_map(|term| term.split_whitespace()).unique();
        format!(" {} ", words.join(" "))
    })
}
