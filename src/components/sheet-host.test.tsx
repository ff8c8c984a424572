import { render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Text } from "react-native";

import { SheetHost, useSheetRegistration } from "./sheet-host";

function RegisteredSheet(): null {
  useSheetRegistration(true);
  return null;
}

function Host({ sheetCount }: { sheetCount: number }): ReactElement {
  return (
    <SheetHost>
      <Text>Content</Text>
      {Array.from({ length: sheetCount }, (_, index) => (
        <RegisteredSheet key={index} />
      ))}
    </SheetHost>
  );
}

test("hides its content from screen readers while one of two sheets is still open", async () => {
  await render(<Host sheetCount={2} />);

  await screen.rerender(<Host sheetCount={1} />);

  expect(screen.queryByText("Content")).toBeNull();
});

test("exposes its content again after the last sheet closes", async () => {
  await render(<Host sheetCount={1} />);

  await screen.rerender(<Host sheetCount={0} />);

  expect(screen.getByText("Content")).toBeOnTheScreen();
});
