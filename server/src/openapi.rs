//! The OpenAPI document, derived from the registered routes.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, InfoBuilder, Ref, RefOr, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::agreements::RECEIPT_TOKEN_HEADER;
use crate::error::Problem;
use crate::live_updates::{ClientMessage, ServerMessage};
use crate::routes;

/// Schemas that no operation names as its request or response body.
#[derive(OpenApi)]
#[openapi(components(schemas(Problem, ClientMessage, ServerMessage)))]
struct StandaloneSchemas;

/// The bytes of a file.
#[derive(utoipa::ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct Binary(pub Vec<u8>);

pub fn build_document() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(StandaloneSchemas::openapi())
        .configure(routes::configure)
        .split_for_parts();
    document.info = InfoBuilder::new()
        .title("Consta API")
        .version(env!("CARGO_PKG_VERSION"))
        .build();
    let receipt_header = ApiKey::Header(ApiKeyValue::new(RECEIPT_TOKEN_HEADER));
    document
        .components
        .get_or_insert_default()
        .add_security_schemes_from_iter([
            (
                "session",
                SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
            ),
            ("receipt", SecurityScheme::ApiKey(receipt_header)),
        ]);

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.extend([
                (
                    "4XX".to_owned(),
                    describe_problem("The request was refused"),
                ),
                (
                    "5XX".to_owned(),
                    describe_problem("The server or a service that it needs failed"),
                ),
            ]);
        }
    }
    document
}

fn describe_problem(description: &str) -> RefOr<openapi::Response> {
    ResponseBuilder::new()
        .description(description)
        .content(
            "application/problem+json",
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .into()
}
