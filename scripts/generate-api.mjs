// Writes the app's API types and shared constants from the files that the server generates.
import { copyFile, writeFile } from "node:fs/promises";

import openapiTypescript, { astToString, COMMENT_HEADER } from "openapi-typescript";

const repositoryUrl = new URL("..", import.meta.url);

const schema = await openapiTypescript(new URL("server/openapi.json", repositoryUrl), {
  // A request field with a default may be left out.
  defaultNonNullable: false,
});
await writeFile(
  new URL("src/api/schema.d.ts", repositoryUrl),
  COMMENT_HEADER + astToString(schema),
);
await copyFile(
  new URL("server/constants.json", repositoryUrl),
  new URL("src/api/constants.json", repositoryUrl),
);
