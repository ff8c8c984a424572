export const participant = {
  otherLanguage: "Español",
  invitation: "%{name} asks you to confirm",
  writtenBy: "Written by %{name}",
  allConfirmed: "Everyone has confirmed this agreement.",
  amount: { total: "Total", participants: "You pay %{name}", author: "%{name} pays you" },
  due: "Due",
  confirm: "Confirm",
  confirmAs: "Confirm as %{name}",
  acknowledgeRevision: "I've read the changes",
  snapshotMismatch:
    "These terms don't match their fingerprint, so nothing was confirmed. Open the link again, and tell the author if it keeps happening.",
  slots: { title: "Which one are you?", required: "Pick your name first." },
  email: {
    label: "Your email",
    hint: "We send a 6-digit code. Then you confirm or decline.",
    reservedHint: "Use your email %{emailHint}. We send it a 6-digit code.",
    signedIn: "You're signed in as %{email}, so you don't need a code.",
    useAccount: "Use my account instead",
  },
  code: { sent: "We sent it to %{email}. It works for 10 minutes." },
  decline: {
    title: "Decline or ask for a change",
    reason: "Reason (optional)",
    placeholder: "What would you change?",
    hint: "%{name} and anyone else who responds can read it. You can still confirm later.",
    submit: "Decline as %{name}",
  },
  receipt: {
    confirmed: { title: "It's on record", message: "You confirmed on %{date} at %{time}." },
    declined: {
      title: "Your response is on record",
      message: "You declined on %{date} at %{time}.",
    },
    copySent: "A copy is on its way to your email.",
    reconsider: "Changed your mind? Confirm it",
  },
  recovery: {
    responded: {
      title: "Already responded?",
      message: "Enter the email you responded with, and we'll bring your record to this phone.",
    },
    paid: {
      title: "I've paid",
      message:
        "Enter the email you responded with, so we know whose payment it is. If you haven't responded yet, do that first.",
    },
    submit: "Open my record",
  },
  deadLink: {
    title: "This link no longer works",
    message:
      "Ask the person who sent it for a new one. If you already responded, your record is in your email.",
  },
};
