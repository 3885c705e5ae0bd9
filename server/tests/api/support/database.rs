use std::str::FromStr;

use fairmile_server::storage::{DEFAULT_DATABASE_URL, open_database};
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgConnectOptions;
use sqlx::{ConnectOptions, PgPool, Postgres};

/// A uniquely named database on the server at `DATABASE_URL`, dropped with this value.
pub struct ScratchDatabase {
    pub url: String,
}

impl ScratchDatabase {
    /// The database does not exist until it is first opened.
    pub fn new() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.into());
        let options = PgConnectOptions::from_str(&server_url).expect("DATABASE_URL is invalid");
        let name = format!("fairmile_scratch_{:x}", rand::random::<u64>());
        Self { url: options.database(&name).to_url_lossy().into() }
    }

    pub async fn open(&self) -> PgPool {
        open_database(&self.url).await.unwrap()
    }
}

impl Drop for ScratchDatabase {
    fn drop(&mut self) {
        // A runtime cannot block inside another one, so this needs a thread of its own.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Runtime::new().unwrap();
                if let Err(error) = runtime.block_on(Postgres::force_drop_database(&self.url)) {
                    eprintln!("cannot drop the scratch database: {error}");
                }
            });
        });
    }
}
