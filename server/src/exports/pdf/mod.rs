//! Lays out a `Document` with Typst. This module knows nothing of agreements.

mod document;
mod fonts;
mod render;
mod text;
mod world;

pub use document::{Chip, Document, Fact, Row, Section, SectionContent, Tone};
pub use render::{EmbeddedFile, render_pdf};
pub use text::split_lines;
