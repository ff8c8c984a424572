const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Uses binary units under their everyday names, so that the 15 MiB limit reads "15 MB". */
export function formatFileSize(sizeBytes: number, locale: string): string {
  const kibibyteCount = Math.ceil(sizeBytes / KIBIBYTE);
  if (kibibyteCount < 1000) return `${kibibyteCount}\u00a0KB`;
  return `${(sizeBytes / MEBIBYTE).toLocaleString(locale, { maximumFractionDigits: 1 })}\u00a0MB`;
}
