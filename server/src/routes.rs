use utoipa_actix_web::service_config::ServiceConfig;

/// Registers every route. The router tries them in order, so the most requested come first.
pub fn configure(config: &mut ServiceConfig) {
    crate::agreements::configure(config);
    crate::pages::configure(config);
    crate::participants::configure(config);
    crate::payments::configure(config);
    crate::activity::configure(config);
    crate::accounts::configure(config);
    crate::auth::configure(config);
    crate::live_updates::configure(config);
    crate::attachments::configure(config);
    crate::exports::configure(config);
    crate::drafting::configure(config);
    crate::reminders::configure(config);
    crate::health::configure(config);
}
