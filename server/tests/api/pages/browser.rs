//! A browser without JavaScript: it keeps cookies, follows redirects and submits forms as written.

use std::collections::HashMap;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use scraper::{ElementRef, Html, Selector};
use url::Url;

use crate::harness::{Client, TestApp, TestResponse, send_request};

#[derive(Clone)]
pub struct Browser {
    pub client: Client,
    headers: HeaderMap,
}

impl Browser {
    pub fn new(app: &TestApp) -> Self {
        let client = Client::new(&app.base_url, None);
        Self {
            client,
            headers: HeaderMap::new(),
        }
        .with_header("accept", "text/html")
    }

    /// The result shares this browser's cookies.
    pub fn with_header(mut self, name: &'static str, value: &str) -> Self {
        self.headers.insert(name, value.parse().unwrap());
        self
    }

    pub async fn open(&self, target: &str) -> Document {
        self.navigate(self.client.build_request(Method::GET, target))
            .await
    }

    pub async fn navigate(&self, request: RequestBuilder) -> Document {
        let mut url = request.try_clone().map_or_else(
            || self.client.base_url.parse().unwrap(),
            |copy| copy.build().unwrap().url().clone(),
        );
        let mut response = send_request(request.headers(self.headers.clone())).await;
        while response.status == 303 {
            url = url.join(response.get_header("location")).unwrap();
            let request = self.client.build_request(Method::GET, url.as_str());
            response = send_request(request.headers(self.headers.clone())).await;
        }
        Document {
            browser: self.clone(),
            html: Html::parse_document(&response.text()),
            typed_values: HashMap::new(),
            url,
            response,
        }
    }
}

pub struct Document {
    pub browser: Browser,
    pub url: Url,
    pub response: TestResponse,
    html: Html,
    typed_values: HashMap<String, String>,
}

fn read_text(element: ElementRef) -> String {
    let text: String = element.text().collect();
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

fn read_value(control: ElementRef) -> String {
    match control.attr("value") {
        Some(value) => value.to_owned(),
        None => control.text().collect(),
    }
}

impl Document {
    pub fn select(&self, selector: &str) -> Vec<ElementRef<'_>> {
        self.html
            .select(&Selector::parse(selector).unwrap())
            .collect()
    }

    pub fn list_texts(&self, selector: &str) -> Vec<String> {
        self.select(selector).into_iter().map(read_text).collect()
    }

    pub fn list_attributes(&self, selector: &str, name: &str) -> Vec<&str> {
        let elements = self.select(selector).into_iter();
        elements.filter_map(|element| element.attr(name)).collect()
    }

    pub fn get_value(&self, name: &str) -> String {
        read_value(self.select(&format!("[name={name}]"))[0])
    }

    pub fn has_text(&self, expected: &str) -> bool {
        self.list_texts("body")[0].contains(expected)
    }

    #[track_caller]
    pub fn expect_text(&self, expected: &str) -> &Self {
        assert!(
            self.has_text(expected),
            "no {expected:?} in {:?}",
            self.list_texts("body")
        );
        self
    }

    #[track_caller]
    pub fn expect_no_text(&self, unexpected: &str) -> &Self {
        assert!(
            !self.has_text(unexpected),
            "{unexpected:?} in {:?}",
            self.list_texts("body")
        );
        self
    }

    #[track_caller]
    pub fn expect_status(&self, expected: u16) -> &Self {
        assert_eq!(
            self.response.status,
            expected,
            "{:?}",
            self.list_texts("body")
        );
        self
    }

    pub fn fill(mut self, name: &str, value: &str) -> Self {
        assert!(
            !self.select(&format!("[name={name}]")).is_empty(),
            "no {name} field in {:?}",
            self.list_texts("body")
        );
        self.typed_values.insert(name.to_owned(), value.to_owned());
        self
    }

    pub async fn reload(&self) -> Self {
        self.browser.open(self.url.as_str()).await
    }

    pub async fn follow(&self, label: &str) -> Self {
        let href = self.find_by_label("a", label).attr("href").unwrap();
        self.browser
            .open(self.url.join(href).unwrap().as_str())
            .await
    }

    pub async fn press(&self, label: &str) -> Self {
        self.submit(self.find_by_label("button", label)).await
    }

    /// Submits the form of `control`, which sends its own value only if it is a button.
    pub async fn submit(&self, control: ElementRef<'_>) -> Self {
        let mut ancestors = control.ancestors().filter_map(ElementRef::wrap);
        let form = ancestors
            .find(|element| element.value().name() == "form")
            .unwrap();
        let selector = Selector::parse("input:not([type=radio]), [checked], textarea").unwrap();
        let mut values: HashMap<&str, String> = form
            .select(&selector)
            .chain([control])
            .filter_map(|element| Some((element.attr("name")?, read_value(element))))
            .collect();
        values.extend(
            self.typed_values
                .iter()
                .map(|(name, value)| (name.as_str(), value.clone())),
        );

        let action = control.attr("formaction").or(form.attr("action"));
        let url = self.url.join(action.unwrap_or_default()).unwrap();
        let client = &self.browser.client;
        let request = match form.attr("method") {
            Some("post") => client
                .build_request(Method::POST, url.as_str())
                .header("origin", &client.base_url)
                .form(&values),
            _ => client
                .build_request(Method::GET, url.as_str())
                .query(&values),
        };
        self.browser.navigate(request).await
    }

    fn find_by_label(&self, tag: &str, label: &str) -> ElementRef<'_> {
        let mut elements = self.select(tag).into_iter();
        let element = elements.find(|element| read_text(*element).starts_with(label));
        element.unwrap_or_else(|| panic!("no {tag} {label:?} in {:?}", self.list_texts("body")))
    }
}
