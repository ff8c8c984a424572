use reqwest::header::HeaderMap;
use reqwest::redirect::Policy;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

use super::TIMEOUT;

/// An HTTP client with its own cookies, and optionally a session. It follows no redirect.
#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    pub base_url: String,
    pub session_token: Option<String>,
    receipt_token: Option<String>,
}

impl Client {
    pub fn new(base_url: &str, session_token: Option<String>) -> Self {
        let http = reqwest::Client::builder()
            .no_proxy()
            // Loading the system's certificates is slow, and no test uses TLS.
            .tls_certs_only([])
            .cookie_store(true)
            .redirect(Policy::none())
            .pool_max_idle_per_host(0)
            .timeout(TIMEOUT)
            .build()
            .unwrap();
        Self {
            http,
            base_url: base_url.to_owned(),
            session_token,
            receipt_token: None,
        }
    }

    /// A client that presents the token of `receipt`, the answer to a response.
    pub fn from_receipt(base_url: &str, receipt: &Value) -> Self {
        Self {
            receipt_token: receipt["receiptToken"].as_str().map(str::to_owned),
            ..Self::new(base_url, None)
        }
    }

    /// `target` is a path, or an absolute URL that the server returned.
    pub fn build_request(&self, method: Method, target: &str) -> RequestBuilder {
        let path = target.strip_prefix(&self.base_url).unwrap_or(target);
        assert!(
            path.starts_with('/'),
            "{target} is not on {}",
            self.base_url
        );
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match (&self.session_token, &self.receipt_token) {
            (Some(token), _) => request.bearer_auth(token),
            (None, Some(token)) => request.header("X-Receipt-Token", token),
            (None, None) => request,
        }
    }

    pub async fn get(&self, target: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, target)).await
    }

    pub async fn post(&self, target: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, target).json(&body)).await
    }

    pub async fn put(&self, target: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PUT, target).json(&body)).await
    }

    pub async fn patch(&self, target: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PATCH, target).json(&body)).await
    }

    pub async fn delete(&self, target: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, target)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: response.bytes().await.unwrap().to_vec(),
    }
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

impl TestResponse {
    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap_or_else(|_| panic!("not JSON: {}", self.text()))
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        let value = self
            .headers
            .get(name)
            .unwrap_or_else(|| panic!("no {name} header"));
        value.to_str().unwrap()
    }

    #[track_caller]
    pub fn expect_status(&self, expected: u16) -> &Self {
        assert_eq!(self.status, expected, "body: {}", self.text());
        self
    }

    /// Asserts status 200 and returns the body.
    #[track_caller]
    pub fn expect_json(&self) -> Value {
        self.expect_status(200).json()
    }

    #[track_caller]
    pub fn expect_problem(&self, status: u16, code: &str) -> Value {
        let problem = self.expect_status(status).json();
        assert_eq!(problem["code"], code);
        assert_eq!(self.get_header("content-type"), "application/problem+json");
        problem
    }

    #[track_caller]
    pub fn expect_field_error(&self, field: &str, code: &str) {
        let problem = self.expect_problem(422, "validation_failed");
        let is_expected = |error: &Value| error["field"] == field && error["code"] == code;
        let errors = problem["errors"].as_array();
        assert!(
            errors.is_some_and(|errors| errors.iter().any(is_expected)),
            "{problem}"
        );
    }
}
