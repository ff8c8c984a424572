use chrono::{DateTime, Locale, NaiveDate, Timelike, Utc};
use chrono_tz::{OffsetName, Tz};

use super::translate;
use crate::language::Language;

/// Formats a calendar date, as in `Feb 1, 2027` or `1 feb 2027`.
pub fn format_date(date: NaiveDate, language: Language) -> String {
    match language {
        Language::En => date.format_localized("%b %-d, %Y", Locale::en_US),
        Language::Es => date.format_localized("%-d %b %Y", Locale::es_MX),
    }
    .to_string()
}

/// Formats `timestamp` in `time_zone` and names the zone, as in `Jan 9, 2027 at 6:14 PM PST`.
pub fn format_timestamp(timestamp: DateTime<Utc>, time_zone: Tz, language: Language) -> String {
    let local_time = timestamp.with_timezone(&time_zone);
    let (is_pm, hour) = local_time.hour12();
    let period = translate(language, if is_pm { "format-pm" } else { "format-am" }, &[]);
    let zone = match local_time.offset().abbreviation() {
        Some(abbreviation) => abbreviation.to_owned(),
        None => local_time.format("UTC%:z").to_string(),
    };
    let date = format_date(local_time.date_naive(), language);
    let time = format!("{hour}:{:02} {period} {zone}", local_time.minute());
    translate(
        language,
        "format-timestamp",
        &[("date", &date), ("time", &time)],
    )
}

/// Formats a size in binary units, as in `212 KB` or `1.5 MB`.
pub fn format_file_size(size_bytes: i64) -> String {
    let kibibytes = (size_bytes as f64 / 1024.0).ceil();
    if kibibytes < 1024.0 {
        format!("{kibibytes} KB")
    } else {
        format!("{:.1} MB", kibibytes / 1024.0)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_in(time_zone: Tz, language: Language) -> String {
        format_timestamp("2027-01-10T02:14:00Z".parse().unwrap(), time_zone, language)
    }

    #[test]
    fn timestamp_is_local_and_names_its_zone() {
        let time_zone = Tz::America__Los_Angeles;
        assert_eq!(
            format_in(time_zone, Language::En),
            "Jan 9, 2027 at 6:14 PM PST"
        );
        assert_eq!(
            format_in(time_zone, Language::Es),
            "9 ene 2027, 6:14 p.m. PST"
        );
    }

    #[test]
    fn zone_without_an_abbreviation_is_named_by_its_offset() {
        let text = format_in(Tz::America__Argentina__Buenos_Aires, Language::En);
        assert_eq!(text, "Jan 9, 2027 at 11:14 PM UTC-03:00");
    }

    #[test]
    fn file_size_uses_the_nearest_unit() {
        assert_eq!(
            [1, 217_088, 1_572_864].map(format_file_size),
            ["1 KB", "212 KB", "1.5 MB"]
        );
    }
}
