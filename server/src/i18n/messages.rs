use std::collections::HashMap;
use std::fmt;

use fluent_templates::fluent_bundle::FluentValue;
use fluent_templates::{LanguageIdentifier, langid, static_loader};

use crate::language::Language;

static_loader! {
    static LOCALES = {
        locales: "./locales",
        fallback_language: "en",
        // Isolation marks would end up in subjects, plain-text mail and copied text.
        customise: |bundle| bundle.set_use_isolating(false),
    };
}

/// A value of a message's variable. Integers select plural forms.
pub trait Argument {
    fn to_fluent_value(&self) -> FluentValue<'static>;
}

macro_rules! implement_argument {
    ($($value_type:ty),*) => {$(
        impl Argument for $value_type {
            fn to_fluent_value(&self) -> FluentValue<'static> {
                self.to_owned().into()
            }
        }
    )*};
}

implement_argument!(str, String, i32, i64, u32, u64, usize);

impl<T: Argument + ?Sized> Argument for &T {
    fn to_fluent_value(&self) -> FluentValue<'static> {
        (**self).to_fluent_value()
    }
}

/// Returns the plain, unescaped text of the message `key`.
pub fn translate(language: Language, key: &str, arguments: &[(&str, &dyn Argument)]) -> String {
    let message = Message::new(language, key);
    arguments
        .iter()
        .fold(message, |message, (name, value)| message.with(name, value))
        .render()
}

/// The form for templates, which add each argument with `with` and then print it.
pub struct Message<'a> {
    language: Language,
    key: &'a str,
    arguments: HashMap<&'a str, FluentValue<'static>>,
}

impl<'a> Message<'a> {
    pub fn new(language: Language, key: &'a str) -> Self {
        Self {
            language,
            key,
            arguments: HashMap::new(),
        }
    }

    pub fn with(mut self, name: &'a str, value: impl Argument) -> Self {
        self.arguments.insert(name, value.to_fluent_value());
        self
    }

    /// A missing message or argument panics in a debug build, so that tests find it.
    fn render(&self) -> String {
        let Self {
            language,
            key,
            arguments,
        } = self;
        LOCALES
            .lookup_single_language(&get_locale(*language), key, Some(arguments))
            .unwrap_or_else(|error| {
                tracing::error!(key, ?language, %error, "translation failed");
                debug_assert!(
                    false,
                    "translation of {key} into {language:?} failed: {error}"
                );
                (*key).to_owned()
            })
    }
}

impl fmt::Display for Message<'_> {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.render())
    }
}

fn get_locale(language: Language) -> LanguageIdentifier {
    match language {
        Language::En => langid!("en"),
        Language::Es => langid!("es"),
    }
}

#[cfg(test)]
mod tests {
    use std::collections::{BTreeMap, BTreeSet};
    use std::fs;

    use askama::Template;

    use super::*;

    /// Maps each message key of `language` to the variables that the message uses.
    fn read_messages(language: Language) -> BTreeMap<String, BTreeSet<String>> {
        let directory = format!("{}/locales/{}", env!("CARGO_MANIFEST_DIR"), language.code());
        let mut messages = BTreeMap::<String, BTreeSet<String>>::new();
        let mut key = String::new();
        for entry in fs::read_dir(directory).unwrap() {
            let source = fs::read_to_string(entry.unwrap().path()).unwrap();
            for line in source.lines().filter(|line| !line.starts_with('#')) {
                if line.starts_with(char::is_alphabetic) {
                    key = line.split('=').next().unwrap().trim().to_owned();
                }
                let variables = line.split('$').skip(1).map(|rest| {
                    rest.chars()
                        .take_while(char::is_ascii_alphabetic)
                        .collect::<String>()
                });
                messages.entry(key.clone()).or_default().extend(variables);
            }
        }
        messages
    }

    #[test]
    fn both_languages_hold_the_same_keys_and_variables() {
        let english: BTreeSet<_> = read_messages(Language::En).into_iter().collect();
        let spanish: BTreeSet<_> = read_messages(Language::Es).into_iter().collect();
        let differences: Vec<_> = english.symmetric_difference(&spanish).collect();
        assert!(differences.is_empty(), "{differences:?}");
    }

    #[test]
    fn arguments_appear_without_isolation_marks() {
        let text = translate(
            Language::Es,
            "format-timestamp",
            &[("date", &"محمد"), ("time", &6)],
        );
        assert_eq!(text, "محمد, 6");
    }

    #[test]
    fn templates_escape_arguments() {
        #[derive(Template)]
        #[template(ext = "html", source = "{{ message }}")]
        struct Page<'a> {
            message: Message<'a>,
        }
        let message = Message::new(Language::En, "format-timestamp");

        let page = Page {
            message: message.with("date", "<b>").with("time", 6),
        };

        assert_eq!(page.render().unwrap(), "&#60;b&#62; at 6");
    }
}
