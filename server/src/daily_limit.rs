use std::net::IpAddr;
use std::time::Duration;

use chrono::NaiveDate;
use sha2::{Digest, Sha256};
use sqlx::PgPool;

use crate::config::{Clock, Config};
use crate::database::try_query;
use crate::error::ApiError;

/// About 4,000 IPv4 addresses share each value, so a stored hash identifies none of them.
const CLIENT_HASH_BITS: u32 = 20;

/// Counts model requests per client address and UTC day, across all replicas.
pub struct DailyLimit {
    pool: PgPool,
    max_request_count: u32,
    query_timeout: Duration,
    clock: Clock,
}

impl DailyLimit {
    pub fn new(config: &Config, pool: PgPool) -> Self {
        Self {
            pool,
            max_request_count: config.daily_request_limit,
            query_timeout: config.timeouts.optional_query,
            clock: config.clock,
        }
    }

    /// Allows the request while the database is down: the limit only bounds abuse.
    pub async fn count_request(&self, client_ip: IpAddr) -> Result<(), ApiError> {
        let day = (self.clock)().date_naive();
        let increment = sqlx::query_scalar::<_, i64>(
            "INSERT INTO request_counters (day, client_hash, request_count) VALUES ($1, $2, 1)
             ON CONFLICT (day, client_hash)
             DO UPDATE SET request_count = request_counters.request_count + 1
             RETURNING request_count",
        )
        .bind(day)
        .bind(hash_client(day, client_ip))
        .fetch_one(&self.pool);

        match try_query("count request", self.query_timeout, increment).await {
            Some(count) if count > self.max_request_count.into() => {
                Err(ApiError::DailyLimitReached)
            }
            _ => Ok(()),
        }
    }
}

pub async fn delete_counters_before(pool: &PgPool, day: NaiveDate) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM request_counters WHERE day < $1").bind(day).execute(pool).await?;
    Ok(())
}

fn hash_client(day: NaiveDate, client_ip: IpAddr) -> i32 {
    let hasher = Sha256::new().chain_update(day.to_string());
    let digest = match client_ip.to_canonical() {
        IpAddr::V4(address) => hasher.chain_update(address.octets()),
        // One subscriber controls a whole /64.
        IpAddr::V6(address) => hasher.chain_update(&address.octets()[..8]),
    }
    .finalize();
    i32::from_be_bytes([0, digest[0], digest[1], digest[2]]) >> (24 - CLIENT_HASH_BITS)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn hash_address(day: &str, address: &str) -> i32 {
        hash_client(day.parse().unwrap(), address.parse().unwrap())
    }

    #[test]
    fn addresses_of_one_ipv6_prefix_share_a_hash() {
        assert_eq!(
            hash_address("2026-05-01", "2001:db8:0:1::1"),
            hash_address("2026-05-01", "2001:db8:0:1:ff::2")
        );
    }

    #[test]
    fn different_ipv6_prefixes_have_different_hashes() {
        assert_ne!(
            hash_address("2026-05-01", "2001:db8:0:1::1"),
            hash_address("2026-05-01", "2001:db8:0:2::1")
        );
    }

    #[test]
    fn an_ipv4_mapped_address_hashes_as_ipv4() {
        assert_eq!(
            hash_address("2026-05-01", "::ffff:192.0.2.1"),
            hash_address("2026-05-01", "192.0.2.1")
        );
    }

    #[test]
    fn the_hash_changes_with_the_day() {
        assert_ne!(
            hash_address("2026-05-01", "192.0.2.1"),
            hash_address("2026-05-02", "192.0.2.1")
        );
    }

    #[test]
    fn the_hash_has_20_bits() {
        for host in 0..=255 {
            assert!((0..1 << 20).contains(&hash_address("2026-05-01", &format!("192.0.2.{host}"))));
        }
    }
}
