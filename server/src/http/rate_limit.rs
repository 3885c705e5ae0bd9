//! The per-client rate limit.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};
use std::num::NonZeroU32;
use std::sync::{Arc, Weak};
use std::time::Duration;

use axum::extract::{ConnectInfo, Request, State};
use axum::http::HeaderMap;
use axum::middleware::Next;
use axum::response::Response;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::IpNet;

use super::error::ApiError;
use super::{Config, health};

const EVICTION_INTERVAL: Duration = Duration::from_secs(60);

pub struct ClientLimiter {
    buckets: DefaultKeyedRateLimiter<IpAddr>,
    trusted_proxies: Vec<IpNet>,
}

impl ClientLimiter {
    /// Returns `None` if `config` turns the limit off.
    pub fn start(config: &Config) -> Option<Arc<Self>> {
        let quota = Quota::per_minute(NonZeroU32::new(config.rate_limit_per_minute)?);
        let limiter = Arc::new(Self {
            buckets: RateLimiter::keyed(quota),
            trusted_proxies: config.trusted_proxies.clone(),
        });
        tokio::spawn(evict_idle_clients(Arc::downgrade(&limiter)));
        Some(limiter)
    }

    /// Follows `X-Forwarded-For` from the right while the sender is a trusted proxy. Entries
    /// further left were written by the client.
    fn identify_client(&self, peer: IpAddr, headers: &HeaderMap) -> IpAddr {
        let mut entries = headers
            .get_all("x-forwarded-for")
            .iter()
            .flat_map(|value| value.as_bytes().split(|&byte| byte == b','));
        let mut client = peer.to_canonical();
        while self.trusted_proxies.iter().any(|network| network.contains(&client))
            && let Some(sender) = entries.next_back().and_then(parse_forwarded_address)
        {
            client = sender.to_canonical();
        }
        match client {
            IpAddr::V4(_) => client,
            // One IPv6 subscriber controls a whole /64.
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
        }
    }
}

/// Some proxies append the client's port.
fn parse_forwarded_address(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    text.parse().or_else(|_| text.parse().map(|address: SocketAddr| address.ip())).ok()
}

async fn evict_idle_clients(limiter: Weak<ClientLimiter>) {
    while let Some(limiter) = limiter.upgrade() {
        limiter.buckets.retain_recent();
        limiter.buckets.shrink_to_fit();
        tokio::time::sleep(EVICTION_INTERVAL).await;
    }
}

pub async fn limit_rate(
    State(limiter): State<Arc<ClientLimiter>>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> Result<Response, ApiError> {
    if request.uri().path() != health::PATH {
        let client = limiter.identify_client(peer.ip(), request.headers());
        limiter.buckets.check_key(&client).map_err(|denial| {
            let delay = denial.wait_time_from(limiter.buckets.clock().now());
            ApiError::RateLimited { retry_after_seconds: delay.as_secs() + 1 }
        })?;
    }
    Ok(next.run(request).await)
}
