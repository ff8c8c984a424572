//! The parts of a record that several pages show.

mod changes;
mod parties;
mod pay_panel;
mod terms;

use askama::filters::HtmlSafe;

pub use changes::Changes;
pub use parties::Parties;
pub use pay_panel::{PayPanel, PayQuery, PayingView};
pub use terms::TermsCard;

impl HtmlSafe for Changes<'_> {}
impl HtmlSafe for Parties<'_> {}
impl HtmlSafe for PayPanel<'_> {}
impl HtmlSafe for TermsCard<'_> {}
