use std::convert::Infallible;
use std::time::Duration;

use actix_web::{HttpRequest, HttpResponse, get, rt, web};
use actix_ws::{CloseCode, Closed, Message, MessageStream, Session};
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::Signal;
use crate::auth::sessions::{SessionToken, authenticate};
use crate::error::{Error, ErrorCode, Result};
use crate::state::AppState;

const MAX_FRAME_BYTES: usize = 1024;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const IDLE_TIMEOUT: TimeDelta = TimeDelta::seconds(60);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const SESSION_INVALID: CloseCode = CloseCode::Other(4401);

/// The first and only message that a client sends on `/live`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = LiveClientMessage)]
pub struct ClientMessage {
    session_token: String,
}

/// A message that the server sends on `/live`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
#[schema(as = LiveServerMessage)]
pub enum ServerMessage {
    Ready,
    #[serde(rename_all = "camelCase")]
    AgreementChanged {
        agreement_id: Uuid,
    },
}

/// Why a socket ends.
struct Disconnect(CloseCode);

impl From<Error> for Disconnect {
    fn from(error: Error) -> Self {
        Self(match error.code() {
            ErrorCode::SessionInvalid => SESSION_INVALID,
            _ => CloseCode::Error,
        })
    }
}

pub fn configure(config: &mut ServiceConfig) {
    config.service(open_live_socket);
}

/// Opens a WebSocket
///
/// The client sends a `LiveClientMessage` and receives `LiveServerMessage`s. Close code 4401 means
/// that the session is invalid.
#[utoipa::path(tag = "live", responses((status = 101, description = "The WebSocket is open")))]
#[get("/live")]
async fn open_live_socket(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> Result<HttpResponse> {
    let (response, mut session, stream) =
        actix_ws::handle(&request, payload).map_err(|_| ErrorCode::ValidationFailed)?;
    rt::spawn(async move {
        let relay = relay_signals(&state, &mut session, stream.max_frame_size(MAX_FRAME_BYTES));
        let close_code = match state.shutdown.run_until_cancelled(relay).await {
            Some(Err(Disconnect(close_code))) => close_code,
            None => CloseCode::Away,
        };
        // The client may be gone already.
        let _ = send_frame(session.close(Some(close_code.into()))).await;
    });
    Ok(response)
}

async fn relay_signals(
    state: &AppState,
    session: &mut Session,
    mut stream: MessageStream,
) -> Result<Infallible, Disconnect> {
    let token = receive_token(&mut stream).await?;
    let user_id = authenticate(state, &token).await?.id;
    let mut subscription = state.live_updates.subscribe(user_id);
    // A revocation between the first check and the subscription sent no signal to this socket.
    authenticate(state, &token).await?;
    let mut last_frame_time = state.clock.now();
    send_message(session, ServerMessage::Ready).await?;

    let ping_interval = state.config.socket_ping_interval;
    let mut ping_timer = interval_at(Instant::now() + ping_interval, ping_interval);
    loop {
        tokio::select! {
            signal = subscription.receiver.recv() => match signal {
                Ok(Signal::AgreementChanged(agreement_id)) => {
                    send_message(session, ServerMessage::AgreementChanged { agreement_id }).await?;
                }
                Ok(Signal::SessionRevoked) => {
                    authenticate(state, &token).await?;
                }
                Err(_) => return Err(Disconnect(CloseCode::Again)),
            },
            frame = stream.recv() => {
                last_frame_time = state.clock.now();
                match frame {
                    Some(Ok(Message::Ping(bytes))) => send_frame(session.pong(&bytes)).await?,
                    Some(Ok(Message::Close(_))) | None => return Err(Disconnect(CloseCode::Normal)),
                    Some(Ok(_)) => {}
                    Some(Err(_)) => return Err(Disconnect(CloseCode::Protocol)),
                }
            }
            _ = ping_timer.tick() => {
                if state.clock.now() - last_frame_time > IDLE_TIMEOUT {
                    return Err(Disconnect(CloseCode::Away));
                }
                send_frame(session.ping(b"")).await?;
            }
        }
    }
}

/// A slow or malformed first frame is not 4401, which would sign the app out.
async fn receive_token(stream: &mut MessageStream) -> Result<SessionToken, Disconnect> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(AUTHENTICATION_TIMEOUT, stream.recv()).await
    else {
        return Err(Disconnect(CloseCode::Policy));
    };
    serde_json::from_str(&text)
        .ok()
        .and_then(|message: ClientMessage| SessionToken::parse(&message.session_token))
        .ok_or(Disconnect(SESSION_INVALID))
}

async fn send_message(session: &mut Session, message: ServerMessage) -> Result<(), Disconnect> {
    let text = serde_json::to_string(&message).map_err(|_| Disconnect(CloseCode::Error))?;
    send_frame(session.text(text)).await
}

async fn send_frame(send: impl Future<Output = Result<(), Closed>>) -> Result<(), Disconnect> {
    match timeout(SEND_TIMEOUT, send).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(Disconnect(CloseCode::Away)),
    }
}
