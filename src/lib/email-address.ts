const ATOM = String.raw`[^\s@"<>()[\],;:\\.]+`;
const EMAIL_PATTERN = new RegExp(
  String.raw`^${ATOM}(\.${ATOM})*@(${ATOM}\.)+(?=\p{L})${ATOM}$`,
  "u",
);

/** A check for offline use, which accepts every address that the server does. */
export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}
