use crate::error::ApiError;

/// A 0.1° square, about 11 km across. No finer position leaves the request handler.
#[derive(Clone, Copy, Debug, Eq, Hash, PartialEq)]
pub struct Cell {
    pub lat_tenths: i16,
    pub lon_tenths: i16,
}

impl Cell {
    pub fn from_degrees(lat: f64, lon: f64) -> Result<Self, ApiError> {
        Ok(Self {
            lat_tenths: round_to_tenths("lat", lat, 90.0)?,
            lon_tenths: round_to_tenths("lon", lon, 180.0)?,
        })
    }

    pub fn format_lat(self) -> String {
        format_tenths(self.lat_tenths)
    }

    pub fn format_lon(self) -> String {
        format_tenths(self.lon_tenths)
    }
}

fn round_to_tenths(name: &str, degrees: f64, limit: f64) -> Result<i16, ApiError> {
    if !(-limit..=limit).contains(&degrees) {
        return Err(ApiError::InvalidRequest(format!("`{name}` must be from -{limit} to {limit}")));
    }
    Ok((degrees * 10.0).round() as i16)
}

fn format_tenths(tenths: i16) -> String {
    format!("{:.1}", f64::from(tenths) / 10.0)
}
