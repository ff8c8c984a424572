const fs = require("node:fs");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

const PAGE_DIRECTORY = path.join(
  path.dirname(require.resolve("../package.json")),
  "assets/pdf-viewer",
);
const PDFJS_DIRECTORY = path.dirname(require.resolve("pdfjs-dist/package.json"));

// Source in pdfjs-dist, then destination. The scripts become `.js` because Android derives an
// asset's media type from its extension, and older releases do not know `.mjs`.
const PDFJS_FILES = [
  ["legacy/build/pdf.min.mjs", "pdf.js"],
  ["legacy/build/pdf.worker.min.mjs", "pdf.worker.js"],
  ["cmaps", "cmaps"],
  ["standard_fonts", "standard_fonts"],
  ["wasm", "wasm"],
  ["LICENSE", "LICENSE"],
];

/** @param {string} outputDirectory */
function copyPdfViewer(outputDirectory) {
  fs.cpSync(PAGE_DIRECTORY, outputDirectory, { recursive: true });
  for (const [source, destination] of PDFJS_FILES) {
    fs.cpSync(
      path.join(PDFJS_DIRECTORY, source),
      path.join(outputDirectory, "pdfjs", destination),
      {
        recursive: true,
      },
    );
  }
}

/**
 * Packages the PDF viewer page and pdf.js as Android assets. iOS renders PDFs itself.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withPdfViewer = (config) =>
  withDangerousMod(config, [
    "android",
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      copyPdfViewer(path.join(platformProjectRoot, "app/src/main/assets/pdf-viewer"));
      return modConfig;
    },
  ]);

module.exports = withPdfViewer;
module.exports.copyPdfViewer = copyPdfViewer;
