//! Place search. [`index`] turns imported features into rows, and [`search`] queries them.

mod area;
mod grid;
pub mod index;
mod normalize;
pub mod search;

use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use tzf_rs::EmbeddedFinder;
use utoipa::ToSchema;

use crate::geometry::Coordinates;
pub use area::Area;
pub use normalize::clean_name;

/// A search result.
#[derive(Debug, Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Place {
    pub name: String,
    pub lat: f64,
    pub lon: f64,
    /// Where the place is: "Colorado, United States" for a town, "Vail, Colorado" for a street.
    /// Empty if unknown.
    pub region: String,
    pub kind: PlaceKind,
    /// An IANA time zone name, such as "America/Denver".
    pub time_zone: String,
}

/// `town` includes villages, hamlets and districts. `coordinates` is a position that was typed.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "place_kind", rename_all = "snake_case")]
pub enum PlaceKind {
    City,
    Town,
    Street,
    Park,
    Sight,
    Campsite,
    Hotel,
    Fuel,
    RestArea,
    Airport,
    Pass,
    Coordinates,
}

/// A named thing as one source describes it. Several features can be the same place.
#[derive(Clone, Serialize, Deserialize, sqlx::FromRow)]
pub struct Feature {
    pub name: String,
    pub alternate_names: Vec<String>,
    pub kind: PlaceKind,
    #[sqlx(flatten)]
    pub coordinates: Coordinates,
    /// How far a way or an area extends from `coordinates`.
    #[sqlx(skip)]
    pub radius_meters: f64,
    /// 0 if it is unknown or the feature is not a settlement.
    pub population: i32,
    /// Whether the settlement is a part of a city.
    pub is_district: bool,
    /// Whether the feature has an encyclopedia entry or an airline code.
    #[sqlx(skip)]
    pub is_notable: bool,
}

impl Feature {
    fn is_settlement(&self) -> bool {
        matches!(self.kind, PlaceKind::City | PlaceKind::Town)
    }

    /// Whether the feature is something to stop at, as opposed to a settlement or a street.
    fn is_stop(&self) -> bool {
        !self.is_settlement() && self.kind != PlaceKind::Street
    }

    /// Returns the prominence of the feature, on the scale of log10 of a population.
    fn get_weight(&self) -> f32 {
        let bonus = if self.is_notable { 1.0 } else { 0.0 };
        match self.kind {
            PlaceKind::City | PlaceKind::Town => (self.population as f32 + 300.0).log10(),
            PlaceKind::Airport | PlaceKind::Pass => 2.8 + bonus,
            PlaceKind::Park | PlaceKind::Sight => 2.3 + bonus,
            PlaceKind::Street => 2.2,
            _ => 2.1,
        }
    }
}

fn find_time_zone(Coordinates { lat, lon }: Coordinates) -> &'static str {
    static FINDER: LazyLock<EmbeddedFinder> = LazyLock::new(EmbeddedFinder::new);
    match FINDER.get_tz_name(lon, lat) {
        "" => "UTC",
        name => name,
    }
}
