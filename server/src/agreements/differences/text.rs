use std::mem::take;
use std::time::Duration;

use serde::Serialize;
use similar::{ChangeTag, TextDiff};
use utoipa::ToSchema;

/// Past this, the comparison of two unrelated texts stays correct but marks larger runs as changed.
const TEXT_DIFF_TIMEOUT: Duration = Duration::from_millis(20);

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
pub struct TextSegment {
    pub kind: SegmentKind,
    pub text: String,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum SegmentKind {
    Unchanged,
    Removed,
    Added,
}

/// Returns `None` for equal texts.
pub fn compare_text(before: &str, after: &str) -> Option<Vec<TextSegment>> {
    if before == after {
        return None;
    }
    let diff = TextDiff::configure()
        .timeout(TEXT_DIFF_TIMEOUT)
        .diff_unicode_words(before, after);
    let changes: Vec<_> = diff.iter_all_changes().collect();
    let mut segments = Vec::new();
    let (mut removed, mut added) = (String::new(), String::new());
    for (index, change) in changes.iter().enumerate() {
        let word = change.value();
        // A space between two changed words joins them, so that a phrase is replaced as a whole.
        let joins_changes = word == " "
            && !(removed.is_empty() && added.is_empty())
            && changes
                .get(index + 1)
                .is_some_and(|next| next.tag() != ChangeTag::Equal);
        match change.tag() {
            ChangeTag::Delete => removed.push_str(word),
            ChangeTag::Insert => added.push_str(word),
            ChangeTag::Equal if joins_changes => {
                removed.push_str(word);
                added.push_str(word);
            }
            ChangeTag::Equal => {
                append_text(&mut segments, SegmentKind::Removed, &take(&mut removed));
                append_text(&mut segments, SegmentKind::Added, &take(&mut added));
                append_text(&mut segments, SegmentKind::Unchanged, word);
            }
        }
    }
    append_text(&mut segments, SegmentKind::Removed, &removed);
    append_text(&mut segments, SegmentKind::Added, &added);
    Some(segments)
}

fn append_text(segments: &mut Vec<TextSegment>, kind: SegmentKind, text: &str) {
    match segments.last_mut() {
        _ if text.is_empty() => {}
        Some(segment) if segment.kind == kind => segment.text.push_str(text),
        _ => segments.push(TextSegment {
            kind,
            text: text.to_owned(),
        }),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn join_without(segments: &[TextSegment], excluded_kind: SegmentKind) -> String {
        let included = segments
            .iter()
            .filter(|segment| segment.kind != excluded_kind);
        included.map(|segment| segment.text.as_str()).collect()
    }

    #[test]
    fn neighboring_changed_words_are_one_phrase() {
        let segments = compare_text("Pay by February 1.", "Pay by March 15.").unwrap();

        let texts: Vec<_> = segments.iter().map(|segment| &segment.text).collect();
        assert_eq!(texts, ["Pay by ", "February 1", "March 15", "."]);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn segments_rebuild_both_texts(before in "[a-cñ張 \n.]{0,40}", after in "[a-cñ張 \n.]{0,40}") {
            prop_assume!(before != after);
            let segments = compare_text(&before, &after).unwrap();
            prop_assert_eq!(join_without(&segments, SegmentKind::Added), before);
            prop_assert_eq!(join_without(&segments, SegmentKind::Removed), after);
        }
    }
}
