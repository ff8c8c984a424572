import { fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { toCalendarDate } from "@/lib/calendar-date";
import { finalizeAndRead, renderDraft } from "@test/editor";
import { pressControl } from "@test/user-steps";

test("a picked date reaches the record as that calendar date", async () => {
  const [app, session] = await renderDraft();
  await pressControl(/^Due date/);
  await pressControl("Pick a date");

  await fireEvent.changeText(screen.getByTestId("date-picker"), "2099-09-01");

  expect(screen.getByText("Tue, Sep 1, 2099")).toBeOnTheScreen();
  expect((await finalizeAndRead(app, session)).dueDate).toBe("2099-09-01");
});

test("a quick choice counts from today", async () => {
  const [app, session] = await renderDraft();
  const getNextWeek = (): string => toCalendarDate(addDays(new Date(), 7));
  const expectedAtStart = getNextWeek();
  await pressControl(/^Due date/);

  await pressControl("In a week", "radio");

  const { dueDate } = await finalizeAndRead(app, session);
  expect([expectedAtStart, getNextWeek()]).toContain(dueDate);
});
