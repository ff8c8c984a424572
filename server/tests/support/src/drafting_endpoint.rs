//! A chat completions endpoint on loopback, for the real drafting client.

use std::net::TcpListener;
use std::sync::Mutex;

use actix_web::http::{StatusCode, header};
use actix_web::{App, HttpRequest, HttpResponse, HttpServer, rt, web};
use serde_json::{Value, json};

/// A status and a body, or `None` for no answer at all.
pub type EndpointAnswer = Option<(u16, String)>;

pub struct DraftingEndpoint {
    /// The value of `DRAFTING_URL`.
    pub url: String,
    answer: EndpointAnswer,
    last_request: Mutex<Value>,
}

impl DraftingEndpoint {
    pub fn start(answer: EndpointAnswer) -> web::Data<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let endpoint = web::Data::new(Self {
            url: format!("http://{}/v1/", listener.local_addr().unwrap()),
            answer,
            last_request: Mutex::default(),
        });
        let shared_endpoint = endpoint.clone();
        let server = HttpServer::new(move || {
            App::new()
                .app_data(shared_endpoint.clone())
                .route("/v1/chat/completions", web::post().to(answer_request))
        });
        let server = server.workers(1).tcp_nodelay(true).disable_signals();
        rt::spawn(server.listen(listener).unwrap().run());
        endpoint
    }

    /// An object with the request's `authorization` header and JSON `body`.
    pub fn get_last_request(&self) -> Value {
        self.last_request.lock().unwrap().clone()
    }
}

async fn answer_request(
    endpoint: web::Data<DraftingEndpoint>,
    request: HttpRequest,
    body: web::Json<Value>,
) -> HttpResponse {
    let authorization = request.headers().get(header::AUTHORIZATION);
    let authorization = authorization.and_then(|value| value.to_str().ok());
    *endpoint.last_request.lock().unwrap() =
        json!({ "authorization": authorization, "body": body });
    match endpoint.answer.clone() {
        Some((status, body)) => {
            HttpResponse::build(StatusCode::from_u16(status).unwrap()).body(body)
        }
        None => std::future::pending().await,
    }
}
