//! The server trusts only public certificate authorities, so these tests cover its refusals.

use std::io;
use std::process::Command;
use std::sync::Arc;

use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::time::timeout;
use tokio_rustls::TlsAcceptor;
use tokio_rustls::rustls::crypto::aws_lc_rs;
use tokio_rustls::rustls::pki_types::pem::PemObject;
use tokio_rustls::rustls::pki_types::{CertificateDer, PrivateKeyDer};
use tokio_rustls::rustls::{AlertDescription, Error, ServerConfig};

use super::installation::Installation;
use crate::harness::{AUTHOR_EMAIL, TIMEOUT};

const IMPLICIT_TLS_URL: &str = "smtps://user:secret@{address}";
const STARTTLS_URL: &str = "smtp://user:secret@{address}?tls=required";

/// Asserts that a code request fails, and returns what `serve_connection` returned.
async fn expect_mail_failure<T>(
    url_pattern: &str,
    serve_connection: impl AsyncFnOnce(TcpStream) -> T,
) -> T {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = url_pattern.replace("{address}", &listener.local_addr().unwrap().to_string());
    let installation = Installation::create().await;
    let server = installation
        .start_command(installation.build_command().env("SMTP_URL", url))
        .await;

    let request = server
        .anonymous
        .post("/auth/code", json!({ "email": AUTHOR_EMAIL }));
    let connection = async { serve_connection(listener.accept().await.unwrap().0).await };
    let (response, result) = tokio::join!(request, timeout(TIMEOUT, connection));

    response.expect_problem(503, "mail_unavailable");
    result.unwrap()
}

fn create_self_signed_acceptor() -> TlsAcceptor {
    let arguments = "req -x509 -newkey ed25519 -nodes -keyout - -subj /CN=localhost \
                     -addext subjectAltName=IP:127.0.0.1 -addext basicConstraints=CA:FALSE";
    let output = Command::new("openssl").args(arguments.split(' ')).output();
    let pem = output.unwrap().stdout;
    let certificate = CertificateDer::from_pem_slice(&pem).unwrap();
    let key = PrivateKeyDer::from_pem_slice(&pem).unwrap();
    let builder = ServerConfig::builder_with_provider(aws_lc_rs::default_provider().into());
    let builder = builder
        .with_safe_default_protocol_versions()
        .unwrap()
        .with_no_client_auth();
    Arc::new(builder.with_single_cert(vec![certificate], key).unwrap()).into()
}

/// Offers `extension`, and returns the verbs that arrive up to STARTTLS or the end of the connection.
async fn receive_plain_commands(stream: &mut TcpStream, extension: &str) -> Vec<String> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    let mut verbs = Vec::new();
    writer.write_all(b"220 localhost\r\n").await.unwrap();
    while let Ok(Some(command)) = lines.next_line().await {
        verbs.extend(command.split(' ').next().map(String::from));
        if command == "STARTTLS" {
            writer.write_all(b"220 Ready\r\n").await.unwrap();
            break;
        }
        let reply = format!("250-localhost\r\n250 {extension}\r\n");
        writer.write_all(reply.as_bytes()).await.unwrap();
    }
    verbs
}

#[track_caller]
fn assert_certificate_was_refused(handshake_error: Option<io::Error>) {
    let error = handshake_error.expect("the TLS handshake succeeded");
    let expected = Error::AlertReceived(AlertDescription::UnknownCA);
    assert_eq!(error.downcast::<Error>().unwrap(), expected);
}

#[actix_web::test]
async fn implicit_tls_refuses_an_untrusted_certificate() {
    let acceptor = create_self_signed_acceptor();

    let error = expect_mail_failure(IMPLICIT_TLS_URL, async |stream| {
        acceptor.accept(stream).await.err()
    })
    .await;

    assert_certificate_was_refused(error);
}

#[actix_web::test]
async fn starttls_refuses_an_untrusted_certificate() {
    let acceptor = create_self_signed_acceptor();

    let error = expect_mail_failure(STARTTLS_URL, async |mut stream| {
        receive_plain_commands(&mut stream, "STARTTLS").await;
        acceptor.accept(stream).await.err()
    })
    .await;

    assert_certificate_was_refused(error);
}

#[actix_web::test]
async fn mail_server_without_starttls_receives_no_password_and_no_email() {
    let mut verbs = expect_mail_failure(STARTTLS_URL, async |mut stream| {
        receive_plain_commands(&mut stream, "AUTH PLAIN").await
    })
    .await;

    verbs.retain(|verb| verb != "QUIT");
    assert_eq!(verbs, ["EHLO"]);
}
