use actix_web::HttpResponse;
use askama::Template;
use serde::Deserialize;

use crate::agreements::{Access, Action, Agreement, ViewerRole};
use crate::error::Result;
use crate::money::{
    Currency, PaymentAction, PaymentOption, PaymentProvider, format_plain_amount, parse_amount,
};
use crate::pages::feedback::Feedback;
use crate::pages::{Page, redirect_to};
use crate::payments::ParticipantBalance;

#[derive(Default, Deserialize)]
pub struct PayQuery {
    /// The "Paying now" field, as typed.
    #[serde(default)]
    pub amount: String,
    /// Set by the script after the amount was edited, since only the server builds pay links.
    pub provider: Option<PaymentProvider>,
}

/// An agreement whose payment options carry the amount in the "Paying now" field.
pub struct PayingView {
    pub agreement: Agreement,
    amount: String,
    feedback: Feedback,
    requested_provider: Option<PaymentProvider>,
}

impl PayingView {
    pub fn build(page: &Page, access: &Access, query: &PayQuery) -> Result<Self> {
        let mut agreement = access.build_view(page.state())?;
        let is_amount_typed = !query.amount.trim().is_empty();
        if let Some(currency) = agreement.paying_currency.filter(|_| is_amount_typed) {
            match parse_amount(&query.amount, currency) {
                Ok(amount_minor) => {
                    agreement = access.build_view_paying(page.state(), Some(amount_minor))?
                }
                Err(code) => {
                    return Ok(Self {
                        agreement,
                        amount: query.amount.clone(),
                        feedback: Feedback::for_field("amount", code),
                        requested_provider: None,
                    });
                }
            }
        }
        let paying = agreement.paying_minor.zip(agreement.paying_currency);
        let amount =
            paying.map(|(amount_minor, currency)| format_plain_amount(amount_minor, currency));
        Ok(Self {
            agreement,
            amount: amount.unwrap_or_default(),
            feedback: Feedback::default(),
            requested_provider: query.provider,
        })
    }

    pub fn find_provider_redirect(&self) -> Option<HttpResponse> {
        let provider = self.requested_provider?;
        let mut options = self.agreement.payment_options.iter();
        let option = options.find(|option| option.provider == provider)?;
        Some(redirect_to(&option.web_url).finish())
    }
}

/// The pay buttons and "I've paid".
#[derive(Template)]
#[template(path = "pages/components/pay_panel.html")]
pub struct PayPanel<'a> {
    page: &'a Page,
    view: &'a PayingView,
    currency: Currency,
    /// The path of the link or the receipt.
    path: &'a str,
    /// Whether paying is the page's main action.
    is_primary: bool,
}

impl<'a> PayPanel<'a> {
    /// Returns `None` where the viewer has nothing to pay.
    pub fn new(
        page: &'a Page,
        view: &'a PayingView,
        path: &'a str,
        is_primary: bool,
    ) -> Option<Self> {
        let currency = view.agreement.paying_currency?;
        let panel = Self {
            page,
            view,
            currency,
            path,
            is_primary,
        };
        (panel.can_report() || !view.agreement.payment_options.is_empty()).then_some(panel)
    }

    /// A visitor's own actions are unknown until they have verified their email.
    fn can_report(&self) -> bool {
        let agreement = &self.view.agreement;
        match agreement.viewer_role {
            ViewerRole::Visitor => !agreement.author_deleted,
            _ => agreement.actions.contains(&Action::ReportPayment),
        }
    }

    fn find_own_balance(&self) -> Option<&ParticipantBalance> {
        let agreement = &self.view.agreement;
        agreement
            .balance
            .as_ref()?
            .find_participant(agreement.viewer_participant_id?)
    }

    fn format_heading(&self) -> String {
        let page = self.page;
        let balance = self.view.agreement.balance.as_ref();
        let Some((balance, own_balance)) = balance.zip(self.find_own_balance()) else {
            let has_options = !self.view.agreement.payment_options.is_empty();
            let key = if has_options {
                "pay-heading"
            } else {
                "pay-heading-report"
            };
            return page.translate(key).to_string();
        };
        let message = match balance.due_date {
            Some(date) => page
                .translate("pay-heading-due")
                .with("date", page.format_date(&date)),
            None => page.translate("pay-heading-amount"),
        };
        let amount = page.format_amount(&own_balance.outstanding_minor, &self.currency);
        message.with("amount", amount).to_string()
    }

    fn is_main_option(&self, option: &PaymentOption) -> bool {
        let mut options = self.view.agreement.payment_options.iter();
        let first_direct_option = options
            .find(|option| option.action == PaymentAction::Open && option.is_currency_supported);
        self.is_primary && first_direct_option == Some(option)
    }

    fn get_instruction_key(option: &PaymentOption) -> Option<&'static str> {
        match (option.action, option.provider) {
            _ if !option.is_currency_supported => Some("pay-currency-unsupported"),
            (PaymentAction::Copy, PaymentProvider::Zelle) => Some("pay-from-bank"),
            (PaymentAction::Copy, _) => Some("pay-paste-handle"),
            (PaymentAction::Open, _) => (!option.is_amount_filled).then_some("pay-enter-amount"),
        }
    }
}
