//! States and countries: how they are shown, and how people type them.

use super::normalize::normalize_name;

/// Common forms that are neither a prefix nor the initials of the English name.
const ALIASES: &[(&str, &str)] = &[
    ("Alberta", "ab"),
    ("Austria", "osterreich"),
    ("Czechia", "czech republic"),
    ("Germany", "deutschland"),
    ("Italy", "italia"),
    ("Manitoba", "mb"),
    ("Netherlands", "holland nederland"),
    ("Newfoundland and Labrador", "nl"),
    ("Norway", "norge"),
    ("Quebec", "qc"),
    ("Queensland", "qld"),
    ("Saskatchewan", "sk"),
    ("Spain", "espana"),
    ("Sweden", "sverige"),
    ("Switzerland", "schweiz suisse"),
    ("Türkiye", "turkey"),
    ("United Kingdom", "great britain"),
    ("United States", "usa"),
    ("Yukon", "yt"),
];

/// A country and its first-level division. Unknown fields are empty.
#[derive(Clone, Default, PartialEq, Eq, Hash, sqlx::FromRow)]
pub struct Area {
    /// ISO 3166-1 alpha-2.
    pub country_code: String,
    /// The GeoNames admin1 code: a postal abbreviation in some countries, a number in most.
    pub state_code: String,
    pub state_name: String,
}

impl Area {
    pub(super) fn get_country_name(&self) -> &str {
        country_emoji::code_to_name(&self.country_code).unwrap_or(&self.country_code)
    }

    /// Returns the normalized names, codes and abbreviations that can follow a name in a query.
    pub(super) fn list_search_terms(&self) -> Vec<String> {
        let mut terms = Vec::new();
        for name in [self.state_name.as_str(), self.get_country_name()] {
            let normalized = normalize_name(name);
            if normalized.contains(' ') {
                terms.push(normalized.split(' ').filter_map(|word| word.chars().next()).collect());
            }
            terms.push(normalized);
            let alias = ALIASES.iter().find(|alias| alias.0 == name);
            terms.extend(alias.map(|alias| alias.1.to_owned()));
        }
        let codes = [&self.state_code, &self.country_code].into_iter();
        let letter_codes = codes.filter(|code| code.chars().all(|c| c.is_ascii_alphabetic()));
        terms.extend(letter_codes.map(|code| code.to_ascii_lowercase()));
        terms
    }
}
