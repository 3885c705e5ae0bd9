/// The tags of one element. Elements have few, so a linear search is fastest.
pub struct Tags<'a>(Vec<(&'a str, &'a str)>);

impl<'a> Tags<'a> {
    pub fn get(&self, key: &str) -> Option<&'a str> {
        self.iter().find(|tag| tag.0 == key).map(|tag| tag.1)
    }

    /// Returns the value of the first of `keys` that is present.
    pub fn get_first(&self, keys: &[&str]) -> Option<&'a str> {
        keys.iter().find_map(|key| self.get(key))
    }

    pub fn has_value(&self, key: &str, values: &[&str]) -> bool {
        self.get(key).is_some_and(|value| values.contains(&value))
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    pub fn iter(&self) -> impl Iterator<Item = (&'a str, &'a str)> {
        self.0.iter().copied()
    }

    /// Parses `key=value,key=value`.
    #[cfg(test)]
    pub fn parse(text: &'a str) -> Self {
        text.split(',').filter_map(|tag| tag.split_once('=')).collect()
    }
}

impl<'a> FromIterator<(&'a str, &'a str)> for Tags<'a> {
    fn from_iter<I: IntoIterator<Item = (&'a str, &'a str)>>(tags: I) -> Self {
        Self(tags.into_iter().collect())
    }
}
