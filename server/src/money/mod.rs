//! Currencies, amounts in minor units, payment handles and the pay options built from them.

mod amount;
mod currency;
mod format;
mod handle_formats;
mod handles;
mod payment_options;
mod provider;

pub use amount::{parse_amount, split_equally, validate_amount};
pub use currency::Currency;
pub use format::{format_amount, format_amount_with_code, format_plain_amount};
pub use handles::Handles;
pub use payment_options::{PaymentAction, PaymentOption, build_payment_options};
pub use provider::PaymentProvider;
