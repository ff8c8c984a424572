export const photoDraft = {
  title: "Draft from photo",
  intro: {
    title: "Already agreed in a chat?",
    message: "Pick a screenshot and get a draft to review. The photo stays on your phone.",
    sample: {
      request: "Could you lend me $750?",
      offer: "Sure. Back by Feb 1?",
      acceptance: "Deal, thank you!",
    },
  },
  chooseScreenshot: "Choose a screenshot",
  takePhoto: "Take a photo",
  addScreenshot: "Add a screenshot",
  recognizing: { title: "Reading the text", message: "This happens on your phone." },
  noText: {
    title: "No text found",
    message: "Try a sharper photo, or type what was said.",
  },
  recognitionFailed: {
    title: "We couldn't read this photo",
    message: "Try another one, or type what was said.",
  },
  typeInstead: "Type it instead",
  speakers: { me: "Me", them: "Them" },
  text: {
    instructions: "Fix any mistakes, check who said what, and remove anything private.",
    label: "Conversation",
    placeholder: "Type or paste what was said",
    hint: "Only this text is sent for drafting, never the photo.",
    required: "Add some text first.",
    tooLong: "That's too long. Keep it within %{maxLength} characters.",
  },
  draft: "Draft",
  useText: "Use this text as it is",
  consent: {
    title: "Send this text to AI?",
    message:
      "To write the draft, Consta sends the text, not the photo, to an AI service that another company may run. We'll ask only once.",
    decline: "Not now",
    accept: "Send text",
  },
  discard: {
    title: "Discard this text?",
    message: "What you typed here isn't saved yet.",
  },
};
