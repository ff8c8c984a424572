use std::collections::HashMap;
use std::sync::{LazyLock, Mutex};

use typst::diag::{FileError, FileResult};
use typst::foundations::{Bytes, Datetime, Dict, Duration};
use typst::syntax::{FileId, Source};
use typst::text::{Font, FontBook};
use typst::utils::LazyHash;
use typst::{Library, LibraryExt, World};

use super::fonts::FontIndex;

static TEMPLATE: LazyLock<Source> =
    LazyLock::new(|| Source::detached(include_str!("../../../templates/pdf/record.typ")));

/// What one compilation can reach: the template, its inputs and fonts, and no other file.
pub struct TemplateWorld<'a> {
    library: LazyHash<Library>,
    font_index: &'a FontIndex,
    /// Not kept between renders, because one CJK font takes 20 MB.
    loaded_fonts: Mutex<HashMap<usize, Option<Font>>>,
}

impl<'a> TemplateWorld<'a> {
    pub fn new(font_index: &'a FontIndex, inputs: Dict) -> Self {
        Self {
            library: LazyHash::new(Library::builder().with_inputs(inputs).build()),
            font_index,
            loaded_fonts: Mutex::default(),
        }
    }
}

impl Drop for TemplateWorld<'_> {
    /// Typst memoizes in a global cache, which would keep the record's text and fonts in memory.
    fn drop(&mut self) {
        typst::comemo::evict(0);
    }
}

impl World for TemplateWorld<'_> {
    fn library(&self) -> &LazyHash<Library> {
        &self.library
    }

    fn book(&self) -> &LazyHash<FontBook> {
        &self.font_index.book
    }

    fn main(&self) -> FileId {
        TEMPLATE.id()
    }

    fn source(&self, id: FileId) -> FileResult<Source> {
        (id == TEMPLATE.id())
            .then(|| TEMPLATE.clone())
            .ok_or(FileError::AccessDenied)
    }

    fn file(&self, _: FileId) -> FileResult<Bytes> {
        Err(FileError::AccessDenied)
    }

    fn font(&self, index: usize) -> Option<Font> {
        let mut fonts = self.loaded_fonts.lock().ok()?;
        fonts
            .entry(index)
            .or_insert_with(|| self.font_index.load_font(index))
            .clone()
    }

    fn today(&self, _: Option<Duration>) -> Option<Datetime> {
        None
    }
}
