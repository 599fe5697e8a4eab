use image::{Rgb, RgbImage};

/// Every fourth row and column: 120,000 samples of a 1600 px photo.
const SAMPLE_STEP: usize = 4;

/// The share of green canopy among the pixels, 0 to 100.
pub fn measure_pct(image: &RgbImage) -> u8 {
    let (mut green_count, mut sample_count) = (0_u32, 0_u32);
    for y in (0..image.height()).step_by(SAMPLE_STEP) {
        for x in (0..image.width()).step_by(SAMPLE_STEP) {
            green_count += u32::from(is_green_canopy(*image.get_pixel(x, y)));
            sample_count += 1;
        }
    }
    (100.0 * f64::from(green_count) / f64::from(sample_count)).round() as u8
}

/// Canopeo (Patrignani and Ochsner 2015): R/G < 0.95, B/G < 0.95 and 2G - R - B > 20.
fn is_green_canopy(Rgb([red, green, blue]): Rgb<u8>) -> bool {
    let (red, green, blue) = (i32::from(red), i32::from(green), i32::from(blue));
    100 * red < 95 * green && 100 * blue < 95 * green && 2 * green - red - blue > 20
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn red_must_be_under_95_percent_of_green() {
        assert!(is_green_canopy(Rgb([94, 100, 0])));
        assert!(!is_green_canopy(Rgb([95, 100, 0])));
    }

    #[test]
    fn blue_must_be_under_95_percent_of_green() {
        assert!(is_green_canopy(Rgb([0, 100, 94])));
        assert!(!is_green_canopy(Rgb([0, 100, 95])));
    }

    #[test]
    fn excess_green_must_be_over_20() {
        assert!(is_green_canopy(Rgb([10, 20, 9])));
        assert!(!is_green_canopy(Rgb([10, 20, 10])));
    }
}
