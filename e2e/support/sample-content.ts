import type { ContentOverrides } from "@test/agreements";

export const LOAN = {
  title: "Car repair loan",
  body: "I lend Diego the money for the new clutch. He pays it back by February 1, no interest.",
  amountMinor: 75_000,
  dueDate: "2027-02-01",
  handles: { venmo: "maya-chen", zelle: "maya@example.com" },
} satisfies ContentOverrides;

export const SHARED_BILL = {
  title: "Cabin weekend",
  body: "I booked the cabin for January 15–17. Each of you pays me back $160.",
  amountMinor: 48_000,
  dueDate: "2027-01-22",
  handles: { venmo: "maya-chen" },
  participants: ["Ana Núñez", "Jo Walker", "Sam Kim"],
} satisfies ContentOverrides;

export const LONGEST_NAME =
  "María de los Ángeles Fernández de la Torre y Villaseñor Hernández-Quintanilla";

export const LONGEST_CONTENT = {
  title:
    "Renovation of the shared kitchen, the upstairs bathroom and the garden wall that faces the street, in three stages",
  body: `See https://example.com/${"quote".repeat(20)}\n\n${"We split the cost of each stage. ".repeat(8)}`,
  amountMinor: 100_000_000,
  currency: "MXN",
  dueDate: "2031-09-30",
  handles: { mercadoPago: "https://link.mercadopago.com.mx/mayachenrenovaciones" },
  participants: [
    LONGEST_NAME,
    { name: "張偉", contact: "a.very.long.address.for.a.narrow.screen@subdomain.example.com" },
    "محمد",
  ],
} satisfies ContentOverrides;
