import { isAxiosError } from "axios";

import type { ErrorCode, Schemas } from "./types";

export type FieldError = Schemas["FieldError"];

/** The members of an RFC 9457 problem that the app reads. */
type Problem = { code: ErrorCode; errors?: FieldError[]; retryAfterSeconds?: number | null };

export class ApiError extends Error {
  readonly code: ErrorCode;
  /** Undefined when no response arrived, in which case a write may still have been applied. */
  readonly status: number | undefined;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSeconds: number | undefined;

  constructor(problem: Problem, status?: number) {
    super(`API request failed with code "${problem.code}" and status ${status ?? "none"}`);
    this.name = "ApiError";
    this.code = problem.code;
    this.status = status;
    this.fieldErrors = problem.errors ?? [];
    this.retryAfterSeconds = problem.retryAfterSeconds ?? undefined;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server decided against a request, so that repeating it would change nothing. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<Problem> | undefined>(error)) return new ApiError({ code: "unknown" });
  if (error.response) {
    // A proxy in front of the server responds with a body that is not a problem.
    const { data, status } = error.response;
    return new ApiError(data?.code ? { ...data, code: data.code } : { code: "unknown" }, status);
  }
  return new ApiError({ code: error.code === "ETIMEDOUT" ? "timeout" : "offline" });
}
