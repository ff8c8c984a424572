import type { AxiosInstance } from "axios";

import { hasErrorCode, toApiError, type Schemas } from "@/api";

const RESEND_COOLDOWN_SECONDS = 60;
const CODE_LIFETIME_MS = 10 * 60_000;

export type CodeRequest = { resendAtMs: number; expiresAtMs: number };

/** Has the route at `path` email a verification code. */
export async function requestCode(
  client: AxiosInstance,
  path: string,
  body: Schemas["SignInCodeRequest"] | Schemas["LinkCodeRequest"],
): Promise<CodeRequest> {
  let cooldownSeconds = RESEND_COOLDOWN_SECONDS;
  try {
    await client.post(path, body);
  } catch (error) {
    // A cooldown means that a code was just sent, so the user can go on and enter it.
    if (!hasErrorCode(error, "code_cooldown")) throw error;
    cooldownSeconds = toApiError(error).retryAfterSeconds ?? cooldownSeconds;
  }
  const now = Date.now();
  return { resendAtMs: now + cooldownSeconds * 1000, expiresAtMs: now + CODE_LIFETIME_MS };
}

export function isCodeRefused(error: unknown): boolean {
  return hasErrorCode(error, "code_invalid", "code_expired", "code_locked");
}
