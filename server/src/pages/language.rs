//! A page's language is the one chosen with the switch, or else the browser's.

use actix_web::cookie::time::Duration;
use actix_web::http::header::{AcceptLanguage, Quality};
use actix_web::{HttpMessage, HttpRequest, HttpResponseBuilder};
use url::form_urlencoded;

use super::Page;
use super::cookies::CookieSpec;
use crate::language::Language;

const QUERY_PARAMETER: &str = "lang";
const COOKIE: CookieSpec = CookieSpec {
    name: "language",
    max_age: Duration::days(365),
};

pub fn resolve_language(request: &HttpRequest) -> Language {
    find_switched_language(request)
        .or_else(|| parse_language_tag(&COOKIE.read(request)?))
        .or_else(|| negotiate_language(request))
        .unwrap_or_default()
}

pub fn remember_language(page: &Page, response: &mut HttpResponseBuilder) {
    if let Some(language) = find_switched_language(&page.request) {
        response.cookie(COOKIE.build(page, "/", language.code()));
    }
}

/// A relative URL of the requested page in `language`.
pub fn build_switch_url(request: &HttpRequest, language: Language) -> String {
    let other_parameters = form_urlencoded::parse(request.query_string().as_bytes())
        .filter(|(name, _)| name != QUERY_PARAMETER);
    form_urlencoded::Serializer::for_suffix("?".to_owned(), 1)
        .extend_pairs(other_parameters)
        .append_pair(QUERY_PARAMETER, language.code())
        .finish()
}

fn find_switched_language(request: &HttpRequest) -> Option<Language> {
    form_urlencoded::parse(request.query_string().as_bytes())
        .find(|(name, _)| name == QUERY_PARAMETER)
        .and_then(|(_, value)| parse_language_tag(&value))
}

fn negotiate_language(request: &HttpRequest) -> Option<Language> {
    let mut preferences: AcceptLanguage = request.get_header()?;
    preferences.retain(|preference| preference.quality > Quality::ZERO);
    let ranked_tags = preferences.ranked();
    ranked_tags
        .iter()
        .find_map(|tag| parse_language_tag(tag.item()?.as_str()))
}

fn parse_language_tag(tag: &str) -> Option<Language> {
    let primary_subtag = tag.split('-').next()?;
    [Language::En, Language::Es]
        .into_iter()
        .find(|language| language.code().eq_ignore_ascii_case(primary_subtag))
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn negotiate_header(header: &str) -> Option<Language> {
        let request = TestRequest::default().insert_header(("accept-language", header));
        negotiate_language(&request.to_http_request())
    }

    #[test]
    fn negotiation_picks_the_supported_language_of_highest_quality() {
        for (header, expected) in [
            ("es-419,es;q=0.9,en;q=0.8", Some(Language::Es)),
            ("en;q=0.5, ES-mx;q=0.9", Some(Language::Es)),
            ("pt-BR,pt;q=0.9,es;q=0.8,en;q=0.7", Some(Language::Es)),
            ("en-GB,es", Some(Language::En)),
            ("es;q=0", None),
            ("fr,*;q=0.1", None),
        ] {
            assert_eq!(negotiate_header(header), expected, "{header}");
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn negotiation_ignores_malformed_qualities(header in "(fr(;q=(NaN|inf|-1|0\\.[0-9]|=|))?,){0,40}") {
            prop_assert_eq!(negotiate_header(&header), None);
        }
    }
}
