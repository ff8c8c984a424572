export const editor = {
  conflictCopy:
    "This draft was changed, finalized or deleted somewhere else, so your edits are now a separate draft.",
  deletion: {
    action: "Delete draft",
    title: "Delete this draft?",
    message: "Its text and files will be gone for good.",
    done: "Draft deleted",
  },
  handles: {
    unsupportedCurrency: "%{provider} doesn't take %{currency}, so the amount won't be filled in.",
    venmo: {
      placeholder: "@username or profile link",
      invalid: "Enter a Venmo username (5 to 30 characters) or profile link.",
    },
    paypal: {
      placeholder: "PayPal.Me name, link or email",
      invalid: "Enter a PayPal.Me name or link, or a PayPal email.",
    },
    mercadoPago: {
      placeholder: "Link, alias, CVU or CLABE",
      invalid: "Enter a Mercado Pago link, an alias, a CVU or a CLABE.",
    },
    zelle: {
      placeholder: "Email or US phone number",
      invalid: "Enter the email or US phone number used with Zelle.",
    },
  },
};
