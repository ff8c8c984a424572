import { en } from "./en";
import { es } from "./es";
import { createTranslation } from "./translation";

function listMessages(messages: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

function mapPlaceholders(messages: object): Record<string, Set<string>> {
  // A singular form may spell its count out in one language only.
  const entries = listMessages(messages).filter(([key]) => !key.endsWith(".one"));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]));
}

test("both languages use the same placeholders in each message", () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test.each([
  [["es", "en"], "es"],
  [["fr", "es"], "es"],
  [["fr"], "en"],
  [[], "en"],
])("System with the device languages %j resolves to %s", (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode, regionCode: null }));

  expect(createTranslation("system", locales).language).toBe(expectedLanguage);
});

test("the formatting locale joins the chosen language and the device region", () => {
  expect(createTranslation("es", [{ languageCode: "en", regionCode: "US" }]).locale).toBe("es-US");
});

test.each([
  [1, "1 borrador está"],
  [2, "2 borradores están"],
])("a count of %i selects its plural form", (count, expectedText) => {
  const { t } = createTranslation("es", []);

  expect(t("auth.signOut.unsyncedMessage", { count })).toContain(expectedText);
});

test("a value with replacement patterns stays as it was typed", () => {
  const { t } = createTranslation("en", []);

  expect(t("common.removeItem", { name: "$& $1 $$ %{name}" })).toBe("Remove $& $1 $$ %{name}");
});

test("a value that looks like a placeholder is inserted as plain text", () => {
  const { t } = createTranslation("en", []);

  expect(t("templates.list", { others: "$& %{last}", last: "Jo" })).toBe("$& %{last} and Jo");
});

test("a sentence that starts with an Arabic name stays left to right", () => {
  const { t } = createTranslation("en", []);

  expect(t("detail.people.justConfirmed", { name: "محمد" })).toBe("\u200Eمحمد confirmed");
});
