import { matchesQuery } from "./match-query";

test.each([
  ["nunez PRESTAMO", true],
  ["prés", true],
  ["", true],
  ["prestamo diego", false],
])("the query %p matches: %p", (query, expected) => {
  expect(matchesQuery("Préstamo\nAna Núñez", query)).toBe(expected);
});
