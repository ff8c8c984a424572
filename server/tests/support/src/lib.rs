//! Stand-ins for the server's dependencies, used by its tests and by the dev server.

mod clock;
mod drafting;
mod mailer;
mod sessions;

pub use clock::FakeClock;
pub use drafting::FakeDraftingService;
pub use mailer::{FakeMailer, MailFault, find_code};
pub use sessions::create_session;
