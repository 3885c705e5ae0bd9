//! Recognizes a query that is a position.

use std::sync::LazyLock;

use regex_lite::{Captures, Regex};

use crate::geometry::Coordinates;

/// Captures a sign, degrees, minutes and seconds.
const ANGLE: &str = concat!(
    r"([-−+])?(\d{1,3}(?:\.\d+)?(?:e-\d+)?)\s*",
    r#"(?:[°º]\s*(?:([\d.]+)\s*['′’]\s*(?:([\d.]+)\s*["″”])?)?)?"#,
);

static POSITION: LazyLock<Regex> = LazyLock::new(|| {
    let pattern = format!(r"(?i)^\(?{ANGLE}\s*([NS])?[\s,;]+{ANGLE}\s*([EW])?\)?$");
    Regex::new(&pattern).expect("the pattern is valid")
});

/// Parses `47.141, 9.521`, `39.64° N, 106.37° W` or `47°08'27.6"N 9°31'15.6"E`.
pub fn parse_coordinates(text: &str) -> Option<Coordinates> {
    let captures = POSITION.captures(text.trim())?;
    Coordinates { lat: parse_angle(&captures, 1)?, lon: parse_angle(&captures, 6)? }.validate().ok()
}

fn parse_angle(captures: &Captures, first_group: usize) -> Option<f64> {
    let [sign, degrees, minutes, seconds, hemisphere] =
        std::array::from_fn(|index| captures.get(first_group + index).map(|group| group.as_str()));
    let parse_part = |part: Option<&str>| part.unwrap_or("0").parse::<f64>().ok();
    let angle = parse_part(degrees)? + parse_part(minutes)? / 60.0 + parse_part(seconds)? / 3600.0;
    let is_negative =
        matches!(sign, Some("-" | "−")) || matches!(hemisphere, Some("S" | "s" | "W" | "w"));
    Some(if is_negative { -angle } else { angle })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_position_is_read_in_each_common_form() {
        let expected = Some(Coordinates { lat: 39.5, lon: -106.25 });
        for text in [
            "39.5,-106.25",
            " (39.5, −106.25) ",
            "39.5 -106.25",
            "39.5° N, 106.25° W",
            "39°30'00.0\"N 106°15'00.0\"W",
        ] {
            assert_eq!(parse_coordinates(text), expected, "{text}");
        }
    }

    #[test]
    fn other_numbers_are_not_a_position() {
        for text in ["91.0, 10.0", "39.5", "12 main st", "1, 2, 3"] {
            assert_eq!(parse_coordinates(text), None, "{text}");
        }
    }
}
