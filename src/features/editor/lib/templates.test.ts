import type { User } from "@/api";
import {
  createEmptyValues,
  createParticipant,
  TEMPLATE_IDS,
  type DraftValues,
} from "@/features/drafts/lib/draft-values";
import { createTranslation, type Language } from "@/i18n/translation";

import { generateTemplateText } from "./templates";

function generateText(language: Language, changes: Partial<DraftValues>): DraftValues["generated"] {
  const values = { ...createEmptyValues({ defaultHandles: {} } as User), currency: "USD" };
  const translation = createTranslation(language, [{ languageCode: language, regionCode: "MX" }]);
  return generateTemplateText({ ...values, ...changes }, translation);
}

const createParticipants = (...names: string[]): DraftValues["participants"] =>
  names.map((name) => createParticipant(name));

describe.each(["en", "es"] as const)("in %s", (language) => {
  const cases = TEMPLATE_IDS.flatMap((templateId) =>
    (["participants", "author"] as const).map((payer) => ({ templateId, payer })),
  );

  test.each(cases)("an empty $templateId paid by $payer has no gap or placeholder", (values) => {
    const { title, body } = generateText(language, values);

    expect(title).not.toBe("");
    expect(body).not.toMatch(/[%[\]{}_]| {2}| [.,]|undefined|null/);
  });

  test.each(cases)("a filled $templateId paid by $payer states every detail", (values) => {
    const { body } = generateText(language, {
      ...values,
      subject: "Camera",
      participants: createParticipants("Diego"),
      amountText: "750",
      dueDate: "2027-09-01",
    });

    const date = language === "en" ? "September 1, 2027" : "1 de septiembre de 2027";
    for (const detail of ["Diego", "750.00 USD", date]) expect(body).toContain(detail);
  });
});

test("a shared bill lists every part, the author's included", () => {
  const { body } = generateText("en", {
    templateId: "sharedBill",
    subject: "Cabin",
    participants: createParticipants("Ana", "Jo"),
    amountText: "100",
    isAuthorInSplit: true,
  });

  expect(body).toMatch(/\n\nAna: \$33\.34 USD\nJo: \$33\.33 USD\nMy own share: \$33\.33 USD$/);
});

test("Spanish joins names with e before the sound i", () => {
  const participants = createParticipants("Ana", "Jo", "Inés");

  expect(generateText("es", { templateId: "loan", participants }).title).toBe(
    "Préstamo a Ana, Jo e Inés",
  );
});
