import { formatFileSize } from "./format-file-size";

test.each([
  [1, "en-US", "1\u00a0KB"],
  [217_088, "en-US", "212\u00a0KB"],
  [1_048_000, "en-US", "1\u00a0MB"],
  [1_572_864, "es-AR", "1,5\u00a0MB"],
  [15_728_640, "en-US", "15\u00a0MB"],
])("formats %i bytes in %s as %s", (sizeBytes, locale, expected) => {
  expect(formatFileSize(sizeBytes, locale)).toBe(expected);
});
