import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "./date-picker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

const PROPS = {
  value: "2027-09-01",
  locale: "en-US",
  accessibilityLabel: "Due date",
  confirmLabel: "Done",
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

async function changeDate(date: Date): Promise<void> {
  await fireEvent(screen.getByLabelText("Due date"), "valueChange", {}, date);
}

afterEach(() => {
  jest.restoreAllMocks();
  PROPS.onSelect.mockClear();
});

test("it opens on the calendar date in local time", async () => {
  await render(<DatePicker {...PROPS} />);

  expect(screen.getByLabelText("Due date")).toHaveProp("value", new Date(2027, 8, 1));
});

describe("on iOS", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "ios"));

  test("only the date that is shown when Done is pressed is reported", async () => {
    await render(<DatePicker {...PROPS} />);
    await changeDate(new Date(2027, 9, 1));
    await changeDate(new Date(2027, 9, 15));

    await fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(PROPS.onSelect.mock.calls).toEqual([["2027-10-15"]]);
  });
});

describe("on Android", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

  test.each([0, 23])("a selection at hour %i is reported as its local date", async (hour) => {
    await render(<DatePicker {...PROPS} />);

    await changeDate(new Date(2027, 8, 2, hour));

    expect(PROPS.onSelect).toHaveBeenCalledWith("2027-09-02");
  });

  test("the native handlers stay the same across renders and call the latest callback", async () => {
    const onDismiss = jest.fn();
    await render(<DatePicker {...PROPS} />);
    const firstHandler = screen.getByLabelText("Due date").props.onDismiss;

    await screen.rerender(<DatePicker {...PROPS} onDismiss={onDismiss} />);
    await fireEvent(screen.getByLabelText("Due date"), "dismiss");

    expect(screen.getByLabelText("Due date").props.onDismiss).toBe(firstHandler);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
