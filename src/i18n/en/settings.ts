export const settings = {
  sections: { preferences: "Preferences", data: "Your data" },
  followSystem: "System",
  saved: "Saved",
  language: { label: "Language" },
  appearance: { label: "Appearance", light: "Light", dark: "Dark" },
  reminders: { label: "Reminders", description: "An email when your payment is due" },
  name: {
    label: "Display name",
    hint: "Agreements you already finalized keep the name they were made with.",
  },
  handles: {
    label: "Payment methods",
    none: "None",
    message:
      "These are filled in for you on new agreements where you get paid. Anyone with the agreement's link sees them.",
  },
  export: {
    label: "Export my data",
    description: "Profile, drafts, records and files",
    failed: "The export didn't finish. Try again.",
  },
  deleteAccount: {
    label: "Delete account",
    title: "Delete your account?",
    message:
      "Your profile, drafts and email address are removed for good, along with agreements that nobody else holds.\n\nThe others in your agreements keep their record: the terms, payment methods, files, your name and when you confirmed.",
    done: "Your account was deleted",
  },
  about: {
    label: "About and privacy",
    version: "Version %{version}",
    purpose: {
      title: "What Consta is",
      text: "A plain record of who agreed to what, and when. It is not legal advice, and it never moves money.",
    },
    stored: {
      title: "What is stored",
      text: "Your email, name, language, time zone and payment methods. Your agreements, with their files, responses and payments, and the contacts you type. There are no ads and no tracking.",
    },
    visibility: {
      title: "Who sees it",
      text: "Only you see your drafts and the contacts you type. Anyone with a link sees its terms, payment methods, files, names and who confirmed. People who responded also see each other's verified emails.",
    },
    drafting: {
      title: "Draft from photo",
      text: "The photo is read on this phone. Only the text goes to the AI service, and only after you agree.",
    },
    deletion: {
      title: "If you delete your account",
      text: "Your profile, drafts and email are removed. The others keep the records you share, with your name and the times.",
    },
    privacyPage: "Read the privacy page",
  },
};
