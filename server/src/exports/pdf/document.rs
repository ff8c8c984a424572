//! The input of `templates/pdf/record.typ`. Every string is final, translated, plain text.

use serde::Serialize;

use super::text::Line;
use crate::language::Language;

#[derive(Serialize)]
pub struct Document {
    pub language: Language,
    pub label: String,
    pub title: String,
    pub subtitle: String,
    pub status: Chip,
    pub notices: Vec<String>,
    pub sections: Vec<Section>,
    pub footer: String,
}

#[derive(Serialize)]
pub struct Chip {
    pub label: String,
    pub tone: Tone,
}

#[derive(Clone, Copy, Serialize)]
#[serde(rename_all = "lowercase")]
pub enum Tone {
    Neutral,
    Pending,
    Confirmed,
    Declined,
}

#[derive(Serialize)]
pub struct Section {
    pub heading: String,
    pub content: SectionContent,
}

#[derive(Serialize)]
#[serde(tag = "kind", rename_all = "lowercase")]
pub enum SectionContent {
    Terms {
        title: Option<String>,
        lines: Vec<Line>,
        facts: Vec<Fact>,
        notes: Vec<String>,
    },
    List {
        rows: Vec<Row>,
        note: Option<String>,
    },
    Proof {
        fingerprint: Fact,
        explanation: String,
        url: String,
        issue_note: String,
    },
}

#[derive(Serialize)]
pub struct Fact {
    pub label: String,
    pub value: String,
}

#[derive(Default, Serialize)]
pub struct Row {
    pub title: String,
    pub details: Vec<String>,
    pub hash: Option<String>,
    pub chip: Option<Chip>,
    /// Shown at the end of the row, under `chip`.
    pub aside: Option<String>,
}
