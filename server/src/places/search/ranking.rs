//! Scores places. One point is worth a tenfold population.

use std::collections::HashMap;

use itertools::Itertools;

use super::lookup::KeyMatch;
use crate::geometry::Coordinates;

const WHOLE_KEY_BONUS: f64 = 2.0;
const WHOLE_WORD_BONUS: f64 = 1.0;
/// `santa fe` is a name before it is a Santa in the Federal District.
const CONTEXT_PENALTY: f64 = 0.5;
const PARTIAL_CONTEXT_PENALTY: f64 = 2.0;
const NEARBY_CONTEXT_PENALTY: f64 = 2.5;
const GUESS_PENALTY: f64 = 5.0;
/// The bonus at the origin. It falls to half at 90 km, and to nothing at about 4,000 km.
const MAX_PROXIMITY_BONUS: f64 = 5.0;

pub struct Ranking {
    origin: Option<Coordinates>,
    scores_by_id: HashMap<i32, f64>,
}

impl Ranking {
    pub fn new(origin: Option<Coordinates>) -> Self {
        Self {
            origin,
            scores_by_id: HashMap::new(),
        }
    }

    pub fn count_places(&self) -> usize {
        self.scores_by_id.len()
    }

    /// Adds matches of the query as it was typed.
    pub fn add_matches(&mut self, matches: Vec<KeyMatch>) {
        self.add_with_penalty(matches, 0.0);
    }

    /// Adds matches of a corrected or reordered query.
    pub fn add_guesses(&mut self, matches: Vec<KeyMatch>) {
        self.add_with_penalty(matches, GUESS_PENALTY);
    }

    pub fn list_best_ids(&self, count: usize) -> Vec<i32> {
        (self.scores_by_id.iter())
            .k_smallest_by(count, |a, b| b.1.total_cmp(a.1).then(b.0.cmp(a.0)))
            .map(|(&id, _)| id)
            .collect()
    }

    fn add_with_penalty(&mut self, matches: Vec<KeyMatch>, penalty: f64) {
        for found in matches {
            let proximity = self
                .origin
                .map_or(0.0, |origin| score_proximity(origin, &found));
            let score =
                f64::from(found.weight) + score_name(&found) + score_context(&found) + proximity
                    - penalty;
            let best_score = self.scores_by_id.entry(found.place_id).or_insert(score);
            *best_score = best_score.max(score);
        }
    }
}

fn score_name(found: &KeyMatch) -> f64 {
    match found.untyped_suffix.chars().next() {
        None => WHOLE_KEY_BONUS,
        Some(' ') => WHOLE_WORD_BONUS,
        Some(_) => 0.0,
    }
}

fn score_context(found: &KeyMatch) -> f64 {
    let get_penalty = |word: &str| {
        if found.context.split(' ').contains(&word) {
            CONTEXT_PENALTY
        } else if found
            .context
            .split(' ')
            .any(|other| other.starts_with(word))
        {
            PARTIAL_CONTEXT_PENALTY
        } else {
            NEARBY_CONTEXT_PENALTY
        }
    };
    -found
        .typed_context
        .split_whitespace()
        .map(get_penalty)
        .fold(0.0, f64::max)
}

fn score_proximity(origin: Coordinates, found: &KeyMatch) -> f64 {
    let position = Coordinates {
        lat: found.lat.into(),
        lon: found.lon.into(),
    };
    let kilometers = origin.measure_distance(position) / 1000.0;
    (MAX_PROXIMITY_BONUS - 1.5 * (1.0 + kilometers / 2.0).log10()).max(0.0)
}
