// Writes screenshots/index.html: one row per screen, one column per language, theme and width.
import { readdir, writeFile } from "node:fs/promises";

const directoryUrl = new URL("../screenshots/", import.meta.url);

const fileNames = (await readdir(directoryUrl)).filter((name) => name.endsWith(".png")).sort();
const fileNamesByScreen = Map.groupBy(fileNames, (name) => name.split(".")[0]);

function renderFigure(fileName) {
  const [, variant] = fileName.split(".");
  return `<a href="${fileName}">${variant}<img src="${fileName}" alt="" loading="lazy"></a>`;
}

const sections = [...fileNamesByScreen].map(
  ([screen, names]) => `<h2>${screen}</h2><div>${names.map(renderFigure).join("")}</div>`,
);

await writeFile(
  new URL("index.html", directoryUrl),
  `<!doctype html>
<meta charset="utf-8">
<title>Consta screenshots</title>
<style>
  body { margin: 24px; background: #dcd9d0; font-family: system-ui, sans-serif; }
  div { display: flex; gap: 12px; overflow-x: auto; }
  img { display: block; width: 220px; margin-top: 4px; border-radius: 12px; }
</style>
${sections.join("\n")}
`,
);
