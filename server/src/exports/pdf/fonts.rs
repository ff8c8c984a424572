//! The index of available fonts, built on the first render so that an idle server holds none.

use std::sync::LazyLock;

use typst::foundations::Bytes;
use typst::text::{Font, FontBook, FontInfo};
use typst::utils::LazyHash;
use typst_kit::fonts::{self, FontPath, FontSource};

pub static SYSTEM_FONTS: LazyLock<FontIndex> = LazyLock::new(|| FontIndex::new(fonts::system()));

pub struct FontIndex {
    pub book: LazyHash<FontBook>,
    sources: Vec<Box<dyn FontSource>>,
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
        Self {
            book: LazyHash::new(book),
            sources,
        }
    }

    pub fn load_font(&self, index: usize) -> Option<Font> {
        self.sources.get(index)?.load()
    }
}
