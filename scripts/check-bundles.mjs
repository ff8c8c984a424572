// Fails when the iOS or Android bundle in the given export directory holds development or test code.
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|test)\/|^\/?src\/.*\.test\.tsx?$/;

const [exportDirectory] = process.argv.slice(2);

for (const platform of ["ios", "android"]) {
  const [sourceMapPath] = globSync(path.join(exportDirectory, `**/${platform}/*.map`));
  if (!sourceMapPath) throw new Error(`${exportDirectory} has no source map for ${platform}`);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    throw new Error(`${sourceMapPath} names no file of src/ by a project-relative path`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or test/`);
}
