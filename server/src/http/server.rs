//! The `serve` command: configuration, startup and graceful shutdown.

use std::net::SocketAddr;
use std::str::FromStr;

use anyhow::{Context, ensure};
use axum::http::{HeaderValue, Uri};
use futures_util::FutureExt;
use ipnet::IpNet;
use sqlx::PgPool;
use tokio::net::TcpListener;

use super::{AppState, REQUEST_TIMEOUT, build_app};

/// Under this alias, clap passes the whole comma-separated value to one parser.
type List<T> = Vec<T>;

#[derive(clap::Parser)]
pub struct Config {
    /// IP address and port to listen on.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: String,

    /// Requests that one client may make per minute. 0 turns the limit off.
    #[arg(long, env, default_value_t = 1200)]
    pub rate_limit_per_minute: u32,

    /// Comma-separated origins that browsers may call from, such as https://app.example.com.
    #[arg(long, env, default_value = "")]
    #[arg(value_parser = |text: &str| parse_list(text, parse_origin))]
    pub allowed_origins: List<HeaderValue>,

    /// Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted.
    #[arg(long, env, default_value = "")]
    #[arg(value_parser = |text: &str| parse_list(text, parse_network))]
    pub trusted_proxies: List<IpNet>,
}

fn parse_list<T>(text: &str, parse_item: fn(&str) -> anyhow::Result<T>) -> anyhow::Result<Vec<T>> {
    text.split(',').map(str::trim).filter(|item| !item.is_empty()).map(parse_item).collect()
}

fn parse_origin(text: &str) -> anyhow::Result<HeaderValue> {
    let is_origin =
        Uri::from_str(text).is_ok_and(|uri| uri.scheme().is_some() && uri.path() == "/");
    ensure!(is_origin, "{text:?} is not an origin such as https://app.example.com");
    Ok(text.trim_end_matches('/').parse()?)
}

fn parse_network(text: &str) -> anyhow::Result<IpNet> {
    text.parse()
        .or_else(|_| text.parse::<std::net::IpAddr>().map(IpNet::from))
        .with_context(|| format!("{text:?} is not an IP address or a CIDR range"))
}

/// Serves until SIGTERM or Ctrl-C, then finishes the requests in progress.
pub async fn serve(pool: PgPool, config: Config) -> anyhow::Result<()> {
    configure_allocator();
    let state = AppState::load(&pool.connect_options()).await;
    pool.close().await;
    tokio::spawn(state.clone().poll_database());

    let listener = TcpListener::bind(&config.listen_address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {}", config.listen_address))?;
    let shutdown = listen_for_shutdown()?.shared();
    tracing::info!("listening on http://{}", listener.local_addr()?);

    let service = build_app(state, &config).into_make_service_with_connect_info::<SocketAddr>();
    let server = axum::serve(listener, service).with_graceful_shutdown(shutdown.clone());
    // A client that never completes its request headers must not keep the process alive.
    let deadline = shutdown.then(|()| tokio::time::sleep(REQUEST_TIMEOUT));
    tokio::select! {
        result = server => result?,
        () = deadline => tracing::warn!("closing connections with incomplete requests"),
    }
    tracing::info!("stopped");
    Ok(())
}

/// Makes glibc return the arrays of a replaced graph to the system. By default it raises this
/// threshold after large frees, and the process then grows with each import.
fn configure_allocator() {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    // SAFETY: mallopt takes no pointers and only sets a tuning parameter.
    unsafe {
        libc::mallopt(libc::M_MMAP_THRESHOLD, 512 * 1024);
    }
}

#[cfg(unix)]
fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    use tokio::signal::unix::{SignalKind, signal};
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    Ok(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
    })
}

#[cfg(not(unix))]
fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    Ok(tokio::signal::ctrl_c().map(drop))
}
