use std::time::Duration;

use chrono::TimeDelta;
use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::io::AsyncReadExt;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use uuid::Uuid;

use crate::harness::{Client, TIMEOUT, TestApp, build_content};

const IDLE_TIMEOUT: TimeDelta = TimeDelta::seconds(60);
/// A close frame with code 1001.
const GOING_AWAY_FRAME: &[u8] = b"\x88\x02\x03\xe9";

struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    /// Connects with the session of `client` and waits for `ready`.
    async fn open(client: &Client) -> Self {
        let mut socket = Self::connect(client).await;
        assert_eq!(socket.receive_json().await, json!({ "type": "ready" }));
        socket
    }

    async fn receive_json(&mut self) -> Value {
        serde_json::from_str(self.receive_message().await.to_text().unwrap()).unwrap()
    }

    async fn connect(client: &Client) -> Self {
        let url = format!("{}/live", client.base_url.replace("http", "ws"));
        let (mut stream, _) = connect_async(url).await.unwrap();
        let message = json!({ "sessionToken": client.session_token });
        stream
            .send(Message::text(message.to_string()))
            .await
            .unwrap();
        Self(stream)
    }

    async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }

    async fn receive_frame(&mut self) -> Message {
        let frame = timeout(TIMEOUT, self.0.next()).await.unwrap();
        frame.unwrap().unwrap()
    }

    /// Skips pings.
    async fn receive_message(&mut self) -> Message {
        loop {
            let message = self.receive_frame().await;
            if !message.is_ping() {
                return message;
            }
        }
    }
}

async fn open_frequently_pinged_socket() -> (TestApp, LiveSocket) {
    let app = TestApp::start_with_config(|config| {
        config.socket_ping_interval = Duration::from_millis(10)
    })
    .await;
    let socket = LiveSocket::open(&app.sign_in_as("Ana").await).await;
    (app, socket)
}

async fn get_user_id(client: &Client) -> Uuid {
    client.get("/me").await.expect_json()["id"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap()
}

#[actix_web::test]
async fn update_reaches_every_socket_of_its_user_and_no_other() {
    let app = TestApp::start().await;
    let ana = app.sign_in("ana@example.com", "Ana").await;
    let jo = app.sign_in("jo@example.com", "Jo").await;
    let mut sockets = [LiveSocket::open(&ana).await, LiveSocket::open(&ana).await];
    let agreement_id = Uuid::new_v4();

    app.state
        .live_updates
        .publish(&[get_user_id(&jo).await], Uuid::new_v4());
    app.state
        .live_updates
        .publish(&[get_user_id(&ana).await], agreement_id);

    let expected = json!({ "type": "agreementChanged", "agreementId": agreement_id });
    for socket in &mut sockets {
        assert_eq!(socket.receive_json().await, expected);
    }
}

#[actix_web::test]
async fn account_deletion_is_an_update_for_the_other_parties() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let mut socket = LiveSocket::open(&agreement.confirm(&app, 0).await).await;

    agreement.author.delete("/me").await.expect_status(204);

    assert_eq!(
        socket.receive_json().await["agreementId"],
        json!(agreement.id)
    );
}

#[actix_web::test]
async fn invalid_session_closes_with_4401() {
    let app = TestApp::start().await;
    let client = Client::new(&app.base_url, Some("invalid".to_owned()));

    assert_eq!(
        LiveSocket::connect(&client)
            .await
            .receive_close_code()
            .await,
        4401
    );
}

#[actix_web::test]
async fn sign_out_closes_only_the_sockets_of_its_session() {
    let app = TestApp::start().await;
    let phone = app.sign_in("ana@example.com", "Ana").await;
    let tablet = app.sign_in("ana@example.com", "Ana").await;
    let mut phone_socket = LiveSocket::open(&phone).await;
    let mut tablet_socket = LiveSocket::open(&tablet).await;

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    assert_eq!(phone_socket.receive_close_code().await, 4401);
    app.state
        .live_updates
        .publish(&[get_user_id(&tablet).await], Uuid::new_v4());
    assert_eq!(
        tablet_socket.receive_json().await["type"],
        "agreementChanged"
    );
}

#[actix_web::test]
async fn oversized_frame_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = LiveSocket::open(&app.sign_in("ana@example.com", "Ana").await).await;

    socket
        .0
        .send(Message::text("x".repeat(1025)))
        .await
        .unwrap();

    assert_eq!(socket.receive_close_code().await, 1002);
}

#[actix_web::test]
async fn client_ping_is_answered() {
    let app = TestApp::start().await;
    let mut socket = LiveSocket::open(&app.sign_in("ana@example.com", "Ana").await).await;

    socket.0.send(Message::Ping("1".into())).await.unwrap();

    assert_eq!(socket.receive_message().await, Message::Pong("1".into()));
}

#[actix_web::test]
async fn socket_that_is_idle_for_over_a_minute_is_disconnected() {
    let (app, mut socket) = open_frequently_pinged_socket().await;

    app.clock.advance(IDLE_TIMEOUT + TimeDelta::milliseconds(1));

    // Reading the TCP stream directly keeps the client library from answering pings.
    let mut bytes = Vec::new();
    let read = socket.0.get_mut().read_to_end(&mut bytes);
    timeout(TIMEOUT, read).await.unwrap().unwrap();
    assert!(bytes.ends_with(GOING_AWAY_FRAME), "{bytes:?}");
}

#[actix_web::test]
async fn each_frame_of_the_client_restarts_the_idle_timeout() {
    let (app, mut socket) = open_frequently_pinged_socket().await;

    for _ in 0..3 {
        app.clock.advance(IDLE_TIMEOUT);
        socket.0.send(Message::Ping("1".into())).await.unwrap();

        assert!(socket.receive_message().await.is_pong());
        assert!(socket.receive_frame().await.is_ping());
    }
}

#[actix_web::test]
async fn shutdown_closes_the_socket_as_going_away() {
    let app = TestApp::start().await;
    let mut socket = LiveSocket::open(&app.sign_in("ana@example.com", "Ana").await).await;

    app.state.shutdown.cancel();

    assert_eq!(socket.receive_close_code().await, 1001);
}

#[actix_web::test]
async fn request_that_is_no_handshake_is_a_problem() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/live")
        .await
        .expect_problem(422, "validation_failed");
}
