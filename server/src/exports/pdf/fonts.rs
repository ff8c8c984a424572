//! The index of available fonts, built on the first render so that an idle server holds none.

use std::sync::LazyLock;

use typst::foundations::Bytes;
use typst::text::{Font, FontBook, FontInfo, is_default_ignorable};
use typst::utils::LazyHash;
use typst_kit::fonts::{self, FontPath, FontSource};

pub static SYSTEM_FONTS: LazyLock<FontIndex> = LazyLock::new(|| FontIndex::new(fonts::system()));

pub struct FontIndex {
    pub book: LazyHash<FontBook>,
    sources: Vec<Box<dyn FontSource>>,
    /// Whether some font has each code point. Asking `book` scans every font's ranges.
    coverage: Vec<bool>,
}

impl FontIndex {
    /// Adds built-in fonts to `installed_fonts`, so that a machine with none still renders.
    pub fn new(installed_fonts: impl IntoIterator<Item = (FontPath, FontInfo)>) -> Self {
        let mut book = FontBook::new();
        let mut sources = Vec::<Box<dyn FontSource>>::new();
        for data in [
            dejavu::sans::regular(),
            dejavu::sans::bold(),
            dejavu::sans_mono::regular(),
        ] {
            for font in Font::iter(Bytes::new(data)) {
                book.push(font.info().clone());
                sources.push(Box::new(font));
            }
        }
        for (path, info) in installed_fonts {
            book.push(info);
            sources.push(Box::new(path));
        }
        let mut coverage = vec![false; char::MAX as usize + 1];
        for info in (0..sources.len()).filter_map(|index| book.info(index)) {
            for character in info.coverage.iter().filter_map(char::from_u32) {
                coverage[character as usize] = true;
            }
        }
        Self {
            book: LazyHash::new(book),
            sources,
            coverage,
        }
    }

    /// Whether `character` has a glyph in some font, or needs none.
    pub fn can_display(&self, character: char) -> bool {
        self.coverage[character as usize]
            || character.is_whitespace()
            || is_default_ignorable(character)
    }

    pub fn load_font(&self, index: usize) -> Option<Font> {
        self.sources.get(index)?.load()
    }
}
