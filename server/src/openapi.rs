//! Builds `openapi.json` from the registered handlers.

use actix_web::App;
use utoipa::OpenApi as _;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityRequirement, SecurityScheme};
use utoipa::openapi::{Content, Info, OpenApi, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiError;
use crate::live_updates::{ServerEvent, SubscribeMessage};
use crate::routes;

const SECURITY_SCHEME: &str = "accessToken";

#[derive(utoipa::OpenApi)]
#[openapi(components(schemas(ApiError, ServerEvent, SubscribeMessage)))]
struct BaseDocument;

pub fn build_document() -> OpenApi {
    let mut document = add_routes(BaseDocument::openapi(), routes::configure_public_routes);
    for operation in list_operations(&mut document) {
        operation.security = Some(Vec::new());
    }

    let mut document = add_routes(document, routes::configure_authenticated_routes);
    list_operations(&mut document).for_each(add_error_responses);

    document.info = Info::new("Mizan", env!("CARGO_PKG_VERSION"));
    document.info.description = Some(env!("CARGO_PKG_DESCRIPTION").to_owned());
    document.security = Some(vec![SecurityRequirement::new(SECURITY_SCHEME, [""; 0])]);
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            SECURITY_SCHEME,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

fn add_routes(document: OpenApi, configure: fn(&mut ServiceConfig)) -> OpenApi {
    let app = App::new().into_utoipa_app().openapi(document);
    let (_, document) = app.configure(configure).split_for_parts();
    document
}

fn list_operations(document: &mut OpenApi) -> impl Iterator<Item = &mut Operation> {
    let items = document.paths.paths.values_mut();
    items
        .flat_map(|item| {
            [
                &mut item.get,
                &mut item.post,
                &mut item.put,
                &mut item.patch,
                &mut item.delete,
            ]
        })
        .flatten()
}

fn add_error_responses(operation: &mut Operation) {
    for (status_range, description) in [
        ("4XX", "The request was refused"),
        ("5XX", "The server failed"),
    ] {
        let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
        let response = ResponseBuilder::new()
            .description(description)
            .content("application/json", content);
        let responses = &mut operation.responses.responses;
        responses.insert(status_range.to_owned(), response.into());
    }
}
