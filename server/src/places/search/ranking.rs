//! Scores places. One point is worth a tenfold population.

use std::collections::HashMap;

use itertools::Itertools;

use super::lookup::KeyMatch;
use crate::geometry::Coordinates;

const WHOLE_KEY_BONUS: f64 = 2.0;
const WHOLE_WORD_BONUS: f64 = 1.0;
/// A query that is a whole name beats the same words read as a name and a state.
const CONTEXT_PENALTY: f64 = 0.5;
const PARTIAL_CONTEXT_PENALTY: f64 = 2.0;
const NEARBY_CONTEXT_PENALTY: f64 = 2.5;
const GUESS_PENALTY: f64 = 3.5;
const MAX_GUESS_DEFICIT: f64 = 2.0;
/// The bonus at the origin. It falls to half at 45 times the scale, and to nothing at 2,000 times.
const MAX_PROXIMITY_BONUS: f64 = 5.0;
const PROXIMITY_SCALE_KM: f64 = 2.0;
/// A traveller who types a town's whole name means that town even when it is a day's drive away.
const DESTINATION_PROXIMITY_SCALE_KM: f64 = 20.0;
const MAX_DESTINATION_DISTANCE_KM: f64 = 1000.0;
/// Streets and minor stops weigh less.
const MIN_DESTINATION_WEIGHT: f32 = 2.7;

pub struct Ranking {
    pub origin: Option<Coordinates>,
    scores_by_id: HashMap<i32, f64>,
}

impl Ranking {
    pub fn new(origin: Option<Coordinates>) -> Self {
        Self { origin, scores_by_id: HashMap::new() }
    }

    pub fn count_places(&self) -> usize {
        self.scores_by_id.len()
    }

    /// Adds matches of the query as it was typed.
    pub fn add_matches(&mut self, matches: Vec<KeyMatch>) {
        for found in matches {
            self.record_score(found.place_id, self.score_match(&found));
        }
    }

    /// Adds the matches of a corrected or reordered query that rival the best place so far.
    pub fn add_guesses(&mut self, matches: Vec<KeyMatch>) {
        let best_score = self.scores_by_id.values().copied().fold(f64::MIN, f64::max);
        for found in matches {
            let score = self.score_match(&found);
            if score >= best_score - MAX_GUESS_DEFICIT {
                self.record_score(found.place_id, score - GUESS_PENALTY);
            }
        }
    }

    pub fn list_best_ids(&self, count: usize) -> Vec<i32> {
        // Ties keep the order of the imported files.
        let get_order = |id: i32| (id.abs(), id);
        self.scores_by_id
            .iter()
            .k_smallest_by(count, |a, b| {
                b.1.total_cmp(a.1).then(get_order(*a.0).cmp(&get_order(*b.0)))
            })
            .map(|(&id, _)| id)
            .collect()
    }

    fn record_score(&mut self, place_id: i32, score: f64) {
        let best_score = self.scores_by_id.entry(place_id).or_insert(score);
        *best_score = best_score.max(score);
    }

    fn score_match(&self, found: &KeyMatch) -> f64 {
        let proximity = self.origin.map_or(0.0, |origin| score_proximity(origin, found));
        f64::from(found.weight) + score_name(found) + score_context(found) + proximity
    }
}

fn score_name(found: &KeyMatch) -> f64 {
    match found.untyped_suffix.chars().next() {
        None => WHOLE_KEY_BONUS,
        // Of equally prominent places, the one with the least left to type comes first.
        Some(' ') => WHOLE_WORD_BONUS - found.untyped_suffix.len() as f64 / 1000.0,
        Some(_) => 0.0,
    }
}

fn score_context(found: &KeyMatch) -> f64 {
    let get_penalty = |word: &str| {
        if found.context.split(' ').contains(&word) {
            CONTEXT_PENALTY
        } else if found.context.split(' ').any(|other| other.starts_with(word)) {
            PARTIAL_CONTEXT_PENALTY
        } else {
            NEARBY_CONTEXT_PENALTY
        }
    };
    -found.typed_context.split_whitespace().map(get_penalty).fold(0.0, f64::max)
}

fn score_proximity(origin: Coordinates, found: &KeyMatch) -> f64 {
    let position = Coordinates { lat: found.lat.into(), lon: found.lon.into() };
    let kilometers = origin.measure_distance(position) / 1000.0;
    let is_destination = found.untyped_suffix.is_empty()
        && found.weight >= MIN_DESTINATION_WEIGHT
        && kilometers <= MAX_DESTINATION_DISTANCE_KM;
    let scale_km = if is_destination { DESTINATION_PROXIMITY_SCALE_KM } else { PROXIMITY_SCALE_KM };
    (MAX_PROXIMITY_BONUS - 1.5 * (1.0 + kilometers / scale_km).log10()).max(0.0)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_exact_match(place_id: i32, weight: f32, lat: f32) -> KeyMatch {
        let [untyped_suffix, typed_context, context] = Default::default();
        KeyMatch { place_id, weight, lat, lon: 0.0, untyped_suffix, typed_context, context }
    }

    #[test]
    fn a_small_town_330_km_away_precedes_a_namesake_street_55_km_away() {
        let mut ranking = Ranking::new(Some(Coordinates { lat: 0.0, lon: 0.0 }));
        let street = create_exact_match(1, 2.2, 0.5);
        let town = create_exact_match(2, 3.3, 3.0);

        ranking.add_matches(vec![street, town]);

        assert_eq!(ranking.list_best_ids(2), [2, 1]);
    }
}
