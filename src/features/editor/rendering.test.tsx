import { waitFor } from "@testing-library/react-native";

import type { TextProps } from "@/components";
import { saveDraft } from "@test/agreements";
import { fillField, renderEditor } from "@test/editor";
import { setOnline } from "@test/network";
import { server } from "@test/render-app";

// Every field, chip, row and button renders a `Text`, so its renders stand for theirs.
const mockRenderedTexts: unknown[] = [];
jest.mock("@/components/text", () => {
  const actual = jest.requireActual("@/components/text");
  return {
    ...actual,
    Text(props: TextProps) {
      mockRenderedTexts.push(props.children);
      return actual.Text(props);
    },
  };
});

test.each(["Title", "What was agreed"])(
  "a keystroke in %s of a full Editor renders only that field",
  async (label) => {
    const session = await server.createSession();
    const { id } = await saveDraft(server, session, {
      body: "Everyone pays their part. ".repeat(190),
      participants: Array.from({ length: 20 }, (_, index) => `Person ${index + 1}`),
      amountMinor: 100_000,
      dueDate: "2099-09-01",
      handles: { venmo: "maya-chen", zelle: "maya@example.com" },
    });
    const app = await renderEditor(session, `?id=${id}`);
    // No response may arrive during the keystroke.
    await setOnline(false);
    await waitFor(() => expect(app.api.queryClient.isFetching()).toBe(0));
    await fillField(label, "Ren");
    mockRenderedTexts.length = 0;

    await fillField(label, "Rent");

    expect([...new Set(mockRenderedTexts)]).toEqual([label]);
  },
);
