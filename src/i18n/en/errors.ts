export const errors = {
  title: "That didn't load",
  offlineTitle: "No connection",
  codes: {
    offline: "You're offline — try again when connected.",
    timeout: "This is taking too long. Try again.",
    unknown: "Something went wrong. Try again.",
  },
  fields: {
    invalid: "Check this and try again.",
  },
};
