import { mergeDrafts, type ListItem } from "./list-item";

function createItem(id: string, title: string): ListItem {
  return { id, title } as ListItem;
}

test("puts local drafts first, in place of the server's copies", () => {
  const localDrafts = [createItem("b", "Edited offline")];
  const serverItems = [createItem("a", "Guitar"), createItem("b", "Before the edit")];

  const titles = mergeDrafts(localDrafts, serverItems).map(({ title }) => title);

  expect(titles).toEqual(["Edited offline", "Guitar"]);
});
