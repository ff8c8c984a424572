export function getTextKey(accountId: string): string {
  return `photo-draft-text:${accountId}`;
}

export function getConsentKey(accountId: string): string {
  return `drafting-consent:${accountId}`;
}
