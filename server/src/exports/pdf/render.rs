use std::collections::BTreeSet;

use anyhow::anyhow;
use serde_json::Value;
use typst::diag::SourceDiagnostic;
use typst::ecow::EcoVec;
use typst::foundations::{Array, Bytes, Dict, IntoValue, dict};
use typst::layout::{Frame, FrameItem};
use typst_layout::PagedDocument;
use typst_pdf::PdfOptions;

use super::Document;
use super::fonts::{FontIndex, SYSTEM_FONTS};
use super::text::{allow_breaks_at_spaces, escape_characters, escape_clusters};
use super::world::TemplateWorld;

/// Escaping a character can separate it from a combining mark, which then needs another pass.
const MAX_LAYOUT_COUNT: usize = 3;

pub struct EmbeddedFile {
    pub name: String,
    pub content_type: &'static str,
    pub content: Vec<u8>,
}

/// Blocks for tens of milliseconds, and for longer with scripts that need large fonts.
pub fn render_pdf(document: &Document, files: &[EmbeddedFile]) -> anyhow::Result<Vec<u8>> {
    render_with_fonts(&SYSTEM_FONTS, document, files)
}

fn render_with_fonts(
    fonts: &FontIndex,
    document: &Document,
    files: &[EmbeddedFile],
) -> anyhow::Result<Vec<u8>> {
    let mut data = serde_json::to_value(document)?;
    // Typst searches every font for each character that none has, which can take many seconds.
    map_strings(&mut data, &|text| {
        escape_characters(&allow_breaks_at_spaces(text), |character| {
            !fonts.can_display(character)
        })
    });

    let mut layout_count = 0;
    loop {
        let world = TemplateWorld::new(fonts, build_inputs(&data, files));
        let layout: PagedDocument = typst::compile(&world).output.map_err(convert_diagnostics)?;
        layout_count += 1;

        let mut missing_clusters = BTreeSet::new();
        for page in layout.pages() {
            collect_missing_clusters(&page.frame, &mut missing_clusters);
        }
        if missing_clusters.is_empty() || layout_count == MAX_LAYOUT_COUNT {
            return typst_pdf::pdf(&layout, &PdfOptions::default()).map_err(convert_diagnostics);
        }
        map_strings(&mut data, &|text| escape_clusters(text, &missing_clusters));
    }
}

fn build_inputs(data: &Value, files: &[EmbeddedFile]) -> Dict {
    let files = files.iter().map(|file| {
        dict! {
            "name" => file.name.as_str(),
            "content_type" => file.content_type,
            "content" => Bytes::new(file.content.clone()),
        }
        .into_value()
    });
    dict! {
        "document" => Bytes::from_string(data.to_string()),
        "files" => files.collect::<Array>(),
    }
}

/// Finds the clusters that no single font covers, which were set as glyph 0, the empty box.
fn collect_missing_clusters(frame: &Frame, clusters: &mut BTreeSet<String>) {
    for (_, item) in frame.items() {
        match item {
            FrameItem::Group(group) => collect_missing_clusters(&group.frame, clusters),
            FrameItem::Text(run) => clusters.extend(
                run.glyphs
                    .iter()
                    .filter(|glyph| glyph.id == 0)
                    .filter_map(|glyph| run.text.get(glyph.range()).map(str::to_owned)),
            ),
            _ => {}
        }
    }
}

fn map_strings(value: &mut Value, transform: &impl Fn(&str) -> String) {
    match value {
        Value::String(text) => *text = transform(text),
        Value::Array(items) => items
            .iter_mut()
            .for_each(|item| map_strings(item, transform)),
        Value::Object(fields) => fields
            .values_mut()
            .for_each(|field| map_strings(field, transform)),
        _ => {}
    }
}

fn convert_diagnostics(diagnostics: EcoVec<SourceDiagnostic>) -> anyhow::Error {
    let messages: Vec<_> = diagnostics
        .iter()
        .map(|diagnostic| diagnostic.message.as_str())
        .collect();
    anyhow!("Typst failed: {}", messages.join("; "))
}

#[cfg(test)]
mod tests {
    use std::fs;
    use std::process::Command;

    use super::*;
    use crate::exports::pdf::{Chip, Tone};
    use crate::language::Language;

    #[test]
    fn machine_without_fonts_prints_code_points_for_what_the_built_in_ones_lack() {
        let document = Document {
            language: Language::En,
            label: String::new(),
            title: "Núñez 張".to_owned(),
            subtitle: String::new(),
            status: Chip {
                label: String::new(),
                tone: Tone::Neutral,
            },
            notices: Vec::new(),
            sections: Vec::new(),
            footer: String::new(),
        };
        let file = tempfile::NamedTempFile::new().unwrap();

        fs::write(
            &file,
            render_with_fonts(&FontIndex::new([]), &document, &[]).unwrap(),
        )
        .unwrap();

        let output = Command::new("pdftotext")
            .arg(file.path())
            .arg("-")
            .output()
            .unwrap();
        assert!(
            String::from_utf8(output.stdout)
                .unwrap()
                .contains("Núñez [U+5F35]")
        );
    }
}
