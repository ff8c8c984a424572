import { randomUUID } from "node:crypto";

import type { Session } from "@/api";

export type Mail = { to: string; subject: string; text: string; html: string };

type RequestOptions = { session?: Session; body?: unknown };

export type ServerClient = {
  url: string;
  /** Rejects with the response's status and body unless the status is 2xx. */
  request<Body = unknown>(method: string, path: string, options?: RequestOptions): Promise<Body>;
  /** Returns an address that no user of this server has. */
  createEmail(name: string): string;
  /** Signs a new user in without a code. Pass `displayName: null` for one who has no name yet. */
  createSession(user?: { email?: string; displayName?: string | null }): Promise<Session>;
  /** Newest first. */
  listMail(email: string): Promise<Mail[]>;
  /** Returns the code in the newest mail that has one. */
  readVerificationCode(email: string): Promise<string>;
};

// Taken at import, so that setup requests bypass the interceptors of `./network`.
const { fetch } = globalThis;

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

export function createWrongCode(code: string): string {
  return code === "000000" ? "111111" : "000000";
}

/** Arranges and inspects server state from outside the app, for Jest and Playwright alike. */
export function createServerClient(
  url: string,
  createEmail: ServerClient["createEmail"] = createUniqueEmail,
): ServerClient {
  async function request<Body>(
    method: string,
    path: string,
    { session, body }: RequestOptions = {},
  ): Promise<Body> {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...(session && { Authorization: `Bearer ${session.sessionToken}` }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Body);
  }

  function listMail(email: string): Promise<Mail[]> {
    return request("GET", `/dev/mail.json?to=${encodeURIComponent(email)}`);
  }

  return {
    url,
    request,
    listMail,
    createEmail,

    createSession: ({ displayName = "Maya Chen", email = createEmail(displayName ?? "") } = {}) =>
      request("POST", "/dev/sessions", { body: { email, displayName: displayName ?? undefined } }),

    async readVerificationCode(email) {
      const mails = await listMail(email);
      const [code] = mails.flatMap(({ text }) => /(?<![\w-])\d{6}(?![\w-])/.exec(text) ?? []);
      if (!code) throw new Error(`No mail to ${email} holds a verification code`);
      return code;
    },
  };
}
