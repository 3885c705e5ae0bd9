//! Positions on the Earth, and the projections that make them easy to compare.

use geo::{Coord, Distance, Haversine};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const EARTH_RADIUS_METERS: f64 = 6_371_008.8;
const METERS_PER_DEGREE: f64 = EARTH_RADIUS_METERS * std::f64::consts::PI / 180.0;
const FIXED_UNITS_PER_DEGREE: f64 = 1e7;

/// A position in WGS 84 degrees.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::FromRow)]
pub struct Coordinates {
    #[schema(minimum = -90, maximum = 90)]
    pub lat: f64,
    #[schema(minimum = -180, maximum = 180)]
    pub lon: f64,
}

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum RangeError {
    #[error("lat must be between -90 and 90")]
    Latitude,
    #[error("lon must be between -180 and 180")]
    Longitude,
}

impl Coordinates {
    pub fn validate(self) -> Result<Self, RangeError> {
        if !(-90.0..=90.0).contains(&self.lat) {
            return Err(RangeError::Latitude);
        }
        if !(-180.0..=180.0).contains(&self.lon) {
            return Err(RangeError::Longitude);
        }
        Ok(self)
    }

    /// Returns the great-circle distance in meters.
    pub fn measure_distance(self, other: Self) -> f64 {
        Haversine.distance(Coord::from(self).into(), Coord::from(other).into())
    }

    /// Returns meters from the Earth's centre. Spatial indexes use this form because Euclidean
    /// distance in it is valid at every latitude and across the antimeridian.
    pub fn to_cartesian(self) -> [f32; 3] {
        let (sin_lat, cos_lat) = self.lat.to_radians().sin_cos();
        let (sin_lon, cos_lon) = self.lon.to_radians().sin_cos();
        [cos_lat * cos_lon, cos_lat * sin_lon, sin_lat]
            .map(|component| (component * EARTH_RADIUS_METERS) as f32)
    }
}

impl From<Coordinates> for Coord {
    fn from(Coordinates { lat, lon }: Coordinates) -> Self {
        Coord { x: lon, y: lat }
    }
}

/// [`Coordinates`] in half the memory, at OpenStreetMap's precision of 10⁻⁷ degrees.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct PackedCoordinates([i32; 2]);

impl PackedCoordinates {
    pub fn pack(Coordinates { lat, lon }: Coordinates) -> Self {
        Self([lat, lon].map(|degrees| (degrees * FIXED_UNITS_PER_DEGREE).round() as i32))
    }

    pub fn unpack(self) -> Coordinates {
        let [lat, lon] = self.0.map(|units| f64::from(units) / FIXED_UNITS_PER_DEGREE);
        Coordinates { lat, lon }
    }
}

/// A bounding box in WGS 84 degrees.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
pub struct Bounds {
    pub south: f64,
    pub west: f64,
    pub north: f64,
    pub east: f64,
}

impl Bounds {
    /// Returns `None` if `points` is empty.
    pub fn from_points(points: impl IntoIterator<Item = Coordinates>) -> Option<Self> {
        points
            .into_iter()
            .map(|Coordinates { lat, lon }| Self { south: lat, west: lon, north: lat, east: lon })
            .reduce(|a, b| Self {
                south: a.south.min(b.south),
                west: a.west.min(b.west),
                north: a.north.max(b.north),
                east: a.east.max(b.east),
            })
    }

    pub fn get_center(self) -> Coordinates {
        Coordinates { lat: self.south.midpoint(self.north), lon: self.west.midpoint(self.east) }
    }
}

/// An equirectangular projection to meters east and north of an origin. Accurate near the origin.
pub struct LocalPlane {
    origin: Coordinates,
    meters_per_lon_degree: f64,
}

impl LocalPlane {
    pub fn new(origin: Coordinates) -> Self {
        let meters_per_lon_degree = METERS_PER_DEGREE * origin.lat.to_radians().cos();
        Self { origin, meters_per_lon_degree }
    }

    /// Returns the box that extends `radius_meters` from the origin in each direction.
    pub fn get_bounds(&self, radius_meters: f64) -> Bounds {
        let Coordinates { lat, lon } = self.origin;
        let lat_radius = radius_meters / METERS_PER_DEGREE;
        let lon_radius = radius_meters / self.meters_per_lon_degree;
        Bounds {
            south: lat - lat_radius,
            west: lon - lon_radius,
            north: lat + lat_radius,
            east: lon + lon_radius,
        }
    }

    pub fn project(&self, point: Coordinates) -> Coord {
        Coord {
            x: (point.lon - self.origin.lon) * self.meters_per_lon_degree,
            y: (point.lat - self.origin.lat) * METERS_PER_DEGREE,
        }
    }
}
