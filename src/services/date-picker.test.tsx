import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "./date-picker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

const PROPS = {
  value: "2027-09-01",
  locale: "en-US",
  accessibilityLabel: "Due date",
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

describe("DatePicker", () => {
  it("opens on the calendar date in local time, in the platform's style", async () => {
    await render(<DatePicker {...PROPS} />);

    expect(screen.getByLabelText("Due date").props).toMatchObject({
      value: new Date(2027, 8, 1),
      display: Platform.OS === "ios" ? "inline" : "default",
    });
  });

  it.each([0, 23])("reports the local calendar date of a selection at hour %i", async (hour) => {
    await render(<DatePicker {...PROPS} />);

    await fireEvent(
      screen.getByLabelText("Due date"),
      "valueChange",
      {},
      new Date(2027, 8, 2, hour),
    );

    expect(PROPS.onSelect).toHaveBeenLastCalledWith("2027-09-02");
  });

  it("keeps its native handlers across renders and calls the latest callback", async () => {
    const onDismiss = jest.fn();
    await render(<DatePicker {...PROPS} />);
    const firstHandler = screen.getByLabelText("Due date").props.onDismiss;

    await screen.rerender(<DatePicker {...PROPS} onDismiss={onDismiss} />);
    await fireEvent(screen.getByLabelText("Due date"), "dismiss");

    expect(screen.getByLabelText("Due date").props.onDismiss).toBe(firstHandler);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
