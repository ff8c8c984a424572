//! Stand-ins for the server's dependencies, used by its tests and by the dev server.

mod clock;
mod drafting;
mod drafting_endpoint;
mod mailer;
mod server_process;
mod sessions;
mod smtp_listener;

pub use clock::FakeClock;
pub use drafting::FakeDraftingService;
pub use drafting_endpoint::{DraftingEndpoint, EndpointAnswer};
pub use mailer::{FakeMailer, MailFault, find_code};
pub use server_process::{PUBLIC_URL, ServerProcess, build_server_command};
pub use sessions::create_session;
pub use smtp_listener::{SmtpListener, UNKNOWN_RECIPIENT};
