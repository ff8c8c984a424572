import { createTranslation } from "./translation";

test("keeps a sentence left to right when it starts with an Arabic name", () => {
  const { t } = createTranslation("en", []);

  expect(t("detail.people.justConfirmed", { name: "محمد" })).toBe("\u200Eمحمد confirmed");
});
