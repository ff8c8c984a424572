import { getInitials } from "./text";

test.each([
  ["Diego Ramos", "DR"],
  ["ana maría núñez", "AN"],
  ["張偉", "張"],
  ["Núñez 🤝", "N"],
  ["🤝", ""],
])("the initials of %s are %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
