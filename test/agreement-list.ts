import { screen, within } from "@testing-library/react-native";

export function findRow(title: string): ReturnType<typeof screen.findByRole> {
  return within(screen.getByTestId("agreement-list")).findByRole("button", {
    name: new RegExp(`^${title},`),
  });
}
