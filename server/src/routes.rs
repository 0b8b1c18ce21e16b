//! The two route groups. A route requires an access token unless it is registered as public.

use actix_web::middleware::from_fn;
use utoipa_actix_web::scope;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    accounts, approvals, auth, business, exports, health, imports, link_pages, live_updates,
    photos, rates, reports, staff, transactions,
};

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config
        .configure(health::configure_public_routes)
        .configure(auth::configure_public_routes)
        .configure(link_pages::configure_public_routes)
        .configure(live_updates::configure_public_routes);
}

/// Must be registered last, because its scope matches every path.
pub fn configure_authenticated_routes(config: &mut ServiceConfig) {
    config.service(
        scope("")
            .configure(transactions::configure_routes)
            .configure(accounts::configure_routes)
            .configure(approvals::configure_routes)
            .configure(auth::configure_routes)
            .configure(business::configure_routes)
            .configure(exports::configure_routes)
            .configure(imports::configure_routes)
            .configure(photos::configure_routes)
            .configure(rates::configure_routes)
            .configure(reports::configure_routes)
            .configure(staff::configure_routes)
            .wrap(from_fn(auth::authenticate_request)),
    );
}
