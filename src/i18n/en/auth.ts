export const auth = {
  welcome: {
    title: "Say it once.\nKeep it on record.",
    message:
      "Write down what you agreed and send a link. They confirm without installing anything.",
    emailLabel: "Email",
    emailPlaceholder: "you@example.com",
    sendCode: "Send me a code",
  },
  illustration: {
    title: "Car repair loan",
    amount: "$750.00",
    participant: "Diego",
    firstTime: "Jan 9, 6:12 PM",
    secondTime: "Jan 9, 6:14 PM",
  },
  code: {
    title: "Check your email",
    message: "We sent a code to %{email}.",
    hint: "It works for 10 minutes. Can't find it? Look in spam.",
    incomplete: "Enter all 6 digits.",
    resend: "Send a new code",
    resendIn: "You can ask for a new code in %{seconds} s",
    resent: "New code sent",
  },
  name: {
    title: "What's your name?",
    message: "People see it on the agreements you send and confirm.",
    label: "Your name",
    placeholder: "First and last name",
    required: "Enter your name.",
    tooLong: "Use %{limit} characters or fewer.",
    useOtherEmail: "Use another email",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "Your agreements stay in your account. Sign in again to see them.",
    unsyncedMessage: {
      one: "%{count} draft is only on this phone and will be lost. Connect to the internet first to keep it.",
      other:
        "%{count} drafts are only on this phone and will be lost. Connect to the internet first to keep them.",
    },
  },
};
