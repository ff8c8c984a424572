use askama::Template;

use crate::agreements::{Differences, FieldChange, Money, Payer, SegmentKind};
use crate::pages::Page;

/// What a revision changed: word by word for text, field by field for the rest.
#[derive(Template)]
#[template(path = "pages/components/changes.html")]
pub struct Changes<'a> {
    pub page: &'a Page,
    pub differences: &'a Differences,
}

struct ChangeRow {
    label: String,
    before: Option<String>,
    after: Option<String>,
}

impl<'a> Changes<'a> {
    pub fn new(page: &'a Page, differences: Option<&'a Differences>) -> Option<Self> {
        differences.map(|differences| Self { page, differences })
    }

    fn describe_change(&self, change: &FieldChange) -> ChangeRow {
        use FieldChange::{
            Allocation, Amount, AttachmentAdded, AttachmentRemoved, AuthorRenamed, DueDate, Handle,
            ParticipantAdded, ParticipantRemoved, ParticipantRenamed,
        };
        let page = self.page;
        let translate = |key: &str| page.translate(key).to_string();
        let format_money = |money: &Option<Money>| {
            money.map(|money| page.format_amount_with_code(&money.amount_minor, &money.currency))
        };
        let format_date = |date: &Option<_>| date.as_ref().map(|date| page.format_date(date));
        let format_payer = |payer: &Payer| match payer {
            Payer::Author => Some(translate("changes-payer-author")),
            Payer::Participants => Some(translate("changes-payer-participants")),
        };
        let copy_name = |name: &String| Some(name.clone());

        let (label, before, after) = match change {
            Amount { before, after } => (
                translate("changes-amount"),
                format_money(before),
                format_money(after),
            ),
            DueDate { before, after } => (
                translate("changes-due-date"),
                format_date(before),
                format_date(after),
            ),
            FieldChange::Payer { before, after } => (
                translate("changes-payer"),
                format_payer(before),
                format_payer(after),
            ),
            Handle {
                provider,
                before,
                after,
            } => (
                provider.display_name().to_owned(),
                before.clone(),
                after.clone(),
            ),
            AuthorRenamed { before, after } | ParticipantRenamed { before, after } => (
                translate("changes-name"),
                copy_name(before),
                copy_name(after),
            ),
            ParticipantAdded { name } => (
                translate("changes-participant-added"),
                None,
                copy_name(name),
            ),
            ParticipantRemoved { name } => (
                translate("changes-participant-removed"),
                copy_name(name),
                None,
            ),
            Allocation {
                name,
                before,
                after,
            } => {
                let label = page.translate("changes-allocation").with("name", name);
                (label.to_string(), format_money(before), format_money(after))
            }
            AttachmentAdded { name } => {
                (translate("changes-attachment-added"), None, copy_name(name))
            }
            AttachmentRemoved { name } => (
                translate("changes-attachment-removed"),
                copy_name(name),
                None,
            ),
        };
        ChangeRow {
            label,
            before,
            after,
        }
    }
}
