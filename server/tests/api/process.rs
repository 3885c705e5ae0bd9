//! Tests of the compiled binary.

use std::process::Stdio;

use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio::process::{Child, Command};

use crate::support::database::ScratchDatabase;

fn create_command(database: &ScratchDatabase) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_fairmile-server"));
    command
        .env("DATABASE_URL", &database.url)
        .env_remove("RUST_LOG")
        .stderr(Stdio::piped())
        .kill_on_drop(true);
    command
}

/// Returns the process and the address that it listens on.
async fn start_server(database: &ScratchDatabase) -> (Child, String) {
    let mut server =
        create_command(database).arg("serve").env("LISTEN_ADDRESS", "127.0.0.1:0").spawn().unwrap();
    let mut log = BufReader::new(server.stderr.as_mut().unwrap()).lines();
    while let Some(line) = log.next_line().await.unwrap() {
        if let Some((_, address)) = line.split_once("listening on http://") {
            return (server, address.to_owned());
        }
    }
    panic!("the server exited before it listened");
}

#[tokio::test]
async fn sigterm_finishes_a_request_in_progress() {
    let database = ScratchDatabase::new();
    let (mut server, address) = start_server(&database).await;
    let mut client = BufReader::new(TcpStream::connect(&address).await.unwrap());
    let headers = "POST /route HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\n\
                   Content-Length: 2\r\nExpect: 100-continue\r\n\r\n";
    client.write_all(headers.as_bytes()).await.unwrap();
    // The interim response shows that the handler is waiting for the body.
    let mut response = String::new();
    client.read_line(&mut response).await.unwrap();

    let terminate = format!("kill -TERM {}", server.id().unwrap());
    Command::new("sh").args(["-c", &terminate]).status().await.unwrap();
    while TcpStream::connect(&address).await.is_ok() {}
    client.write_all(b"{}").await.unwrap();
    client.read_to_string(&mut response).await.unwrap();

    assert!(response.contains("missing field `from`"), "{response}");
    assert!(server.wait().await.unwrap().success());
}

#[tokio::test]
async fn a_failed_import_exits_with_status_1_and_names_the_file() {
    let database = ScratchDatabase::new();
    let output =
        create_command(&database).args(["import-osm", "missing.osm.pbf"]).output().await.unwrap();
    assert_eq!(output.status.code(), Some(1));
    assert!(output.stderr.starts_with(b"error: cannot read missing.osm.pbf"));
}
