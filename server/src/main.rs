use std::io::{IsTerminal, stderr};
use std::path::PathBuf;
use std::process::ExitCode;

use clap::{Parser, Subcommand};
use fairmile_server::{http, import, storage};
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    /// PostgreSQL connection URL. The database is created if it is missing.
    #[arg(
        long,
        env,
        global = true,
        hide_env_values = true,
        default_value = storage::DEFAULT_DATABASE_URL
    )]
    database_url: String,

    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the HTTP API.
    Serve(http::Config),
    /// Replace the road graph and the OpenStreetMap places.
    ImportOsm {
        /// `.osm.pbf` extracts. Overlapping extracts join into one network.
        #[arg(required = true, value_name = "FILE")]
        files: Vec<PathBuf>,
    },
    /// Replace the world's towns.
    ImportGeonames {
        /// An unzipped GeoNames dump, such as cities1000.txt.
        file: PathBuf,
        /// The names of states and provinces: admin1CodesASCII.txt.
        #[arg(long, value_name = "FILE")]
        regions: Option<PathBuf>,
    },
    /// Print the OpenAPI document.
    Openapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    let arguments = Arguments::parse();
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env()
                .unwrap_or_else(|_| EnvFilter::new("error,fairmile_server=info")),
        )
        .with_target(false)
        .with_ansi(stderr().is_terminal())
        .with_writer(stderr)
        .init();

    match run_command(arguments).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(arguments: Arguments) -> anyhow::Result<()> {
    let open_database = || storage::open_database(&arguments.database_url);
    match arguments.command {
        Command::Serve(config) => http::serve(open_database().await?, config).await,
        Command::ImportOsm { files } => import::import_osm(&open_database().await?, &files).await,
        Command::ImportGeonames { file, regions } => {
            import::import_geonames(&open_database().await?, &file, regions.as_deref()).await
        }
        Command::Openapi => {
            println!("{}", http::build_openapi().to_pretty_json()?);
            Ok(())
        }
    }
}
