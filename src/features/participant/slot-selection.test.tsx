import { screen } from "@testing-library/react-native";

import { GROUP_NAMES, respondAsNewUser } from "@test/agreements";
import { createReaderSession, enterCode, enterEmail, openNewLink } from "@test/participant";
import { server } from "@test/render-app";
import { pressButton } from "@test/user-steps";

test("a name must be picked first", async () => {
  const { app } = await openNewLink({ participants: GROUP_NAMES }, await createReaderSession());
  expect(screen.getByRole("heading", { name: "Which one are you?" })).toBeOnTheScreen();

  await pressButton(app, "Confirm");

  expect(screen.getByText("Pick your name first.")).toBeOnTheScreen();
});

test("picking a name fills it in and shows that person's allocation", async () => {
  const { app } = await openNewLink({ participants: GROUP_NAMES, amountMinor: 48_000 });

  await app.user.press(screen.getByRole("radio", { name: /Jo Walker/ }));

  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Jo Walker");
  expect(screen.getByText("You pay Maya Chen").parent).toHaveTextContent(/\$160\.00/);
});

test("the last open slot does not replace one that someone else just took", async () => {
  const content = { participants: ["Jo Walker", "Sam Kim"] };
  const { app, agreement } = await openNewLink(content);
  await app.user.press(screen.getByRole("radio", { name: /Jo Walker/ }));
  await enterCode(app, await enterEmail(app));
  await respondAsNewUser(server, agreement);

  await pressButton(app, "Confirm as Jo Walker");

  expect(await screen.findByText(/^Someone already responded under this name/)).toBeOnTheScreen();
  expect(await screen.findByRole("radio", { name: /Sam Kim/, checked: false })).toBeOnTheScreen();
});
