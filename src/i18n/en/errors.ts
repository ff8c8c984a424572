import type { ErrorCode, Schemas } from "@/api/types";

export const errors = {
  title: "That didn't load",
  offlineTitle: "No connection",
  codes: {
    offline: "You're offline — try again when connected.",
    timeout: "This is taking too long. Try again.",
    unknown: "Something went wrong. Try again.",

    session_invalid: "You were signed out. Sign in again to continue.",
    forbidden: "You can't do that on this agreement.",
    not_found: "We couldn't find that. It may have been deleted.",
    link_not_found: "This link no longer works. Ask the person who sent it for a new one.",
    validation_failed: "Some details need a fix. Check them and try again.",
    body_too_large: "That's too much text. Shorten it and try again.",
    request_timeout: "The connection stalled while sending. Try again.",
    rate_limited: "Too many tries for now. Wait a while and try again.",
    internal: "Something went wrong on our side. Try again.",

    code_invalid: "That code isn't right. Check the email and try again.",
    code_expired: "That code has expired. Ask for a new one.",
    code_locked: "Too many wrong tries. Ask for a new code.",
    code_cooldown: "We just sent a code. Wait a minute before asking for another.",
    mail_unavailable: "We couldn't send the email. Try again in a moment.",

    display_name_required: "Add your name in Settings first.",
    draft_conflict: "This draft changed on another device. Review it and try again.",
    draft_limit_reached: "You've reached the limit for drafts. Delete some to save more.",
    agreement_finalized: "This agreement is already finalized. Use Revise to change it.",
    agreement_not_finalized: "This is still a draft. Finalize it first.",
    agreement_cancelled: "This agreement was cancelled, so it can't change.",
    author_deleted: "The author deleted their account, so this record can't change.",
    version_conflict: "There's a newer version. Review it and try again.",
    version_limit_reached: "This agreement can't have more versions. Start a new one.",
    revision_unchanged: "Nothing has changed yet. Edit something first.",
    payee_required: "The person being paid needs to respond first.",

    content_hash_mismatch:
      "The terms changed since you opened them. Read them again before you respond.",
    already_confirmed: "You already confirmed this version.",
    already_declined: "You already declined this version. You can still confirm it.",
    author_cannot_respond:
      "You wrote this agreement, so you've already confirmed it. Send the link to the others.",
    slot_taken:
      "Someone already responded under this name. Pick another, or ask the author to reset it.",
    slot_email_mismatch:
      "This name is reserved for another email. Use that one, or ask the author to correct it.",
    email_holds_other_slot:
      "This email belongs to another name on this agreement. Pick that name, or use another email.",
    slot_reset_unavailable: "This can't be reset anymore. Use Revise to change who takes part.",
    not_a_participant:
      "This email hasn't responded to this agreement. Confirm it first, or try another email.",

    payment_unavailable: "Payments can't be recorded on this agreement right now.",
    payment_conflict: "This payment has changed. Review it and try again.",
    payment_limit_reached: "This agreement can't hold more payments.",
    payment_terms_locked: "The currency and who pays can't change while there are payments.",

    file_too_large: "This file is over 15 MB. Choose a smaller one.",
    file_type_unsupported: "Choose a PDF, or a JPEG, PNG or WebP photo.",
    attachment_conflict: "This file couldn't be added. Remove it and add it again.",
    storage_limit_reached: "Your account is out of space for files. Delete drafts you don't need.",
    disk_full: "We can't save this right now. Try again later.",

    drafting_unavailable: "AI drafting isn't available right now.",
    drafting_failed: "The AI couldn't write a draft from this text.",
  } satisfies Record<ErrorCode, string>,
  amount: {
    empty: "Enter the amount.",
    malformed: "Enter a number, like 750 or 15.38.",
    negative: "The amount can't be negative.",
    zero: "Enter an amount above zero.",
    decimalsNotAllowed: "%{currency} has no decimals. Enter a whole number.",
    tooManyDecimals: "That's too many decimals for %{currency}.",
    tooLarge: "The amount can be one million at most.",
  },
  fields: {
    required: "Fill this in.",
    invalid: "Check this and try again.",
    too_long: "This is too long. Shorten it.",
    too_many: "That's too many. Remove some.",
    duplicate: "This is already on the list.",
    email_invalid: "Enter an email like you@example.com.",
    contact_invalid: "Enter an email or a phone number.",
    contact_is_author: "That's your own email. Enter theirs.",
    handle_invalid: "This doesn't look right. Check it in your payment app.",
    participants_required: "Add at least one participant",
    amount_zero: "Enter an amount above zero.",
    amount_negative: "The amount can't be negative.",
    amount_too_large: "The amount can be one million at most.",
    amount_too_precise: "That's too many decimals for this currency.",
    allocations_exceed_amount: "The shares add up to more than the amount.",
    single_payee_required: "When you're the one paying, add just one person.",
    attachment_not_uploaded: "Wait for your files to finish uploading.",
  } satisfies Record<Schemas["FieldErrorCode"], string>,
};
